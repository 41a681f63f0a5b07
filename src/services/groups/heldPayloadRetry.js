import {createSerialQueue} from '../../async/serialQueue';
import {OPERATIONS_TYPE} from './rosterExchange';

/** Retries the held payloads now, and after each change of a roster or a contact. */
export const startHeldPayloadRetry = ({
  scope,
  storage,
  payloadTypes,
  repository,
  heldPayloads,
  receiver,
  groupChat,
}) => {
  const runSerially = createSerialQueue();
  let isRetryQueued = false;

  const retryEntry = async (transaction, entry) => {
    const sender = storage.contacts.get(entry.senderId);
    const payload = {...entry.payload, sender};
    if (payload.type === OPERATIONS_TYPE) {
      if (payload.body.isLastPart) {
        await receiver.mergeHeldOperations(transaction, entry.groupId, sender);
      }
      return;
    }
    const verdict = sender.blocked
      ? 'discard'
      : await groupChat.checkIncoming(transaction, payload);
    if (verdict !== 'hold') {
      heldPayloads.remove(transaction, [entry]);
    }
    if (verdict === 'accept') {
      await payloadTypes.get(payload.type).handle(transaction, payload);
    }
  };

  const retryAll = async () => {
    isRetryQueued = false;
    await storage.transact(heldPayloads.removeExpired);
    for (const entry of heldPayloads.list()) {
      // Its own task, so that a failing payload does not block those after it.
      await scope.runTask(() =>
        storage.transact(
          transaction =>
            heldPayloads.get(entry.id) && retryEntry(transaction, entry),
        ),
      );
    }
  };

  const requestRetry = () => {
    if (!isRetryQueued && heldPayloads.list().length > 0) {
      isRetryQueued = true;
      scope.runTask(() => runSerially(retryAll));
    }
  };

  scope.addCleanup(repository.subscribe(requestRetry));
  scope.addCleanup(storage.contacts.subscribe(requestRetry));
  requestRetry();
};

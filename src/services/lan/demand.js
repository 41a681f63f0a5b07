import {createEmitter} from '../../async/emitter';
import {MINUTE_MS} from '../../durations';

const DEMAND_DURATION_MS = 10 * MINUTE_MS;

/** Tracks which contacts the user is trying to reach, by an open chat or a queued message. */
export const createDemand = ({
  platform: {clock},
  storage,
  outbox,
  conversations,
  lanContacts,
}) => {
  const raised = createEmitter();
  const demandTimes = new Map();

  const listOpenChatMemberIds = () => {
    const id = conversations.getActiveId();
    return id ? (storage.conversations.get(id)?.memberIds ?? [id]) : [];
  };

  const raiseDemand = peerIds => {
    const now = clock.now();
    const contactIds = peerIds.filter(lanContacts.get);
    contactIds.forEach(id => demandTimes.set(id, now));
    raised.emit(contactIds);
  };

  conversations.onActiveChanged(() => raiseDemand(listOpenChatMemberIds()));
  // Only an entry with a context is a message; receipts would rotate the record constantly.
  outbox.onEnqueued(entries =>
    raiseDemand(
      entries.filter(entry => entry.context).map(entry => entry.recipientId),
    ),
  );

  return {
    has: contactId =>
      clock.now() - (demandTimes.get(contactId) ?? 0) < DEMAND_DURATION_MS ||
      listOpenChatMemberIds().includes(contactId),

    getActivityTime: contactId =>
      Math.max(
        demandTimes.get(contactId) ?? 0,
        storage.conversations.get(contactId)?.lastMessageAt ?? 0,
      ),

    /** Raises the demand again for the open chat and for every undelivered payload. */
    renew: () =>
      raiseDemand([...outbox.listRecipientIds(), ...listOpenChatMemberIds()]),

    /** Calls the listener with the ids of the contacts whose demand was raised. */
    subscribe: raised.subscribe,
  };
};

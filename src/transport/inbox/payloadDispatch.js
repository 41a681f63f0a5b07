import {StorageError} from '../../storage/StorageError';
import {parseJson} from '../../text/json';
import {
  PAYLOAD_VERSION,
  RECEIPT_TYPE,
  UNSUPPORTED_TYPE,
  payloadSchema,
} from '../payloads';

/**
 * Returns a function that validates a decrypted payload and runs its handler
 * once. It resolves with the payload's receipt, or with null if it gets none.
 */
export const createPayloadDispatch = ({platform, storage, payloadTypes}) => {
  // A defect in one handler must not block the mailbox behind its payload.
  const runHandler = async (transaction, definition, payload) => {
    try {
      await transaction.runNested(nested => definition.handle(nested, payload));
      return true;
    } catch (error) {
      if (error instanceof StorageError) {
        throw error;
      }
      platform.reportError(error);
      return false;
    }
  };

  return async (transaction, {sender, route, plaintext}) => {
    const payload = parseJson(plaintext, payloadSchema);
    if (!payload) {
      return null;
    }
    const definition =
      (payload.version === PAYLOAD_VERSION && payloadTypes.get(payload.type)) ||
      payloadTypes.get(UNSUPPORTED_TYPE);
    const body = definition.schema.safeParse(payload.body);
    if (!body.success) {
      return null;
    }
    const incoming = {...payload, body: body.data, sender, route};
    if (payload.type === RECEIPT_TYPE) {
      // A receipt of an unknown version is no message, so it shows no notice.
      if (definition.type === RECEIPT_TYPE) {
        await runHandler(transaction, definition, incoming);
      }
      return null;
    }

    const receivedId = `payload/${sender.id}/${payload.id}`;
    const earlierReceipt = await storage.receivedIds.get(
      transaction,
      receivedId,
    );
    if (earlierReceipt !== undefined) {
      return earlierReceipt;
    }
    const isDiscarded = sender.blocked && !definition.acceptsBlockedSender;
    if (
      !isDiscarded &&
      !(await runHandler(transaction, definition, incoming))
    ) {
      return null;
    }
    const receipt = isDiscarded ? null : {payloadId: payload.id, route};
    await storage.receivedIds.add(transaction, receivedId, receipt);
    return receipt;
  };
};

import {countChunks} from '../../crypto/fileCipher';
import {DAY_MS, SECOND_MS} from '../../durations';
import {openOfferRepository} from '../../storage/offerRepository';
import {getEntryId} from '../../transport/outbox/outbox';
import {
  FILE_RECEIVED_TYPE,
  FILE_WITHDRAWN_TYPE,
  createFileNotice,
  fileNoticeSchema,
} from './attachmentPayloads';
import {createUploads} from './uploads';

export const BLOB_LIFETIME_MS = 30 * DAY_MS;
/** A recipient stops requesting chunks without a notice, so the sender's progress ends after this. */
export const SERVING_IDLE_MS = 10 * SECOND_MS;

/** The sender's side: keeps each file available to its recipients, and only to them, until they have it. */
export const createOffers = async services => {
  const {
    platform,
    scope,
    storage,
    payloadTypes,
    outbox,
    links,
    files,
    blobs,
    progress,
  } = services;
  const {clock} = platform;
  const offers = await openOfferRepository(storage);
  const idleTimers = new Map();

  /** A recipient who is blocked, or no longer in the group, gets nothing further. */
  const isEligible = ({conversationId, recipientIds}, id) =>
    recipientIds.includes(id) &&
    storage.conversations.get(conversationId).memberIds.includes(id) &&
    !storage.contacts.get(id)?.blocked;

  /** Lists eligible recipients by the committed state of their outbox entry, which its receipt removes. */
  const listRecipientIds = (offer, entryState) =>
    offer.recipientIds.filter(id => {
      const entry = storage.outboxEntries.get(getEntryId(offer.payloadId, id));
      return (entry?.state ?? 'sent') === entryState && isEligible(offer, id);
    });

  /** Notifies the recipients for whom the message has already left. */
  const sendNotice = (transaction, offer, type) => {
    const recipientIds = listRecipientIds(offer, 'sent');
    if (recipientIds.length > 0) {
      outbox.enqueue(transaction, {
        type,
        body: createFileNotice(
          storage.conversations.get(offer.conversationId),
          offer.id,
        ),
        recipientIds,
      });
    }
  };

  const uploads = createUploads(services, {
    offers,
    listRecipientIds,
    sendNotice,
  });

  const reportServedChunk = ({id, sizeBytes}, index) => {
    progress.report(id, index / countChunks(sizeBytes));
    idleTimers.get(id)?.();
    const cancelTimer = scope.setTimeout(() => {
      idleTimers.delete(id);
      progress.clear(id);
    }, SERVING_IDLE_MS);
    idleTimers.set(id, cancelTimer);
  };

  const serveChunk = async ({contactId}, {blobId, index}) => {
    const offer = offers.get(blobId);
    if (
      !offer ||
      !isEligible(offer, contactId) ||
      index >= countChunks(offer.file.sizeBytes)
    ) {
      return {};
    }
    reportServedChunk(offer.file, index);
    return {body: await files.readChunk(offer.file, index)};
  };

  const handleFileReceived = (transaction, {sender, body}) => {
    const offer = offers.get(body.blobId, transaction);
    if (!offer?.recipientIds.includes(sender.id)) {
      return;
    }
    transaction.afterCommit(() => progress.clear(offer.file.id));
    const recipientIds = offer.recipientIds.filter(id => id !== sender.id);
    if (recipientIds.length > 0) {
      offers.update(transaction, offer.id, {recipientIds});
      return;
    }
    offers.remove(transaction, offer.id);
    if (offer.uploadedAt !== null) {
      // This only frees quota early: after a failure the blob expires by itself.
      transaction.afterCommit(() => blobs.remove(offer.file).catch(() => {}));
    }
  };

  const isExpired = (transaction, offer) =>
    clock.now() - (offer.uploadedAt ?? offer.createdAt) > BLOB_LIFETIME_MS &&
    outbox.findEntries(transaction, offer.payloadId, offer.recipientIds)
      .length === 0;

  const removeExpiredOffers = transaction =>
    offers
      .list()
      .filter(offer => isExpired(transaction, offer))
      .forEach(({id}) => offers.remove(transaction, id));

  links.setFrameHandler('chunkRequest', serveChunk);
  payloadTypes.register({
    type: FILE_RECEIVED_TYPE,
    schema: fileNoticeSchema,
    handle: handleFileReceived,
  });

  return {
    add: (transaction, {file, conversationId, payloadId, recipientIds}) =>
      offers.put(transaction, {
        id: file.blobId,
        file,
        conversationId,
        payloadId,
        recipientIds,
        createdAt: clock.now(),
        uploadedAt: null,
      }),

    /** An uploaded blob stays, because deleting a message here must not take it from its recipients. */
    withdraw: (transaction, blobId) => {
      const offer = offers.get(blobId, transaction);
      if (offer?.uploadedAt === null) {
        sendNotice(transaction, offer, FILE_WITHDRAWN_TYPE);
      }
      offers.remove(transaction, blobId);
    },

    ensureUploaded: uploads.ensureUploaded,

    start: () => {
      uploads.start();
      scope.runTask(() => storage.transact(removeExpiredOffers));
    },
  };
};

import {AppError} from '../../AppError';
import {isTransientError} from '../../api/createApi';
import {DAY_MS} from '../../durations';
import {FILE_UPLOADED_TYPE} from './attachmentPayloads';
import {createTransferScheduler} from './transferScheduler';

/** An envelope that leaves later than this after the upload renews the blob first. */
const UPLOAD_FRESHNESS_MS = DAY_MS;

/** Uploads an Offer's file, once for all recipients, as soon as one of them depends on the relay. */
export const createUploads = (
  services,
  {offers, listRecipientIds, sendNotice},
) => {
  const {platform, storage, outbox, dispatcher, router, relay, blobs} =
    services;
  const {clock} = platform;

  const isUploadFresh = ({uploadedAt}) =>
    uploadedAt !== null && clock.now() - uploadedAt < UPLOAD_FRESHNESS_MS;

  const hasRelayRecipient = (offer, entryState) =>
    listRecipientIds(offer, entryState).some(
      id => router.getRoute(id, {canWaitForDirect: true}) === 'relay',
    );

  const needsUpload = offer =>
    (!isUploadFresh(offer) && hasRelayRecipient(offer, 'waiting')) ||
    (offer.uploadedAt === null && hasRelayRecipient(offer, 'sent'));

  const markUploaded = (transaction, blobId) => {
    const offer = offers.update(transaction, blobId, {uploadedAt: clock.now()});
    if (offer) {
      sendNotice(transaction, offer, FILE_UPLOADED_TYPE);
      transaction.afterCommit(dispatcher.flush);
    }
  };

  const failWaitingEntries = (transaction, offer, failureReason) =>
    outbox.markFailed(
      transaction,
      outbox.findEntries(
        transaction,
        offer.payloadId,
        listRecipientIds(offer, 'waiting'),
      ),
      failureReason,
    );

  const uploadOffer = async (offer, transport, options) => {
    try {
      await blobs.upload(offer.file, options);
    } catch (error) {
      if (!options.signal.aborted && !isTransientError(error)) {
        await storage.transact(transaction =>
          failWaitingEntries(transaction, offer, error.code),
        );
      }
      if (!options.signal.aborted && !(error instanceof AppError)) {
        throw error;
      }
      // Even after a refusal, a recipient who has the message from a link still needs the file.
      if (needsUpload(offer)) {
        throw new AppError('unavailable', 'upload failed', {cause: error});
      }
      return;
    }
    await storage.transact(transaction => markUploaded(transaction, offer.id));
  };

  const scheduler = createTransferScheduler(services, {
    collection: offers,
    getTransport: offer => (needsUpload(offer) ? relay : null),
    transfer: uploadOffer,
  });

  return {
    start: scheduler.start,

    /** Returns whether the blob is on the server, and starts its upload if not. */
    ensureUploaded: blobId => {
      const offer = offers.get(blobId);
      const isUploaded = !offer || isUploadFresh(offer);
      if (!isUploaded) {
        scheduler.startIfDue(offer);
      }
      return isUploaded;
    },
  };
};

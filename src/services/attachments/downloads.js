import {AppError} from '../../AppError';
import {isTransientError} from '../../api/createApi';
import {openDownloadRepository} from '../../storage/downloadRepository';
import {
  FILE_RECEIVED_TYPE,
  FILE_UPLOADED_TYPE,
  FILE_WITHDRAWN_TYPE,
  createFileNotice,
  fileNoticeSchema,
} from './attachmentPayloads';
import {BLOB_LIFETIME_MS} from './offers';
import {pullChunks} from './pullChunks';
import {createTransferScheduler} from './transferScheduler';

const FAILURE_STATUSES = {not_found: 'expired', file_corrupt: 'corrupt'};

/** The recipient's side: fetches each file over the sender's link, or else from the server. */
export const createDownloads = async services => {
  const {
    platform,
    scope,
    storage,
    payloadTypes,
    outbox,
    router,
    relay,
    timeline,
    conversations,
    files,
    blobs,
  } = services;
  const downloads = await openDownloadRepository(storage);

  const setStatus = (transaction, {conversationId, id, attachment}, status) =>
    timeline.updateMessage(transaction, conversationId, id, {
      attachment: {...attachment, status},
    });

  const sendFileReceived = (
    transaction,
    {blobId},
    {conversationId, senderId},
  ) => {
    const conversation = storage.conversations.get(conversationId);
    if (conversation.memberIds.includes(senderId)) {
      outbox.enqueue(transaction, {
        type: FILE_RECEIVED_TYPE,
        body: createFileNotice(conversation, blobId),
        recipientIds: [senderId],
      });
    }
  };

  /** A file from a group that the user has since left is still downloaded. */
  const isPermitted = ({conversationId, senderId}) => {
    const conversation = storage.conversations.get(conversationId);
    const isAccepted =
      conversation.type === 'group'
        ? !conversation.isRequest
        : conversations.isAccepted(conversation);
    return isAccepted && !storage.contacts.get(senderId).blocked;
  };

  const finishDownload = async (transaction, {id, file, message}, status) => {
    const isCurrent = downloads.get(id, transaction) !== null;
    if (isCurrent) {
      downloads.remove(transaction, id);
      await setStatus(transaction, message, status);
    }
    if (isCurrent && status === 'ready') {
      sendFileReceived(transaction, file, message);
    } else {
      await files.remove(file);
    }
  };

  const getTransport = ({message, isPaused, isOffered}) => {
    if (isPaused || !isPermitted(message)) {
      return null;
    }
    if (isOffered) {
      return router.getTransport(message.senderId);
    }
    return relay.isConnected() ? relay : null;
  };

  const handleFailure = (transaction, download, error) => {
    const {id, message, isUploadPending} = download;
    if (error.code === 'not_offered') {
      return downloads.update(transaction, id, {
        isOffered: false,
        isUploadPending: false,
      });
    }
    if (
      error.code === 'not_found' &&
      isUploadPending &&
      platform.clock.now() - message.arrivedAt < BLOB_LIFETIME_MS
    ) {
      // A `fileUploaded` that arrived during the request needs no backoff.
      if (downloads.get(id)?.isUploadPending) {
        throw new AppError('unavailable', 'blob is not uploaded yet');
      }
      return null;
    }
    if (!(error instanceof AppError)) {
      platform.reportError(error);
    }
    return finishDownload(
      transaction,
      download,
      FAILURE_STATUSES[error.code] ?? 'failed',
    );
  };

  const downloadFile = async (download, transport, options) => {
    const {id, file, message} = download;
    try {
      await (transport === relay
        ? blobs.download(file, options)
        : pullChunks({files, link: transport, file}, options));
      await files.decrypt(file, message.attachment.name);
    } catch (error) {
      if (!downloads.get(id)) {
        // The message was deleted or withdrawn, perhaps while a chunk was being written.
        return files.remove(file);
      }
      if (options.signal.aborted || isTransientError(error)) {
        throw error;
      }
      return storage.transact(transaction =>
        handleFailure(transaction, download, error),
      );
    }
    return storage.transact(transaction =>
      finishDownload(transaction, download, 'ready'),
    );
  };

  const scheduler = createTransferScheduler(services, {
    collection: downloads,
    getTransport,
    transfer: downloadFile,
  });

  const registerNotice = (type, handleNotice) =>
    payloadTypes.register({
      type,
      schema: fileNoticeSchema,
      // A download continues after unblocking, and a notice is sent only once.
      acceptsBlockedSender: true,
      handle: (transaction, {sender, body}) => {
        const download = downloads
          .list(transaction)
          .find(
            ({file, message}) =>
              file.blobId === body.blobId && message.senderId === sender.id,
          );
        return download && handleNotice(transaction, download);
      },
    });

  registerNotice(FILE_UPLOADED_TYPE, (transaction, {id}) => {
    downloads.update(transaction, id, {isUploadPending: false});
    transaction.afterCommit(() => scheduler.retryNow(id));
  });
  registerNotice(FILE_WITHDRAWN_TYPE, (transaction, download) =>
    finishDownload(transaction, download, 'withdrawn'),
  );

  const addDownload = (transaction, message, file) => {
    const {id, conversationId, senderId, arrivedAt, attachment, route} =
      message;
    downloads.put(transaction, {
      id: file.id,
      file,
      message: {id, conversationId, senderId, arrivedAt, attachment},
      isPaused: attachment.status === 'paused',
      isUploadPending: route !== 'relay',
      isOffered: true,
    });
  };

  return {
    add: addDownload,
    remove: downloads.remove,

    /** Keeps the chunks that have arrived. */
    pause: async (transaction, message) => {
      if (
        downloads.update(transaction, message.attachment.id, {isPaused: true})
      ) {
        await setStatus(transaction, message, 'paused');
      }
    },

    /** Continues a paused download, or starts a failed one again. */
    resume: async (transaction, message, file) => {
      const pendingMessage = await setStatus(transaction, message, 'pending');
      if (!downloads.update(transaction, file.id, {isPaused: false})) {
        addDownload(transaction, pendingMessage, file);
      }
      transaction.afterCommit(() => scheduler.retryNow(file.id));
    },

    start: () => {
      scope.addCleanup(
        storage.conversations.subscribe(() =>
          downloads.list().forEach(scheduler.startIfDue),
        ),
      );
      scheduler.start();
    },
  };
};

import {AppError} from '../../AppError';
import {
  addToAttachmentIndex,
  readAttachmentIndex,
  readAttachmentIndexes,
  readAttachmentRecord,
  removeAttachmentRecord,
  removeFromAttachmentIndex,
  writeAttachmentRecord,
} from '../../storage/attachmentRepository';
import {readDeliveries} from '../../storage/deliveryRepository';
import {filePointerSchema} from '../files/fileService';
import {
  ATTACHMENT_TYPE,
  attachmentShape,
  descriptionSchema,
} from './attachmentPayloads';
import {createDownloads} from './downloads';
import {createOffers} from './offers';
import {createTransferProgress} from './transferProgress';

/** Without Wi-Fi, a larger file waits for a tap, so that it cannot use up a data plan unasked. */
export const MAX_CELLULAR_DOWNLOAD_BYTES = 16 * 1024 * 1024;

/** Messages that carry a photo, a video, a file or a voice recording. */
export const createAttachmentService = async services => {
  const {platform, scope, storage, timeline, messaging, files, media} =
    services;
  const progress = createTransferProgress();
  const offers = await createOffers({...services, progress});
  const downloads = await createDownloads({...services, progress});

  const ownFiles = files.registerOwner({
    listFileIds: async () => {
      const conversationIds = storage.conversations.list().map(({id}) => id);
      const indexes = await storage.transact(transaction =>
        readAttachmentIndexes(transaction, conversationIds),
      );
      return indexes.flat().map(({attachmentId}) => attachmentId);
    },
  });

  /** Stores the attachment's record, and returns the fields of its message. */
  const storeAttachment = (
    transaction,
    {kind, description, thumbnail},
    file,
    status,
  ) => {
    writeAttachmentRecord(transaction, {
      file,
      name: description.name,
      thumbnail,
    });
    return {
      kind,
      attachment: {
        ...description,
        id: file.id,
        sizeBytes: file.sizeBytes,
        status,
      },
    };
  };

  const getRecord = async (transaction, attachmentId) => {
    const record = await readAttachmentRecord(transaction, attachmentId);
    if (!record) {
      throw new AppError('attachment_deleted', 'message has been deleted');
    }
    return record;
  };
  const loadRecord = attachmentId =>
    storage.transact(transaction => getRecord(transaction, attachmentId));

  messaging.registerMessageType({
    type: ATTACHMENT_TYPE,
    shape: attachmentShape,
    isReady: ({payload}, route) =>
      route !== 'relay' ||
      offers.ensureUploaded(payload.body.content.pointer.blobId),
    getFields: (transaction, {body, route}) => {
      const isManualDownload =
        body.pointer.sizeBytes > MAX_CELLULAR_DOWNLOAD_BYTES &&
        route !== 'lan' &&
        !platform.network.getState().hasWifi;
      return storeAttachment(
        transaction,
        body,
        ownFiles.createFromPointer(body.pointer),
        isManualDownload ? 'paused' : 'pending',
      );
    },
  });

  timeline.onAdded(async (transaction, message) => {
    if (!message.attachment) {
      return;
    }
    const {file} = await getRecord(transaction, message.attachment.id);
    const laterMessages = await storage.messages.listAfter(
      transaction,
      message.conversationId,
      {afterId: message.id, count: Infinity},
    );
    const nextMessage = laterMessages.find(({attachment}) => attachment);
    await addToAttachmentIndex(transaction, message, nextMessage?.id);
    if (message.isOutgoing) {
      const deliveries = await readDeliveries(transaction, message.id);
      offers.add(transaction, {
        file,
        conversationId: message.conversationId,
        payloadId: message.payloadId,
        recipientIds: Object.keys(deliveries),
      });
    } else {
      downloads.add(transaction, message, file);
    }
  });

  timeline.onRemoved(async (transaction, message) => {
    if (!message.attachment) {
      return;
    }
    const {file} = await getRecord(transaction, message.attachment.id);
    await removeFromAttachmentIndex(transaction, message);
    removeAttachmentRecord(transaction, file.id);
    if (message.isOutgoing) {
      offers.withdraw(transaction, file.blobId);
    } else {
      downloads.remove(transaction, file.id);
    }
    transaction.afterCommit(() => {
      progress.clear(file.id);
      scope.runTask(() => files.remove(file));
    });
  });

  const addOutgoingAttachment = (transaction, item, file, options) => {
    const body = {
      kind: item.kind,
      description: descriptionSchema.parse(item),
      pointer: filePointerSchema.parse(file),
      thumbnail: item.thumbnail,
    };
    return messaging.addOutgoingMessage(transaction, {
      ...options,
      type: ATTACHMENT_TYPE,
      body,
      fields: storeAttachment(transaction, body, file, 'ready'),
    });
  };

  return {
    progress,

    /**
     * Sends each PreparedMedia as a message, all or none, and resolves with the
     * messages. The first carries the caption and the quote.
     */
    send: async (conversationId, items, {caption = '', replyToId} = {}) => {
      const messages = [];
      const addMessages = async (transaction, storedFiles) => {
        for (const [index, item] of items.entries()) {
          const textOptions = index === 0 && {text: caption.trim(), replyToId};
          messages.push(
            await addOutgoingAttachment(transaction, item, storedFiles[index], {
              conversationId,
              ...textOptions,
            }),
          );
        }
      };
      await ownFiles.storeCopies(
        items.map(({path}) => path),
        storedFiles =>
          storage.transact(transaction =>
            addMessages(transaction, storedFiles),
          ),
      );
      await Promise.all(items.map(media.discard));
      return messages;
    },

    /** Resolves with the path of the decrypted file of an attachment that is ready. */
    decrypt: async attachmentId => {
      const {file, name} = await loadRecord(attachmentId);
      return files.decrypt(file, name);
    },

    /** Resolves with a JPEG in base64, if the attachment has one. */
    getThumbnail: async attachmentId =>
      (await loadRecord(attachmentId)).thumbnail,

    pauseDownload: message =>
      storage.transact(transaction => downloads.pause(transaction, message)),
    resumeDownload: message =>
      storage.transact(async transaction => {
        const {file} = await getRecord(transaction, message.attachment.id);
        await downloads.resume(transaction, message, file);
      }),

    /** Resolves with `[{messageId, attachmentId, kind}]` for a conversation's attachments, oldest first. */
    list: conversationId =>
      storage.transact(transaction =>
        readAttachmentIndex(transaction, conversationId),
      ),

    start: () => {
      offers.start();
      downloads.start();
    },
  };
};

import {sumItems} from '../../arrays';
import {readAttachmentIndexes} from '../../storage/attachmentRepository';

const measureConversation = async (files, conversationId, entries) => {
  const sizes = await Promise.all(
    entries.map(({attachmentId}) => files.getStoredSize({id: attachmentId})),
  );
  return {
    conversationId,
    sizeBytes: sumItems(sizes),
  };
};

/** Resolves with the bytes on disk: in total, of decrypted copies, and by conversation, largest first. */
export const measureStorageUsage = async services => {
  const {platform, storage, files} = services;
  const {fileSystem} = platform;
  const ids = storage.conversations.list().map(({id}) => id);
  const entryLists = await storage.transact(transaction =>
    readAttachmentIndexes(transaction, ids),
  );
  const conversations = [];
  for (const [index, id] of ids.entries()) {
    conversations.push(await measureConversation(files, id, entryLists[index]));
  }
  return {
    storedBytes: await fileSystem.getDirectorySize(fileSystem.dataDirectory),
    copyBytes: await files.measureDecryptedCopies(),
    conversations: conversations
      .filter(({sizeBytes}) => sizeBytes > 0)
      .sort((first, second) => second.sizeBytes - first.sizeBytes),
  };
};

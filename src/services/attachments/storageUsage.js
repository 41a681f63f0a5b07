import {sumItems} from '../../arrays';

const measureConversation = async ({attachments, files}, conversationId) => {
  const entries = await attachments.list(conversationId);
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
  const conversations = [];
  for (const {id} of storage.conversations.list()) {
    conversations.push(await measureConversation(services, id));
  }
  return {
    storedBytes: await fileSystem.getDirectorySize(fileSystem.dataDirectory),
    copyBytes: await files.measureDecryptedCopies(),
    conversations: conversations
      .filter(({sizeBytes}) => sizeBytes > 0)
      .sort((first, second) => second.sizeBytes - first.sizeBytes),
  };
};

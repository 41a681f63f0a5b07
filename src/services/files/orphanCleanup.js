import {SECOND_MS} from '../../durations';

/** Keeps the cleanup's reads out of the app's startup. */
export const CLEANUP_DELAY_MS = 10 * SECOND_MS;

const listReferencedIds = async ({storage, assistant, feed, attachments}) => {
  const ids = new Set([...assistant.listFileIds(), ...feed.listFileIds()]);
  for (const conversation of storage.conversations.list()) {
    const entries = await attachments.list(conversation.id);
    entries.forEach(({attachmentId}) => ids.add(attachmentId));
  }
  return ids;
};

/**
 * Removes the encrypted files that no record refers to. A crash between a commit
 * and a file operation leaves one. Files created since the start are skipped,
 * because their records may not be committed yet.
 */
export const removeOrphanedFiles = async services => {
  const {files} = services;
  const storedIds = await files.listPreexistingIds();
  if (storedIds.length === 0) {
    return;
  }
  const referencedIds = await listReferencedIds(services);
  for (const id of storedIds) {
    if (!referencedIds.has(id)) {
      await files.remove({id});
    }
  }
};

export const scheduleOrphanCleanup = services =>
  services.scope.setTimeout(
    () => removeOrphanedFiles(services),
    CLEANUP_DELAY_MS,
  );

import {SECOND_MS} from '../../durations';

/** Keeps the cleanup's reads out of the app's startup. */
export const CLEANUP_DELAY_MS = 10 * SECOND_MS;

/** Removes the encrypted files that no record refers to. A crash between a commit and a file operation leaves one. */
export const removeOrphanedFiles = async ({files}) => {
  for (const id of await files.listOrphanedIds()) {
    await files.remove({id});
  }
};

export const scheduleOrphanCleanup = services =>
  services.scope.setTimeout(
    () => removeOrphanedFiles(services),
    CLEANUP_DELAY_MS,
  );

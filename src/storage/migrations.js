import {StorageError} from './StorageError';

const VERSION_NAME = 'formatVersion';

/** `MIGRATIONS[n]` is an async function of a transaction that upgrades format `n + 1`. */
const MIGRATIONS = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Stamps a new store, upgrades an older one, and refuses one from a newer app. */
export const migrateStore = store =>
  store.transact(async transaction => {
    const version = await transaction.get(VERSION_NAME);
    if (version > FORMAT_VERSION) {
      throw new StorageError(
        `store has format ${version}; the newest supported is ${FORMAT_VERSION}`,
      );
    }
    if (version === FORMAT_VERSION) {
      return;
    }
    for (const runMigration of version ? MIGRATIONS.slice(version - 1) : []) {
      await runMigration(transaction);
    }
    transaction.set(VERSION_NAME, FORMAT_VERSION);
  });

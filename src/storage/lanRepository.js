import {openDocument} from './document';

const DEFAULTS = {
  hasRequestedPermission: false,
  isExplanationDismissed: false,
  /** The listener's last port. 0 lets the system choose. */
  port: 0,
  /** Networks where the user dismissed "No contacts found", newest first. */
  dismissedNetworkIds: [],
};

export const openLanRepository = async store => {
  const document = await openDocument(store, 'lan', DEFAULTS);
  return {
    get: document.get,
    subscribe: document.subscribe,
    update: changes =>
      store.transact(transaction => document.update(transaction, changes)),

    /** Resolves with a handshake timestamp above every earlier one, whatever the clock did. */
    claimTimestamp: (devicePublicKey, now) =>
      store.transact(async transaction => {
        const name = `lan/sentTimestamp/${devicePublicKey}`;
        const previous = (await transaction.get(name)) ?? 0;
        const timestamp = Math.max(previous + 1, now);
        transaction.set(name, timestamp);
        return timestamp;
      }),

    /** Resolves with false for a replay: `timestamp` is not above that device's last one. */
    acceptTimestamp: (devicePublicKey, timestamp) =>
      store.transact(async transaction => {
        const name = `lan/receivedTimestamp/${devicePublicKey}`;
        const isFresh = timestamp > ((await transaction.get(name)) ?? 0);
        if (isFresh) {
          transaction.set(name, timestamp);
        }
        return isFresh;
      }),
  };
};

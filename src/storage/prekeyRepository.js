import {
  generateOneTimePrekey,
  generateSignedPrekeys,
  toPublicPrekey,
} from '../crypto/prekeys';
import {DAY_MS, HOUR_MS} from '../durations';

const RECORD_NAME = 'prekeys';
const ROTATION_INTERVAL_MS = 7 * DAY_MS;
/** Covers 7 days in the sender's outbox and 30 on the relay. */
const RETENTION_MS = 45 * DAY_MS;
/** A claimed prekey may never be used, so the oldest are dropped past this count. */
export const MAX_ONE_TIME_PREKEYS = 1000;
/** Unused ones for each contact, and new ones for each hour, like the server's claim limit. */
export const MAX_LINK_PREKEYS = 10;

// Link prekeys are one-time prekeys too. Their own list keeps a contact from evicting published ones.
const EMPTY_STATE = {
  nextId: 1,
  signedPairs: [],
  oneTimePrekeys: [],
  linkPrekeys: [],
};

/** This device's private prekeys. Methods return only public halves, except `findForHandshake`. */
export const createPrekeyRepository = ({sodium, clock}) => {
  const readState = async transaction =>
    (await transaction.get(RECORD_NAME)) ?? EMPTY_STATE;

  // The age is negative after the phone's clock was set back.
  const isDueForRotation = pair =>
    !pair || Math.abs(clock.now() - pair.createdAt) >= ROTATION_INTERVAL_MS;

  const isRetained = ({replacedAt}) =>
    replacedAt === null || clock.now() - replacedAt < RETENTION_MS;

  const rotateSignedPair = (state, localDevice) => {
    const now = clock.now();
    const replacedPairs = state.signedPairs.map(pair => ({
      ...pair,
      replacedAt: pair.replacedAt ?? now,
    }));
    const pair = {
      ...generateSignedPrekeys(sodium, localDevice, state.nextId),
      createdAt: now,
      replacedAt: null,
    };
    return {
      ...state,
      nextId: state.nextId + 1,
      signedPairs: [pair, ...replacedPairs],
    };
  };

  return {
    /** Returns the current signed prekeys, after rotating them if due and deleting expired ones. */
    getSignedPrekeys: async (transaction, localDevice) => {
      const stored = await readState(transaction);
      const state = isDueForRotation(stored.signedPairs[0])
        ? rotateSignedPair(stored, localDevice)
        : stored;
      const signedPairs = state.signedPairs.filter(isRetained);
      if (state !== stored || signedPairs.length < stored.signedPairs.length) {
        transaction.set(RECORD_NAME, {...state, signedPairs});
      }
      const [{signedPrekey, kemPrekey}] = signedPairs;
      return {
        signedPrekey: toPublicPrekey(signedPrekey),
        kemPrekey: toPublicPrekey(kemPrekey),
      };
    },

    addOneTimePrekeys: async (transaction, count) => {
      const state = await readState(transaction);
      const added = Array.from({length: count}, (_, index) =>
        generateOneTimePrekey(sodium, state.nextId + index),
      );
      transaction.set(RECORD_NAME, {
        ...state,
        nextId: state.nextId + count,
        oneTimePrekeys: [...state.oneTimePrekeys, ...added].slice(
          -MAX_ONE_TIME_PREKEYS,
        ),
      });
      return added.map(toPublicPrekey);
    },

    /** Returns a one-time prekey for a request over a peer link, or null past the hourly limit. */
    addLinkPrekey: async (transaction, contactId) => {
      const state = await readState(transaction);
      const createdAt = clock.now();
      const evicted = state.linkPrekeys
        .filter(prekey => prekey.contactId === contactId)
        .at(-MAX_LINK_PREKEYS);
      if (evicted && createdAt - evicted.createdAt < HOUR_MS) {
        return null;
      }
      const added = generateOneTimePrekey(sodium, state.nextId);
      transaction.set(RECORD_NAME, {
        ...state,
        nextId: state.nextId + 1,
        linkPrekeys: [
          ...state.linkPrekeys.filter(prekey => prekey !== evicted),
          {...added, contactId, createdAt},
        ],
      });
      return toPublicPrekey(added);
    },

    findForHandshake: async (transaction, handshake) => {
      const {signedPairs, oneTimePrekeys, linkPrekeys} =
        await readState(transaction);
      return {
        signedPrekey: signedPairs.find(
          pair => pair.signedPrekey.id === handshake.signedPrekeyId,
        )?.signedPrekey,
        kemPrekey: signedPairs.find(
          pair => pair.kemPrekey.id === handshake.kemPrekeyId,
        )?.kemPrekey,
        oneTimePrekey: [...oneTimePrekeys, ...linkPrekeys].find(
          prekey => prekey.id === handshake.oneTimePrekeyId,
        ),
      };
    },

    /** An unknown or null `id` removes nothing. */
    removeOneTimePrekey: async (transaction, id) => {
      const state = await readState(transaction);
      const isUnused = prekey => prekey.id !== id;
      transaction.set(RECORD_NAME, {
        ...state,
        oneTimePrekeys: state.oneTimePrekeys.filter(isUnused),
        linkPrekeys: state.linkPrekeys.filter(isUnused),
      });
    },

    clear: transaction => transaction.remove(RECORD_NAME),
  };
};

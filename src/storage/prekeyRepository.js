import {
  generateOneTimePrekey,
  generateSignedPrekeys,
  toPublicPrekey,
} from '../crypto/prekeys';
import {DAY_MS} from '../durations';

const RECORD_NAME = 'prekeys';
const ROTATION_INTERVAL_MS = 7 * DAY_MS;
/** Covers 7 days in the sender's outbox and 30 on the relay. */
const RETENTION_MS = 45 * DAY_MS;
/** A claimed prekey may never be used, so the oldest are dropped past this count. */
const MAX_ONE_TIME_PREKEYS = 1000;

const EMPTY_STATE = {nextId: 1, signedPairs: [], oneTimePrekeys: []};

/** This device's private prekeys. Methods return only public halves, except `findForHandshake`. */
export const createPrekeyRepository = ({sodium, clock}) => {
  const readState = async transaction =>
    (await transaction.get(RECORD_NAME)) ?? EMPTY_STATE;

  const rotateSignedPair = (state, localDevice) => {
    const now = clock.now();
    const retainedPairs = state.signedPairs
      .map(pair => ({...pair, replacedAt: pair.replacedAt ?? now}))
      .filter(pair => now - pair.replacedAt < RETENTION_MS);
    const pair = {
      ...generateSignedPrekeys(sodium, localDevice, state.nextId),
      createdAt: now,
      replacedAt: null,
    };
    return {
      ...state,
      nextId: state.nextId + 1,
      signedPairs: [pair, ...retainedPairs],
    };
  };

  return {
    /** Returns the current signed prekeys, after rotating them if they are due. */
    getSignedPrekeys: async (transaction, localDevice) => {
      let state = await readState(transaction);
      const [newest] = state.signedPairs;
      if (!newest || clock.now() - newest.createdAt >= ROTATION_INTERVAL_MS) {
        state = rotateSignedPair(state, localDevice);
        transaction.set(RECORD_NAME, state);
      }
      const [{signedPrekey, kemPrekey}] = state.signedPairs;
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

    findForHandshake: async (transaction, handshake) => {
      const {signedPairs, oneTimePrekeys} = await readState(transaction);
      return {
        signedPrekey: signedPairs.find(
          pair => pair.signedPrekey.id === handshake.signedPrekeyId,
        )?.signedPrekey,
        kemPrekey: signedPairs.find(
          pair => pair.kemPrekey.id === handshake.kemPrekeyId,
        )?.kemPrekey,
        oneTimePrekey: oneTimePrekeys.find(
          prekey => prekey.id === handshake.oneTimePrekeyId,
        ),
      };
    },

    removeOneTimePrekey: async (transaction, id) => {
      const state = await readState(transaction);
      transaction.set(RECORD_NAME, {
        ...state,
        oneTimePrekeys: state.oneTimePrekeys.filter(prekey => prekey.id !== id),
      });
    },

    clear: transaction => transaction.remove(RECORD_NAME),
  };
};

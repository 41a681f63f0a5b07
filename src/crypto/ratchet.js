// The Double Ratchet's key schedule. Every function returns new state.
import {CryptoError} from './CryptoError';
import {fromBase64, toBase64} from './encoding';
import {
  KEY_BYTES,
  deriveBytes,
  deriveSharedKey,
  generateAgreementKeys,
} from './primitives';

/** Bounds the work that one unauthenticated header can cause. */
export const MAX_FORWARD_JUMP = 25_000;
/** Bound the stored state; an older message is recovered by a retry request. */
export const MAX_SKIPPED_KEYS = 2000;
export const MAX_RECEIVING_CHAINS = 5;

/**
 * @typedef {object} Ratchet All keys are base64.
 * @property {string} rootKey
 * @property {?{publicKey: string, privateKey: string}} localKeys
 * @property {?string} remoteKey
 * @property {?{key: string, index: number}} sendingChain Null from a ratchet
 *   step until the next send, which generates the new key pair.
 * @property {number} previousCount Length of the previous sending chain.
 * @property {ReceivingChain[]} receivingChains Newest first.
 *
 * @typedef {object} ReceivingChain
 * @property {string} ratchetKey
 * @property {?string} key Null once the peer has started a newer chain.
 * @property {number} index
 * @property {Array<[number, string]>} skippedKeys Message keys by index.
 */

/** The initiator passes `remoteKey`, and the responder `localKeys`. */
export const createRatchet = ({
  rootKey,
  localKeys = null,
  remoteKey = null,
}) => ({
  rootKey,
  localKeys,
  remoteKey,
  sendingChain: null,
  previousCount: 0,
  receivingChains: [],
});

const deriveTwoKeys = (sodium, input) => {
  const output = deriveBytes(sodium, {...input, length: 2 * KEY_BYTES});
  return [output.subarray(0, KEY_BYTES), output.subarray(KEY_BYTES)];
};

/** Returns the next root key and a chain key, both base64. */
const advanceRoot = (sodium, rootKey, privateKey, publicKey) =>
  deriveTwoKeys(sodium, {
    label: 'ratchet-root',
    key: fromBase64(sodium, rootKey),
    parts: [deriveSharedKey(sodium, privateKey, publicKey)],
  }).map(key => toBase64(sodium, key));

/** Returns the next chain key and a message key. */
const deriveChainKeys = (sodium, key) =>
  deriveTwoKeys(sodium, {label: 'ratchet-chain', key});

const advanceChain = (sodium, chain) => {
  const [key, messageKey] = deriveChainKeys(
    sodium,
    fromBase64(sodium, chain.key),
  );
  return {
    chain: {...chain, key: toBase64(sodium, key), index: chain.index + 1},
    messageKey,
  };
};

const skipToIndex = (sodium, chain, targetIndex, onSkip) => {
  const jump = targetIndex - chain.index;
  if (jump <= 0) {
    return chain;
  }
  if (jump > MAX_FORWARD_JUMP) {
    throw new CryptoError(
      'too_many_skipped',
      `index is ${jump} ahead of its chain; the limit is ${MAX_FORWARD_JUMP}`,
    );
  }
  onSkip?.(jump);
  const skippedKeys = [...chain.skippedKeys];
  let key = fromBase64(sodium, chain.key);
  for (let index = chain.index; index < targetIndex; index += 1) {
    const [nextKey, messageKey] = deriveChainKeys(sodium, key);
    key = nextKey;
    if (targetIndex - index <= MAX_SKIPPED_KEYS) {
      skippedKeys.push([index, toBase64(sodium, messageKey)]);
    }
  }
  return {
    ...chain,
    key: toBase64(sodium, key),
    index: targetIndex,
    skippedKeys: skippedKeys.slice(-MAX_SKIPPED_KEYS),
  };
};

const takeChainKey = (sodium, chain, index, onSkip) => {
  if (chain.key && index >= chain.index) {
    return advanceChain(sodium, skipToIndex(sodium, chain, index, onSkip));
  }
  const skipped = chain.skippedKeys.find(
    ([skippedIndex]) => skippedIndex === index,
  );
  if (!skipped) {
    throw new CryptoError(
      'missing_message_key',
      `message key ${index} is used or discarded`,
    );
  }
  return {
    chain: {
      ...chain,
      skippedKeys: chain.skippedKeys.filter(entry => entry !== skipped),
    },
    messageKey: fromBase64(sodium, skipped[1]),
  };
};

const startSendingChain = (sodium, ratchet) => {
  const localKeys = generateAgreementKeys(sodium);
  const [rootKey, key] = advanceRoot(
    sodium,
    ratchet.rootKey,
    localKeys.privateKey,
    ratchet.remoteKey,
  );
  return {...ratchet, rootKey, localKeys, sendingChain: {key, index: 0}};
};

const startReceivingChain = (
  sodium,
  ratchet,
  {ratchetKey, previousCount},
  onSkip,
) => {
  if (!ratchet.localKeys) {
    throw new CryptoError(
      'missing_message_key',
      'ratchetKey changed twice with no message sent between',
    );
  }
  const [rootKey, key] = advanceRoot(
    sodium,
    ratchet.rootKey,
    ratchet.localKeys.privateKey,
    ratchetKey,
  );
  const closedChains = ratchet.receivingChains
    .map(chain =>
      chain.key
        ? {...skipToIndex(sodium, chain, previousCount, onSkip), key: null}
        : chain,
    )
    .filter(chain => chain.skippedKeys.length > 0);
  return {
    rootKey,
    localKeys: null,
    remoteKey: ratchetKey,
    sendingChain: null,
    previousCount: ratchet.sendingChain?.index ?? 0,
    receivingChains: [
      {ratchetKey, key, index: 0, skippedKeys: []},
      ...closedChains,
    ].slice(0, MAX_RECEIVING_CHAINS),
  };
};

export const hasReceivingChain = (ratchet, ratchetKey) =>
  ratchet.receivingChains.some(chain => chain.ratchetKey === ratchetKey);

/** Keeps the newest `maxCount` skipped keys of each chain. */
export const limitSkippedKeys = (ratchet, maxCount) => ({
  ...ratchet,
  receivingChains: ratchet.receivingChains.map(chain => ({
    ...chain,
    skippedKeys: chain.skippedKeys.slice(-maxCount),
  })),
});

/** Returns the next message's key and the `position` that its header carries. */
export const takeSendingKey = (sodium, previous) => {
  const ratchet = previous.sendingChain
    ? previous
    : startSendingChain(sodium, previous);
  const {chain, messageKey} = advanceChain(sodium, ratchet.sendingChain);
  return {
    ratchet: {...ratchet, sendingChain: chain},
    messageKey,
    position: {
      ratchetKey: ratchet.localKeys.publicKey,
      previousCount: ratchet.previousCount,
      index: ratchet.sendingChain.index,
    },
  };
};

/**
 * The caller keeps the returned ratchet only if the message authenticates.
 * `onSkip(keyCount)` precedes each derivation of skipped keys, and can throw to refuse it.
 */
export const takeReceivingKey = (sodium, previous, position, onSkip) => {
  const isTargetChain = chain => chain.ratchetKey === position.ratchetKey;
  const ratchet = hasReceivingChain(previous, position.ratchetKey)
    ? previous
    : startReceivingChain(sodium, previous, position, onSkip);
  const {chain, messageKey} = takeChainKey(
    sodium,
    ratchet.receivingChains.find(isTargetChain),
    position.index,
    onSkip,
  );
  const receivingChains = ratchet.receivingChains.map(existing =>
    isTargetChain(existing) ? chain : existing,
  );
  return {ratchet: {...ratchet, receivingChains}, messageKey};
};

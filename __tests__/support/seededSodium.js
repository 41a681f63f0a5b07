import {createHash} from 'node:crypto';

import libsodium from 'libsodium-wrappers';

import {loadSodium} from '../../dev/node/sodium';

/** Real libsodium whose random bytes and key pairs follow from `seed`. */
const loadSeededSodium = async (seed = 'lanyard') => {
  await libsodium.ready;
  let callCount = 0;
  const generateBytes = length => {
    callCount += 1;
    return new Uint8Array(
      createHash('shake256', {outputLength: length})
        .update(`${seed}/${callCount}`)
        .digest(),
    );
  };
  return {
    ...(await loadSodium()),
    randombytes_buf: generateBytes,
    crypto_box_keypair: () =>
      libsodium.crypto_box_seed_keypair(generateBytes(32)),
    crypto_sign_keypair: () =>
      libsodium.crypto_sign_seed_keypair(generateBytes(32)),
  };
};

/** Returns an object that holds a newly seeded sodium during each test. */
export const setUpSeededSodium = () => {
  const sodium = {};
  beforeEach(async () => {
    Object.assign(sodium, await loadSeededSodium());
  });
  return sodium;
};

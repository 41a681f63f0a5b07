/* eslint-disable no-bitwise */
// A Bloom filter of word prefixes. It is a string of six bits a character,
// so a search tests it without decoding it.

/** With the 200 prefixes of a typical page's shard, about 7% of absent prefixes pass. */
const FILTER_LENGTH = 192;
const HASH_COUNT = 3;
const MAX_PREFIX_LENGTH = 8;

const BITS_PER_CHARACTER = 6;
const BIT_COUNT = FILTER_LENGTH * BITS_PER_CHARACTER;
/** The code of a character with no bit set. The bits above the low six keep it printable. */
const EMPTY_CODE = 0x40;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const GOLDEN_RATIO_MULTIPLIER = 0x9e3779b1;

export const EMPTY_FILTER =
  String.fromCharCode(EMPTY_CODE).repeat(FILTER_LENGTH);

const hashPrefixes = word => {
  let hash = FNV_OFFSET_BASIS;
  return [...word].slice(0, MAX_PREFIX_LENGTH).map(character => {
    hash = Math.imul(hash ^ character.codePointAt(0), FNV_PRIME);
    return hash;
  });
};

/** Returns the indexes of the bits that `words` set in a filter. */
export const getFilterBits = words => {
  const bits = [];
  for (let hash of words.flatMap(hashPrefixes)) {
    for (let round = 0; round < HASH_COUNT; round += 1) {
      hash = Math.imul(hash ^ (hash >>> 15), GOLDEN_RATIO_MULTIPLIER);
      bits.push((hash >>> 8) % BIT_COUNT);
    }
  }
  return bits;
};

const getCharacterIndex = bit => Math.floor(bit / BITS_PER_CHARACTER);
const getBitMask = bit => 1 << (bit % BITS_PER_CHARACTER);

export const setFilterBits = (filter, bits) => {
  const codes = [...filter].map(character => character.charCodeAt(0));
  for (const bit of bits) {
    codes[getCharacterIndex(bit)] |= getBitMask(bit);
  }
  return String.fromCharCode(...codes);
};

export const hasFilterBits = (filter, bits) =>
  bits.every(
    bit => (filter.charCodeAt(getCharacterIndex(bit)) & getBitMask(bit)) !== 0,
  );

// Lists the words of the message pages of all conversations, so that a search
// decrypts only the pages that hold its terms. Each page has a numbered slot, and
// consecutive slots form a segment. A segment is stored as records keyed by slot:
// a directory of page addresses, and shards of words by first character. A shard's
// entry has one word list for each message of the page: ' ferry from|| found'.
import {groupItems} from '../arrays';
import {getSearchWords, isUnspaced} from '../text/searchWords';

/**
 * @typedef {object} PageSummary
 * @property {{conversationId: string, pageNumber: number, newestAt: number}} address
 * @property {string[]} texts The searchable text of each message.
 */

const SLOTS_PER_SEGMENT = 64;
const SHARDS = Array.from({length: 32}, (_, shard) => shard);
const MESSAGE_SEPARATOR = '|';
/** A longer entry stores WILDCARD for its word lists, so that a shard stays within Android's row size. */
const MAX_ENTRY_LENGTH = 2048;
const WILDCARD = '*';
/** Each token of a query costs one read for each segment. */
const MAX_QUERY_TOKEN_COUNT = 4;

const SEGMENT_LIST_NAME = 'search/segments';
const getDirectoryName = segment => `search/${segment}/directory`;
const getShardName = (segment, shard) => `search/${segment}/shard/${shard}`;

const getSegment = slot => Math.floor(slot / SLOTS_PER_SEGMENT);
const getShard = token => token.codePointAt(0) % SHARDS.length;

/** A word that matches at any position is indexed by character. */
const splitIntoTokens = words => [
  ...new Set(words.flatMap(word => (isUnspaced(word) ? [...word] : word))),
];

/** Takes each message's tokens in one shard. Returns '' if no message has any. */
const createShardEntry = tokenLists => {
  const wordLists = tokenLists.map(tokens =>
    tokens ? ` ${tokens.join(' ')}` : '',
  );
  if (!wordLists.some(Boolean)) {
    return '';
  }
  const entry = wordLists.join(MESSAGE_SEPARATOR);
  return entry.length <= MAX_ENTRY_LENGTH
    ? entry
    : wordLists.map(wordList => wordList && WILDCARD).join(MESSAGE_SEPARATOR);
};

const hasPrefix = (words, prefix) =>
  words.includes(` ${prefix}`) || words.includes(WILDCARD);

/** `entries` has one page's shard entry for each of `tokens`. */
const hasMatchingMessage = (entries, tokens) => {
  if (!tokens.every((token, index) => hasPrefix(entries[index], token))) {
    return false;
  }
  const wordLists = entries.map(entry => entry.split(MESSAGE_SEPARATOR));
  return wordLists[0].some((_, messageIndex) =>
    tokens.every((token, index) =>
      hasPrefix(wordLists[index][messageIndex], token),
    ),
  );
};

/** An empty `value` removes the slot, and a record with no slot is removed. */
const writeSlot = (transaction, {name, record}, slot, value) => {
  const {[slot]: previousValue = '', ...values} = record ?? {};
  if (value) {
    values[slot] = value;
  }
  if (value !== previousValue) {
    transaction.set(name, Object.keys(values).length > 0 ? values : null);
  }
};

/** Returns the numbers of the segments that hold a page, in ascending order. */
export const listSegments = async transaction =>
  (await transaction.get(SEGMENT_LIST_NAME)) ?? [];

export const updateIndexedPage = async (
  transaction,
  slot,
  {address, texts},
) => {
  const segment = getSegment(slot);
  const tokensByMessage = texts.map(text =>
    groupItems(splitIntoTokens(getSearchWords(text)), getShard),
  );
  const updates = [
    {name: getDirectoryName(segment), value: address},
    ...SHARDS.map(shard => ({
      name: getShardName(segment, shard),
      value: createShardEntry(tokensByMessage.map(tokens => tokens.get(shard))),
    })),
  ];
  const records = await transaction.getMany(updates.map(({name}) => name));
  updates.forEach(({name, value}, index) =>
    writeSlot(transaction, {name, record: records[index]}, slot, value),
  );
};

const findNextSlot = async (transaction, segments) => {
  if (segments.length === 0) {
    return 0;
  }
  const directory = await transaction.get(getDirectoryName(segments.at(-1)));
  return Math.max(...Object.keys(directory).map(Number)) + 1;
};

/** Indexes a PageSummary, and returns its slot. */
export const addIndexedPage = async (transaction, summary) => {
  const segments = await listSegments(transaction);
  const slot = await findNextSlot(transaction, segments);
  if (getSegment(slot) !== segments.at(-1)) {
    transaction.set(SEGMENT_LIST_NAME, [...segments, getSegment(slot)]);
  }
  await updateIndexedPage(transaction, slot, summary);
  return slot;
};

export const removeIndexedPage = async (transaction, slot) => {
  await updateIndexedPage(transaction, slot, {address: null, texts: []});
  const segment = getSegment(slot);
  if (!(await transaction.get(getDirectoryName(segment)))) {
    const segments = await listSegments(transaction);
    const others = segments.filter(other => other !== segment);
    transaction.set(SEGMENT_LIST_NAME, others.length > 0 ? others : null);
  }
};

/** Returns the address of each page in `segment` where one message may hold all `terms`. */
export const findIndexedPages = async (transaction, segment, terms) => {
  const tokens = splitIntoTokens(terms)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_QUERY_TOKEN_COUNT);
  const shards = await transaction.getMany(
    tokens.map(token => getShardName(segment, getShard(token))),
  );
  const slots = Object.keys(shards[0] ?? {}).filter(slot =>
    hasMatchingMessage(
      shards.map(shard => shard?.[slot] ?? ''),
      tokens,
    ),
  );
  if (slots.length === 0) {
    return [];
  }
  const directory = await transaction.get(getDirectoryName(segment));
  return slots.map(slot => directory[slot]);
};

// Holds `{filter, newestAt}` for each page of a conversation, so that a search
// decrypts only the pages that may match. Words are sharded by their first
// character, and a search reads only the shards of its terms. Removing a message
// discards its page's filters, and the next search builds new ones.
import {groupItems} from '../arrays';
import {
  getSearchWords,
  getSearchableText,
  isUnspaced,
} from '../text/searchWords';
import {
  EMPTY_FILTER,
  getFilterBits,
  hasFilterBits,
  setFilterBits,
} from './searchFilter';

/** Each new message rewrites one segment, and each search reads them all. */
const PAGES_PER_SEGMENT = 8;
const SHARDS = [0, 1, 2, 3];
const EMPTY_ENTRY = {filter: EMPTY_FILTER, newestAt: 0};

const getSegmentNumber = pageNumber =>
  Math.floor(pageNumber / PAGES_PER_SEGMENT);

const getRecordName = ({conversationId, segmentNumber}, shard) =>
  `messages/${conversationId}/search/${segmentNumber}/${shard}`;

/** Returns a Map from each shard to its filter bits. A word that matches at any position is indexed by character. */
const getBitsByShard = words => {
  const tokens = words.flatMap(word => (isUnspaced(word) ? [...word] : word));
  const groups = groupItems(
    tokens,
    token => token.codePointAt(0) % SHARDS.length,
  );
  return new Map(
    [...groups].map(([shard, group]) => [shard, getFilterBits(group)]),
  );
};

const getMessageBits = messages =>
  getBitsByShard(getSearchWords(messages.map(getSearchableText).join(' ')));

/** `getEntry(entry, shard)` returns the page's new entry, or null to remove it. */
const updateEntries = async (
  transaction,
  {conversationId, pageNumber},
  getEntry,
) => {
  const segment = {conversationId, segmentNumber: getSegmentNumber(pageNumber)};
  const names = SHARDS.map(shard => getRecordName(segment, shard));
  const records = await transaction.getMany(names);
  for (const shard of SHARDS) {
    const {[pageNumber]: previousEntry, ...record} = records[shard] ?? {};
    const entry = getEntry(previousEntry ?? EMPTY_ENTRY, shard);
    if (entry) {
      record[pageNumber] = entry;
    }
    transaction.set(
      names[shard],
      Object.keys(record).length > 0 ? record : null,
    );
  }
};

export const indexMessage = (transaction, pageAddress, message) => {
  const bits = getMessageBits([message]);
  return updateEntries(
    transaction,
    pageAddress,
    ({filter, newestAt}, shard) => ({
      filter: filter && setFilterBits(filter, bits.get(shard) ?? []),
      newestAt: Math.max(newestAt, message.sentAt),
    }),
  );
};

export const rebuildPageFilter = (transaction, pageAddress, messages) => {
  const bits = getMessageBits(messages);
  return updateEntries(transaction, pageAddress, (entry, shard) => ({
    ...entry,
    filter: setFilterBits(EMPTY_FILTER, bits.get(shard) ?? []),
  }));
};

export const discardPageFilter = (transaction, pageAddress) =>
  updateEntries(transaction, pageAddress, entry => ({...entry, filter: null}));

export const removePageEntry = (transaction, pageAddress) =>
  updateEntries(transaction, pageAddress, () => null);

/** Returns the `{conversationId, segmentNumber}` of each segment up to `lastPageNumber`. */
export const listSegments = (conversationId, lastPageNumber) =>
  Array.from(
    {length: lastPageNumber ? getSegmentNumber(lastPageNumber) + 1 : 0},
    (_, segmentNumber) => ({conversationId, segmentNumber}),
  );

/** Returns `{conversationId, pageNumber, newestAt, hasFilter}` for each page that may hold all `terms`. */
export const findCandidatePages = async (transaction, segments, terms) => {
  const conditions = [...getBitsByShard(terms)];
  const recordsByCondition = await Promise.all(
    conditions.map(([shard]) =>
      transaction.getMany(
        segments.map(segment => getRecordName(segment, shard)),
      ),
    ),
  );
  const canMatch = (segmentIndex, pageNumber) =>
    conditions.every(([, bits], index) => {
      const {filter} = recordsByCondition[index][segmentIndex][pageNumber];
      return !filter || hasFilterBits(filter, bits);
    });
  return segments.flatMap(({conversationId}, segmentIndex) =>
    Object.entries(recordsByCondition[0][segmentIndex] ?? {})
      .filter(([pageNumber]) => canMatch(segmentIndex, pageNumber))
      .map(([pageNumber, {filter, newestAt}]) => ({
        conversationId,
        pageNumber: Number(pageNumber),
        newestAt,
        hasFilter: filter !== null,
      })),
  );
};

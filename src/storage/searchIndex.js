// Holds `{filter, newestAt}` for each page of a conversation, so that a search
// decrypts only the pages that may match. Removing a message discards its
// page's filter, and the next search builds a new one.
import {getSearchWords, getSearchableText} from '../text/searchWords';
import {
  EMPTY_FILTER,
  getFilterBits,
  hasFilterBits,
  setFilterBits,
} from './searchFilter';

/** Each new message rewrites one segment, and each search reads them all. */
const PAGES_PER_SEGMENT = 8;

const getSegmentNumber = pageNumber =>
  Math.floor(pageNumber / PAGES_PER_SEGMENT);

const getSegmentName = ({conversationId, segmentNumber}) =>
  `messages/${conversationId}/search/${segmentNumber}`;

const addToFilter = (filter, messages) =>
  setFilterBits(
    filter,
    getFilterBits(getSearchWords(messages.map(getSearchableText).join(' '))),
  );

/** `getEntry(entry)` returns the page's new entry, or null to remove it. */
const updateEntry = async (
  transaction,
  {conversationId, pageNumber},
  getEntry,
) => {
  const name = getSegmentName({
    conversationId,
    segmentNumber: getSegmentNumber(pageNumber),
  });
  const {[pageNumber]: previousEntry, ...segment} =
    (await transaction.get(name)) ?? {};
  const entry = getEntry(previousEntry ?? {filter: EMPTY_FILTER, newestAt: 0});
  if (entry) {
    segment[pageNumber] = entry;
  }
  transaction.set(name, Object.keys(segment).length > 0 ? segment : null);
};

export const indexMessage = (transaction, pageAddress, message) =>
  updateEntry(transaction, pageAddress, ({filter, newestAt}) => ({
    filter: filter && addToFilter(filter, [message]),
    newestAt: Math.max(newestAt, message.sentAt),
  }));

export const rebuildPageFilter = (transaction, pageAddress, messages) =>
  updateEntry(transaction, pageAddress, entry => ({
    ...entry,
    filter: addToFilter(EMPTY_FILTER, messages),
  }));

export const discardPageFilter = (transaction, pageAddress) =>
  updateEntry(transaction, pageAddress, entry => ({...entry, filter: null}));

export const removePageEntry = (transaction, pageAddress) =>
  updateEntry(transaction, pageAddress, () => null);

/** Returns the `{conversationId, segmentNumber}` of each segment up to `lastPageNumber`. */
export const listSegments = (conversationId, lastPageNumber) =>
  Array.from(
    {length: lastPageNumber ? getSegmentNumber(lastPageNumber) + 1 : 0},
    (_, segmentNumber) => ({conversationId, segmentNumber}),
  );

/** Returns `{conversationId, pageNumber, newestAt, hasFilter}` for each page that may hold all `terms`. */
export const findCandidatePages = async (transaction, segments, terms) => {
  const bits = getFilterBits(terms);
  const records = await transaction.getMany(segments.map(getSegmentName));
  return segments.flatMap(({conversationId}, index) =>
    Object.entries(records[index] ?? {})
      .filter(([, {filter}]) => !filter || hasFilterBits(filter, bits))
      .map(([pageNumber, {filter, newestAt}]) => ({
        conversationId,
        pageNumber: Number(pageNumber),
        newestAt,
        hasFilter: filter !== null,
      })),
  );
};

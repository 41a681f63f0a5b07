import {splitIntoBatches} from '../../arrays';
import {readLastPageSummaries, readPages} from '../../storage/messagePages';
import {findIndexedPages, listSegments} from '../../storage/searchIndex';
import {
  containsAllTerms,
  getSearchWords,
  getSearchableText,
} from '../../text/searchWords';

// One step is a transaction of a few milliseconds.
const CONVERSATIONS_PER_STEP = 128;
const SEGMENTS_PER_STEP = 16;
const PAGES_PER_STEP = 8;

const scanLastPages = async (transaction, conversationIds, terms) =>
  (await readLastPageSummaries(transaction, conversationIds))
    .filter(summary =>
      summary?.texts.some(text => containsAllTerms(text, terms)),
    )
    .map(({address}) => address);

const scanSegments = async (transaction, segments, terms) => {
  const addressLists = await Promise.all(
    segments.map(segment => findIndexedPages(transaction, segment, terms)),
  );
  return addressLists.flat();
};

const scanPages = async (transaction, addresses, terms) =>
  (await readPages(transaction, addresses))
    .flatMap(page => page?.messages ?? [])
    .filter(message => containsAllTerms(getSearchableText(message), terms));

const compareNewestFirst = (first, second) =>
  second.sentAt - first.sentAt || second.order - first.order;

/** Finds messages in short steps, so that typing and deliveries run in between. */
export const createSearchService = ({platform: {clock}, scope, storage}) => {
  const runStep = async (signal, operation) => {
    await new Promise(resolve => clock.setTimeout(resolve, 0));
    return signal?.aborted || scope.isClosed()
      ? []
      : storage.transact(operation);
  };

  /** Returns the addresses of the pages that may match, newest first. */
  const listCandidates = async (conversationIds, terms, signal) => {
    const includedIds = new Set(conversationIds);
    // Keyed, because a last page that is indexed between two steps is found twice.
    const candidates = new Map();
    const collectCandidates = async (batches, scanBatch) => {
      for (const batch of batches) {
        const addresses = await runStep(signal, transaction =>
          scanBatch(transaction, batch, terms),
        );
        for (const address of addresses) {
          candidates.set(
            `${address.conversationId}/${address.pageNumber}`,
            address,
          );
        }
      }
    };
    await collectCandidates(
      splitIntoBatches(conversationIds, CONVERSATIONS_PER_STEP),
      scanLastPages,
    );
    const segments = await runStep(signal, listSegments);
    await collectCandidates(
      splitIntoBatches(segments, SEGMENTS_PER_STEP),
      scanSegments,
    );
    return [...candidates.values()]
      .filter(({conversationId}) => includedIds.has(conversationId))
      .sort((first, second) => second.newestAt - first.newestAt);
  };

  return {
    /**
     * Resolves with the newest `limit` messages that hold every word of `query`, in
     * `conversationId` or in all. `onProgress` receives the results found so far.
     */
    findMessages: async (
      query,
      {conversationId, limit, signal, onProgress},
    ) => {
      const terms = getSearchWords(query);
      if (terms.length === 0) {
        return [];
      }
      const conversationIds = conversationId
        ? [conversationId]
        : storage.conversations.list().map(({id}) => id);
      const candidates = await listCandidates(conversationIds, terms, signal);
      let results = [];
      for (const batch of splitIntoBatches(candidates, PAGES_PER_STEP)) {
        const isComplete =
          results.length === limit && results.at(-1).sentAt > batch[0].newestAt;
        if (isComplete || signal?.aborted) {
          break;
        }
        const matches = await runStep(signal, transaction =>
          scanPages(transaction, batch, terms),
        );
        if (matches.length > 0) {
          results = [...results, ...matches]
            .sort(compareNewestFirst)
            .slice(0, limit);
          onProgress?.(results);
        }
      }
      return results;
    },
  };
};

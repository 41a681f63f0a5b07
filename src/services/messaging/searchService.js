import {splitIntoBatches} from '../../arrays';
import {readLastPageNumbers, readPages} from '../../storage/messagePages';
import {
  findCandidatePages,
  listSegments,
  rebuildPageFilter,
} from '../../storage/searchIndex';
import {
  containsAllTerms,
  getSearchWords,
  getSearchableText,
} from '../../text/searchWords';

// One step is a transaction of a few milliseconds.
const SEGMENTS_PER_STEP = 64;
const PAGES_PER_STEP = 8;

/** Finds messages in short steps, so that typing and deliveries run in between. */
export const createSearchService = ({platform: {clock}, scope, storage}) => {
  const runStep = async (signal, operation) => {
    await new Promise(resolve => clock.setTimeout(resolve, 0));
    return signal?.aborted || scope.isClosed()
      ? []
      : storage.transact(operation);
  };

  /** Returns the pages that may match, newest first. */
  const listCandidates = async (conversationIds, terms, signal) => {
    const lastPageNumbers = await storage.transact(transaction =>
      readLastPageNumbers(transaction, conversationIds),
    );
    const segments = conversationIds.flatMap((id, index) =>
      listSegments(id, lastPageNumbers[index]),
    );
    const candidates = [];
    for (const batch of splitIntoBatches(segments, SEGMENTS_PER_STEP)) {
      candidates.push(
        ...(await runStep(signal, transaction =>
          findCandidatePages(transaction, batch, terms),
        )),
      );
    }
    return candidates.sort((first, second) => second.newestAt - first.newestAt);
  };

  const scanPages = async (transaction, candidates, terms) => {
    const pages = await readPages(transaction, candidates);
    for (const [index, candidate] of candidates.entries()) {
      if (pages[index] && !candidate.hasFilter) {
        await rebuildPageFilter(transaction, candidate, pages[index].messages);
      }
    }
    return pages
      .flatMap(page => page?.messages ?? [])
      .filter(message => containsAllTerms(getSearchableText(message), terms));
  };

  const compareNewestFirst = (first, second) =>
    second.sentAt - first.sentAt || second.order - first.order;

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

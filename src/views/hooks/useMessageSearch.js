import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {findMessages, subscribeToRemovals} from '../../redux/messagesSlice';
import {usePlatform} from './usePlatform';

const RESULTS_PER_PAGE = 50;
const IDLE = {status: 'complete', results: []};

/**
 * Searches `conversationId`, or every chat, as `query` changes. Returns `results`,
 * newest first, and a `status` of `pending`, `complete` or `failed`.
 */
export const useMessageSearch = (query, conversationId) => {
  const dispatch = useDispatch();
  const {reportError} = usePlatform();
  const [search, setSearch] = useState(IDLE);
  const [paging, setPaging] = useState({query, limit: RESULTS_PER_PAGE});
  const [retryCount, setRetryCount] = useState(0);
  const limit = paging.query === query ? paging.limit : RESULTS_PER_PAGE;

  useEffect(() => {
    if (query.trim() === '') {
      setSearch(IDLE);
      return;
    }
    const controller = new AbortController();
    const {signal} = controller;
    const removedIds = new Set();
    // The previous results stay until the first new ones arrive, so the list does not flicker.
    const updateSearch = changes =>
      !signal.aborted &&
      setSearch(current => {
        const {status, results} = {...current, ...changes};
        return {status, results: results.filter(({id}) => !removedIds.has(id))};
      });
    const unsubscribe = dispatch(
      subscribeToRemovals(ids => {
        ids.forEach(id => removedIds.add(id));
        updateSearch({});
      }),
    );
    const onProgress = results => updateSearch({results});

    updateSearch({status: 'pending'});
    dispatch(
      findMessages(query, {conversationId, limit, signal, onProgress}),
    ).then(
      results => updateSearch({status: 'complete', results}),
      error => {
        reportError(error);
        updateSearch({status: 'failed', results: []});
      },
    );
    return () => {
      controller.abort();
      unsubscribe();
    };
  }, [query, conversationId, limit, retryCount, dispatch, reportError]);

  const hasMore = search.results.length === limit;
  return {
    ...search,
    hasMore,
    retrySearch: () => setRetryCount(retryCount + 1),
    loadMore: () => hasMore && setPaging({query, limit: 2 * limit}),
  };
};

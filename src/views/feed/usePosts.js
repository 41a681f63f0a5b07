import {useFocusEffect} from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useCallback, useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectSelfId} from '../../redux/accountSlice';
import {selectContactsById} from '../../redux/contactsSlice';
import {selectQueuedPosts} from '../../redux/feedSlice';
import {
  isPostVisible,
  matchesFilter,
  mergeNewestFirst,
} from '../../services/feed/posts';
import {getCachedPostsQuery, getPagesQuery} from './postQueries';

/**
 * The posts of a PostFilter: unpublished ones first, and then the server's,
 * for which the stored copies stand in until a request succeeds.
 */
export const usePosts = ({visibility, authorId}) => {
  const filter = useMemo(
    () => ({visibility, authorId}),
    [visibility, authorId],
  );
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const selfId = useSelector(selectSelfId);
  const contacts = useSelector(selectContactsById);
  const queuedPosts = useSelector(selectQueuedPosts);
  const pagesQuery = useMemo(
    () => getPagesQuery(dispatch, filter),
    [dispatch, filter],
  );
  const query = useInfiniteQuery(pagesQuery);
  // React Query renders again only for the properties that have been read.
  const {isRefetching} = query;
  const cache = useQuery(getCachedPostsQuery(dispatch, filter));
  const [isRefreshing, setIsRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        {queryKey: pagesQuery.queryKey, stale: true},
        {cancelRefetch: false},
      );
    }, [queryClient, pagesQuery]),
  );

  const posts = useMemo(() => {
    const queuedIds = new Set(queuedPosts.map(({id}) => id));
    const published =
      query.data?.pages.flatMap(page => page.posts) ?? cache.data ?? [];
    return [
      ...mergeNewestFirst(queuedPosts).filter(
        post => post.status !== 'cancelled' && matchesFilter(post, filter),
      ),
      ...mergeNewestFirst(published).filter(
        post =>
          !queuedIds.has(post.id) &&
          isPostVisible(post, contacts[post.authorId], selfId),
      ),
    ];
  }, [query.data, cache.data, queuedPosts, contacts, filter, selfId]);

  return {
    posts,
    error: query.error,
    isLoading: query.isPending || cache.isPending,
    isLoadingMore: query.isFetchingNextPage,
    isRefreshing,
    refreshPosts: async () => {
      setIsRefreshing(true);
      await query.refetch();
      setIsRefreshing(false);
    },
    loadMorePosts: async () => {
      // By default `fetchNextPage` cancels a running refetch, which loses the newest posts.
      if (isRefetching) {
        await query.refetch({cancelRefetch: false});
      }
      if (query.hasNextPage) {
        await query.fetchNextPage({cancelRefetch: false});
      }
    },
  };
};

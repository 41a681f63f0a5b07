import {MINUTE_MS} from '../../durations';
import {
  listCachedPosts,
  loadPostImageUri,
  loadPostPage,
} from '../../redux/feedSlice';
import {applyPostChange} from '../../services/feed/posts';

export const getPagesQuery = (dispatch, filter) => ({
  queryKey: ['postPages', filter],
  queryFn: ({pageParam}) => dispatch(loadPostPage(filter, pageParam)),
  initialPageParam: undefined,
  getNextPageParam: page => page.nextCursor,
  staleTime: MINUTE_MS / 2,
});

export const getCachedPostsQuery = (dispatch, filter) => ({
  queryKey: ['cachedPosts', filter],
  queryFn: () => dispatch(listCachedPosts(filter)),
});

export const getImageQuery = (dispatch, post, image) => ({
  queryKey: ['postImage', post.id, image.blobId],
  queryFn: () => dispatch(loadPostImageUri(post, image)),
  // The decrypted copy can be removed while no view shows it.
  gcTime: 0,
});

/** Fetches the matching lists again. Invalidation alone would keep a first request that is under way. */
const restartPageQueries = (queryClient, isMatch) => {
  const queries = queryClient
    .getQueryCache()
    .findAll({queryKey: ['postPages'], predicate: isMatch});
  const filters = {predicate: query => queries.includes(query)};
  queryClient
    .cancelQueries(filters)
    .then(() => queryClient.invalidateQueries(filters));
};

export const refetchPrivatePosts = queryClient =>
  restartPageQueries(
    queryClient,
    ({queryKey: [, filter]}) => filter.visibility !== 'public',
  );

/** Applies a PostChange to every list in memory. */
export const applyChangeToQueries = (queryClient, change) => {
  // A response that is already under way would undo the change.
  restartPageQueries(
    queryClient,
    ({state}) => state.fetchStatus === 'fetching',
  );
  const updateLists = (name, getUpdatedData) => {
    for (const [queryKey, data] of queryClient.getQueriesData({
      queryKey: [name],
    })) {
      if (data) {
        queryClient.setQueryData(queryKey, getUpdatedData(data, queryKey[1]));
      }
    }
  };
  updateLists(
    'cachedPosts',
    (posts, filter) => applyPostChange([posts], filter, change)[0],
  );
  updateLists('postPages', ({pages, pageParams}, filter) => ({
    pageParams,
    pages: applyPostChange(
      pages.map(page => page.posts),
      filter,
      change,
    ).map((posts, index) => ({...pages[index], posts})),
  }));
};

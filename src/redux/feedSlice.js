import {createServiceThunk} from './createServiceThunk';
import {createCollectionSlice} from './mirrorSlices';

/** Published posts are server state, which React Query holds. */
export const queuedPostsSlice = createCollectionSlice({
  name: 'queuedPosts',
  getCollection: ({feed}) => feed.queuedPosts,
});

export const selectQueuedPosts = queuedPostsSlice.selectAll;

export const loadPostPage = createServiceThunk(({feed}, filter, cursor) =>
  feed.loadPage(filter, cursor),
);
export const listCachedPosts = createServiceThunk(({feed}, filter) =>
  feed.listCached(filter),
);
export const loadPostImageUri = createServiceThunk(({feed}, post, image) =>
  feed.loadImageUri(post, image),
);
export const publishPost = createServiceThunk(({feed}, draft) =>
  feed.publish(draft),
);
export const retryPost = createServiceThunk(({feed}, post) => feed.retry(post));
export const removePost = createServiceThunk(({feed}, post) =>
  feed.remove(post),
);
export const reactToPost = createServiceThunk(({feed}, post, emoji) =>
  feed.react(post, emoji),
);
export const reportPost = createServiceThunk(({feed}, post, reason) =>
  feed.report(post, reason),
);

// Each returns the function that unsubscribes.
export const watchPostChanges = createServiceThunk(({feed}, listener) =>
  feed.onChanged(listener),
);
export const watchPostKeys = createServiceThunk(({feed}, listener) =>
  feed.onKeysReceived(listener),
);

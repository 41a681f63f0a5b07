import {AppError} from '../../AppError';
import {
  deletePostReaction,
  reportPost,
  setPostReaction,
} from '../../api/generated/sdk.gen';
import {createEmitter} from '../../async/emitter';
import {generateId} from '../../crypto/encoding';
import {createPostCipher, generatePostKey} from '../../crypto/postCipher';
import {createPostCache} from './postCache';
import {createPostImages} from './postImages';
import {createPostKeys} from './postKeys';
import {createPageFetcher} from './postPages';
import {createPostQueue, deleteServerPost} from './postQueue';
import {applyReaction, draftSchema, isPostVisible} from './posts';

export const createFeedService = async services => {
  const {platform, storage, api, selfId, files} = services;
  const {sodium, clock} = platform;
  const changed = createEmitter();
  const cache = createPostCache(services);

  const commitChange = async (transaction, change) => {
    await cache.applyChange(transaction, change);
    transaction.afterCommit(() => changed.emit(change));
  };

  const postKeys = createPostKeys(services);
  const ownFiles = files.registerOwner({
    listFileIds: () =>
      [
        ...queue.posts.list().flatMap(({images}) => images),
        ...postImages.listFiles(),
      ].map(({id}) => id),
  });
  const postImages = await createPostImages({...services, ownFiles});
  const fetchPage = createPageFetcher({...services, postKeys, postImages});
  const queue = await createPostQueue({
    ...services,
    postKeys,
    postImages,
    commitChange,
  });

  const isVisible = post =>
    isPostVisible(post, storage.contacts.get(post.authorId), selfId);

  const loadPage = async (filter, cursor) => {
    const changeCountAtRequest = cache.getChangeCount();
    const {posts, nextCursor} = await fetchPage(filter, cursor);
    const visiblePosts = posts.filter(isVisible);
    await cache.savePage(filter, visiblePosts, {
      isFirstPage: !cursor,
      changeCountAtRequest,
    });
    return visiblePosts.length === 0 && nextCursor
      ? loadPage(filter, nextCursor)
      : {posts: visiblePosts, nextCursor};
  };

  const createAudience = () => ({
    key: generatePostKey(sodium),
    recipientIds: storage.contacts.listActiveIds(),
  });

  const encodeReaction = async (post, emoji) => {
    if (post.visibility === 'public') {
      return emoji;
    }
    const keys = await postKeys.list([post.authorId]);
    const postKey = keys.find(({id}) => id === post.id);
    if (!postKey) {
      throw new AppError('not_found', 'the key of a deleted post was removed');
    }
    return createPostCipher(sodium, postKey).encryptText('reaction', emoji);
  };

  const removeLocalCopy = post =>
    storage.transact(async transaction => {
      await postKeys.remove(transaction, post);
      postImages.remove(transaction, post);
      await commitChange(transaction, {type: 'removed', post});
    });

  /** Awaits a request about `post`. `not_found` also removes the post from this phone. */
  const awaitPostRequest = async (post, request) => {
    try {
      await request;
    } catch (error) {
      if (error.code === 'not_found') {
        await removeLocalCopy(post);
      }
      throw error;
    }
  };

  const sendReaction = async (post, emoji) => {
    const path = {id: post.id};
    if (emoji) {
      const content = await encodeReaction(post, emoji);
      await api.call(setPostReaction, {path, body: {content}});
    } else {
      await api.call(deletePostReaction, {path});
    }
  };

  return {
    start: queue.flush,
    /** The collection of unpublished posts. */
    queuedPosts: queue.posts,
    /** Calls the listener with each PostChange that this phone makes. */
    onChanged: changed.subscribe,
    onKeysReceived: postKeys.onReceived,

    /** Resolves with `{posts, nextCursor}` for a PostFilter. Only the last page can be empty. */
    loadPage,
    listCached: async filter => (await cache.list(filter)).filter(isVisible),
    loadImageUri: postImages.loadUri,

    /**
     * Queues `{visibility, text, images}` and resolves with the queued Post. Works offline.
     * `images` are PreparedMedia made with POST_IMAGE_OPTIONS, which the caller discards.
     */
    publish: async draft => {
      const {visibility, text, images} = draftSchema.parse(draft);
      const paths = images.map(({path}) => path);
      return ownFiles.storeCopies(paths, storedFiles =>
        queue.add({
          id: generateId(sodium),
          authorId: selfId,
          authorName: storage.account.get().displayName,
          visibility,
          text,
          images: storedFiles,
          createdAt: clock.now(),
          reactionCounts: {},
          ownReaction: null,
          status: 'queued',
          ...(visibility === 'private' && createAudience()),
        }),
      );
    },

    retry: post => queue.retry(post.id),

    /** Needs internet, unless the post is still in the queue. */
    remove: async post => {
      if (!(await queue.cancel(post.id))) {
        await deleteServerPost(api, post.id);
      }
      await removeLocalCopy(post);
    },

    /** Replaces the user's reaction. A null `emoji` removes it. */
    react: async (post, emoji) => {
      await awaitPostRequest(post, sendReaction(post, emoji));
      await storage.transact(transaction =>
        commitChange(transaction, {
          type: 'updated',
          post: applyReaction(post, emoji),
        }),
      );
    },

    report: (post, reason) =>
      awaitPostRequest(
        post,
        api.call(reportPost, {path: {id: post.id}, body: {reason}}),
      ),
  };
};

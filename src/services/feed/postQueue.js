import {AppError} from '../../AppError';
import {isTransientError} from '../../api/createApi';
import {createPost, deletePost} from '../../api/generated/sdk.gen';
import {createSerialQueue} from '../../async/serialQueue';
import {openQueuedPostRepository} from '../../storage/queuedPostRepository';
import {RETRY_DELAYS_MS, getBackoffDelay} from '../../transport/backoff';
import {decodePost, encodePost} from './postEncoding';

/** Also succeeds for a post that the server does not have. */
export const deleteServerPost = (api, id) =>
  api.call(deletePost, {path: {id}}).catch(error => {
    if (error.code !== 'not_found') {
      throw error;
    }
  });

/**
 * Publishes posts in order. A post has its id before the first attempt, and the
 * server ignores a repeated id, so a retry never publishes a second copy.
 */
export const createPostQueue = async ({
  platform: {sodium, reportError},
  scope,
  storage,
  api,
  relay,
  files,
  postKeys,
  postImages,
  commitChange,
}) => {
  const posts = await openQueuedPostRepository(storage);
  const runSerially = createSerialQueue();
  let failureCount = 0;
  let cancelRetry = null;

  const isQueued = (transaction, id) =>
    posts.get(id, transaction)?.status === 'queued';

  const publishPost = async queuedPost => {
    const {id} = queuedPost;
    await postImages.upload(queuedPost);
    if (posts.get(id).status === 'cancelled') {
      return;
    }
    const serverPost = await api.call(createPost, {
      path: {id},
      body: encodePost(sodium, queuedPost),
    });
    const post = decodePost(sodium, serverPost, queuedPost);
    await storage.transact(async transaction => {
      if (!isQueued(transaction, id)) {
        return;
      }
      if (post.visibility === 'private') {
        await postKeys.share(transaction, {
          ...queuedPost,
          createdAt: post.createdAt,
        });
      }
      postImages.addPublished(transaction, queuedPost);
      await commitChange(transaction, {type: 'added', post});
      posts.remove(transaction, id);
    });
  };

  /** An attempt whose response was lost may have published the post, and a page may have loaded it. */
  const discardPost = async post => {
    await Promise.all(post.images.map(files.remove));
    await deleteServerPost(api, post.id);
    await storage.transact(async transaction => {
      await commitChange(transaction, {type: 'removed', post});
      posts.remove(transaction, post.id);
    });
  };

  const recordFailure = (id, error) => {
    if (!(error instanceof AppError) && !scope.isClosed()) {
      reportError(error);
    }
    return storage.transact(transaction => {
      if (isQueued(transaction, id)) {
        posts.update(transaction, id, {
          status: isTransientError(error) ? 'queued' : 'failed',
          failureReason: error.code ?? 'internal',
        });
      }
    });
  };

  const processQueue = async () => {
    cancelRetry?.();
    for (const {id} of posts.list().filter(({status}) => status !== 'failed')) {
      // Read again, because the user can cancel it while an earlier post uploads.
      const post = posts.get(id);
      try {
        await (post.status === 'queued'
          ? publishPost(post)
          : discardPost(post));
        failureCount = 0;
      } catch (error) {
        await recordFailure(id, error);
        if (isTransientError(error)) {
          cancelRetry = scope.setTimeout(
            flushQueue,
            getBackoffDelay(RETRY_DELAYS_MS, failureCount),
          );
          failureCount += 1;
          return;
        }
      }
    }
  };

  const flushQueue = () => runSerially(() => scope.runTask(processQueue));

  const changeQueue = operation =>
    storage.transact(transaction => {
      transaction.afterCommit(flushQueue);
      return operation(transaction);
    });

  relay.onConnected(flushQueue);

  return {
    posts,
    flush: flushQueue,
    add: post => changeQueue(transaction => posts.put(transaction, post)),
    retry: id =>
      changeQueue(transaction =>
        posts.update(transaction, id, {status: 'queued', failureReason: null}),
      ),
    /** Resolves with null if the post is not in the queue. */
    cancel: id =>
      changeQueue(transaction =>
        posts.update(transaction, id, {status: 'cancelled'}),
      ),
  };
};

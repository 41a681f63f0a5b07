import {listPosts, lookupPosts} from '../../api/generated/sdk.gen';
import {decodePost} from './postEncoding';
import {mergeNewestFirst} from './posts';

/** The server's limit for one lookup. */
const PAGE_LENGTH = 20;
const EMPTY_PAGE = {posts: [], nextCursor: null};

/** Orders newest first. The id breaks ties, so that a cursor is unambiguous. */
const compareKeys = (first, second) =>
  second.createdAt - first.createdAt || (first.id < second.id ? -1 : 1);

/**
 * Returns `fetchPage(filter, cursor)`, which resolves with `{posts, nextCursor}`.
 * A cursor is undefined for the first page, and null after the last.
 */
export const createPageFetcher = ({
  platform: {sodium},
  storage,
  api,
  selfId,
  postKeys,
  postImages,
}) => {
  const fetchListedPage = async (authorId, cursor) => {
    const page = await api.call(listPosts, {query: {authorId, cursor}});
    const ownKeys = authorId === selfId ? await postKeys.list([selfId]) : [];
    return {
      posts: page.posts.map(post =>
        decodePost(
          sodium,
          post,
          ownKeys.find(({id}) => id === post.id),
        ),
      ),
      nextCursor: page.nextCursor ?? null,
    };
  };

  const removeDeletedPosts = keys =>
    storage.transact(async transaction => {
      for (const key of keys) {
        await postKeys.remove(transaction, key);
        postImages.remove(transaction, key);
      }
    });

  const lookUpPrivatePosts = async keys => {
    const serverPosts = await api.call(lookupPosts, {
      body: {ids: keys.map(({id}) => id)},
    });
    const postsById = new Map(serverPosts.map(post => [post.id, post]));
    await removeDeletedPosts(keys.filter(({id}) => !postsById.has(id)));
    return keys
      .filter(({id}) => postsById.has(id))
      .flatMap(key => {
        const post = decodePost(sodium, postsById.get(key.id), key);
        // A contact can neither pass on another's post nor choose a position in the feed.
        const isAuthentic =
          post.visibility === 'private' &&
          post.authorId === key.authorId &&
          post.createdAt === key.createdAt;
        return isAuthentic && post.text !== null ? [post] : [];
      });
  };

  /** The server knows no audience, so the keys on this phone are the index. */
  const fetchPrivatePage = async (authorIds, cursor) => {
    const remainingKeys = (await postKeys.list(authorIds))
      .filter(key => !cursor || compareKeys(cursor, key) < 0)
      .sort(compareKeys);
    if (remainingKeys.length === 0) {
      return EMPTY_PAGE;
    }
    const keys = remainingKeys.slice(0, PAGE_LENGTH);
    const {id, createdAt} = keys.at(-1);
    return {
      posts: await lookUpPrivatePosts(keys),
      nextCursor: remainingKeys.length > PAGE_LENGTH ? {id, createdAt} : null,
    };
  };

  /**
   * Merges a member's public and private posts. The cursor holds the rest of a page
   * of each: the posts that must wait, because the other's next page may be newer.
   */
  const fetchMemberPage = async (
    authorId,
    cursor = [{posts: []}, {posts: []}],
  ) => {
    const pages = await Promise.all(
      [
        next => fetchListedPage(authorId, next),
        next => fetchPrivatePage([authorId], next),
      ].map((fetchNext, index) => {
        const {posts, nextCursor} = cursor[index];
        return posts.length === 0 && nextCursor !== null
          ? fetchNext(nextCursor)
          : cursor[index];
      }),
    );
    const unfinishedPages = pages.filter(page => page.nextCursor !== null);
    const completeSince = Math.max(
      ...unfinishedPages.map(({posts}) => posts.at(-1)?.createdAt ?? Infinity),
    );
    const isReady = post => post.createdAt >= completeSince;
    const remainingPages = pages.map(page => ({
      ...page,
      posts: page.posts.filter(post => !isReady(post)),
    }));
    return {
      posts: mergeNewestFirst(
        pages.flatMap(page => page.posts.filter(isReady)),
      ),
      nextCursor: unfinishedPages.length > 0 ? remainingPages : null,
    };
  };

  return ({visibility, authorId}, cursor) => {
    if (visibility === 'private') {
      return fetchPrivatePage(
        [selfId, ...storage.contacts.listActiveIds()],
        cursor,
      );
    }
    return visibility === 'public' || authorId === selfId
      ? fetchListedPage(authorId, cursor)
      : fetchMemberPage(authorId, cursor);
  };
};

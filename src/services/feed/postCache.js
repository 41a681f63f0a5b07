import {readCachedPosts, writeCachedPosts} from '../../storage/postRepository';
import {applyPostChange, matchesFilter, mergeNewestFirst} from './posts';

const MAX_POSTS_PER_FILTER = 100;

/** The latest posts of both tabs and of the user's profile, in the encrypted store. */
export const createPostCache = ({storage, selfId}) => {
  const cachedFilters = [
    {visibility: 'private'},
    {visibility: 'public'},
    {authorId: selfId},
  ];
  let changeCount = 0;

  const isCached = ({visibility, authorId}) =>
    Boolean(visibility) || authorId === selfId;

  const writePosts = (transaction, filter, posts) =>
    writeCachedPosts(transaction, filter, posts.slice(0, MAX_POSTS_PER_FILTER));

  return {
    /** Another member's posts are those that the two tabs hold. */
    list: filter =>
      storage.transact(async transaction => {
        if (isCached(filter)) {
          return readCachedPosts(transaction, filter);
        }
        return mergeNewestFirst([
          ...(await readCachedPosts(transaction, {visibility: 'private'})),
          ...(await readCachedPosts(transaction, {visibility: 'public'})),
        ]).filter(post => matchesFilter(post, filter));
      }),

    getChangeCount: () => changeCount,

    /**
     * A first page replaces the list, which drops deleted posts. A page that was
     * requested before the latest change is not saved, because it could undo that change.
     */
    savePage: (filter, posts, {isFirstPage, changeCountAtRequest}) =>
      storage.transact(async transaction => {
        if (isCached(filter) && changeCountAtRequest === changeCount) {
          const earlierPosts = isFirstPage
            ? []
            : await readCachedPosts(transaction, filter);
          writePosts(
            transaction,
            filter,
            mergeNewestFirst([...earlierPosts, ...posts]),
          );
        }
      }),

    applyChange: async (transaction, change) => {
      changeCount += 1;
      for (const filter of cachedFilters) {
        const cachedPosts = await readCachedPosts(transaction, filter);
        const [posts] = applyPostChange([cachedPosts], filter, change);
        writePosts(transaction, filter, posts);
      }
    },
  };
};

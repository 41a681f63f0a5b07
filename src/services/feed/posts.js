// Rules for posts, shared by the service and the screens.
import {z} from 'zod';

import {MAX_POST_IMAGES, MAX_POST_LENGTH} from '../../limits';
import {isActiveContact} from '../../storage/contactRepository';
import {createTextSchema} from '../../text/schemas';

/**
 * @typedef {object} Post
 * @property {string} id
 * @property {string} authorId
 * @property {string} authorName
 * @property {'private'|'public'} visibility
 * @property {?string} text Null for the user's own private post whose key is not on this phone.
 * @property {object[]} images Each has a `blobId`. A private post's are FilePointers.
 * @property {number} createdAt
 * @property {Object<string, number>} reactionCounts By emoji.
 * @property {?string} ownReaction
 * @property {'queued'|'failed'|'cancelled'} [status] Absent once published.
 * @property {?string} [failureReason] The error code of the last attempt to publish.
 *
 * @typedef {{visibility: 'private'|'public'} | {authorId: string}} PostFilter
 *
 * @typedef {{type: 'added'|'updated'|'removed', post: Post}} PostChange
 */

export const MAX_POST_IMAGE_BYTES = 8 * 1024 * 1024;
/** At this size even a PNG that does not compress is within MAX_POST_IMAGE_BYTES. */
export const POST_IMAGE_OPTIONS = {maxSide: 1440};

const NUL_OR_LONE_SURROGATE = /[\0\p{Cs}]/gu;

export const draftSchema = z
  .object({
    visibility: z.enum(['private', 'public']),
    text: z
      .string()
      .transform(text => text.replace(NUL_OR_LONE_SURROGATE, '').trim())
      .pipe(createTextSchema(MAX_POST_LENGTH)),
    images: z.array(z.object({path: z.string()})).max(MAX_POST_IMAGES),
  })
  .refine(({text, images}) => text !== '' || images.length > 0);

export const matchesFilter = (post, filter) =>
  post.visibility === filter.visibility || post.authorId === filter.authorId;

/** `author` is the author's contact record, if this phone has one. */
export const isPostVisible = (post, author, selfId) =>
  post.authorId === selfId ||
  (post.visibility === 'public' ? !author?.blocked : isActiveContact(author));

/** Keeps the last of the items that share an id, and orders them newest first. */
export const mergeNewestFirst = items =>
  [...new Map(items.map(item => [item.id, item])).values()].sort(
    (first, second) => second.createdAt - first.createdAt,
  );

/** Returns `post` with the user's reaction replaced by `emoji`, or removed for null. */
export const applyReaction = (post, emoji) => {
  const counts = {...post.reactionCounts};
  if (post.ownReaction) {
    counts[post.ownReaction] -= 1;
  }
  if (emoji) {
    counts[emoji] = (counts[emoji] || 0) + 1;
  }
  return {
    ...post,
    ownReaction: emoji,
    reactionCounts: Object.fromEntries(
      Object.entries(counts).filter(([, count]) => count > 0),
    ),
  };
};

/** Returns the `pages` (arrays of posts) of `filter` after a PostChange. */
export const applyPostChange = (pages, filter, {type, post}) =>
  pages.map((posts, pageIndex) => {
    if (type === 'updated') {
      return posts.map(other => (other.id === post.id ? post : other));
    }
    const others = posts.filter(other => other.id !== post.id);
    return type === 'added' && pageIndex === 0 && matchesFilter(post, filter)
      ? mergeNewestFirst([post, ...others])
      : others;
  });

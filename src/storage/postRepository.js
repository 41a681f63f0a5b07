// None of these records is resident, so the feed adds nothing to startup.

/**
 * @typedef {object} PostKey
 * @property {string} id The private post's id.
 * @property {string} authorId
 * @property {string} key
 * @property {number} createdAt By the server's clock.
 */

const getKeysName = authorId => `postKeys/${authorId}`;
const getAudienceName = postId => `postAudience/${postId}`;
const getCacheName = ({visibility, authorId}) =>
  `postCache/${visibility ?? authorId}`;

/** @returns {Promise<PostKey[]>} */
export const readPostKeys = async (transaction, authorIds) =>
  (await transaction.getMany(authorIds.map(getKeysName))).flatMap(
    keys => keys ?? [],
  );

export const writePostKeys = (transaction, authorId, keys) =>
  transaction.set(getKeysName(authorId), keys.length > 0 ? keys : null);

/** Resolves with the recipient ids of each of the user's own private posts. */
export const readAudiences = (transaction, postIds) =>
  transaction.getMany(postIds.map(getAudienceName));

export const writeAudience = (transaction, postId, recipientIds) =>
  transaction.set(getAudienceName(postId), recipientIds);

export const readCachedPosts = async (transaction, filter) =>
  (await transaction.get(getCacheName(filter))) ?? [];

export const writeCachedPosts = (transaction, filter, posts) =>
  transaction.set(getCacheName(filter), posts);

import {readFile} from 'node:fs/promises';

import {publishSamplePost} from '../../dev/media/posts';
import {waitForEmptyOutboxes} from './phones';

export const PRIVATE = {visibility: 'private'};
export const PUBLIC = {visibility: 'public'};

/** Resolves once the author's contacts have the key of a private post. */
export const deliverPost = async (author, draft) => {
  const post = await publishSamplePost(author.services, draft);
  await waitForEmptyOutboxes(author);
  return post;
};

/** Resolves with the posts of every page. */
export const loadPosts = async (phone, filter, cursor) => {
  const {posts, nextCursor} = await phone.services.feed.loadPage(
    filter,
    cursor,
  );
  return nextCursor
    ? [...posts, ...(await loadPosts(phone, filter, nextCursor))]
    : posts;
};

export const loadTexts = async (phone, filter) =>
  (await loadPosts(phone, filter)).map(({text}) => text);

export const readFirstImage = async (phone, post) =>
  readFile(
    new URL(await phone.services.feed.loadImageUri(post, post.images[0]))
      .pathname,
  );

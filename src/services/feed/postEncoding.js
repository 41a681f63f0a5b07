// Converts between a Post and its form on the server.
import moment from 'moment';
import {z} from 'zod';

import {createPostCipher} from '../../crypto/postCipher';
import {MAX_POST_IMAGES, MAX_POST_LENGTH} from '../../limits';
import {emojiSchema} from '../../text/emoji';
import {parseJson} from '../../text/json';
import {createTextSchema, displayNameSchema} from '../../text/schemas';
import {filePointerSchema} from '../files/fileService';
import {MAX_POST_IMAGE_BYTES} from './posts';

const privateContentSchema = z.object({
  text: createTextSchema(MAX_POST_LENGTH),
  images: z
    .array(
      filePointerSchema.refine(
        ({sizeBytes}) => sizeBytes <= MAX_POST_IMAGE_BYTES,
      ),
    )
    .max(MAX_POST_IMAGES),
});

/** Returns the request body for a queued post. */
export const encodePost = (sodium, post) => {
  const imageIds = post.images.map(({blobId}) => blobId);
  if (post.visibility === 'public') {
    return {text: post.text, imageIds};
  }
  const content = JSON.stringify(privateContentSchema.parse(post));
  return {
    ciphertext: createPostCipher(sodium, post).encryptText('content', content),
    imageIds,
  };
};

/** Drops each reaction whose `decodeReaction(content)` is not one emoji. */
const decodeMetadata = (serverPost, decodeReaction) => {
  const decodeEmoji = content =>
    emojiSchema.safeParse(content && decodeReaction(content)).data ?? null;
  const reactionCounts = {};
  for (const [content, count] of Object.entries(serverPost.reactionCounts)) {
    const emoji = decodeEmoji(content);
    if (emoji) {
      reactionCounts[emoji] = (reactionCounts[emoji] ?? 0) + count;
    }
  }
  return {
    id: serverPost.id,
    authorId: serverPost.authorId,
    authorName: displayNameSchema.safeParse(serverPost.authorName).data ?? '',
    visibility: typeof serverPost.text === 'string' ? 'public' : 'private',
    createdAt: moment(serverPost.createdAt).valueOf(),
    reactionCounts,
    ownReaction: decodeEmoji(serverPost.ownReaction),
  };
};

/** Returns a Post. A private one has null `text` unless `postKey` decrypts it. */
export const decodePost = (sodium, serverPost, postKey) => {
  const {text, ciphertext, imageIds} = serverPost;
  if (typeof text === 'string') {
    return {
      ...decodeMetadata(serverPost, emoji => emoji),
      text,
      images: imageIds.map(blobId => ({blobId})),
    };
  }
  const cipher = postKey && createPostCipher(sodium, postKey);
  return {
    ...decodeMetadata(serverPost, content =>
      cipher?.decryptText('reaction', content),
    ),
    text: null,
    images: [],
    ...parseJson(
      cipher?.decryptText('content', ciphertext),
      privateContentSchema,
    ),
  };
};

import {z} from 'zod';

import {splitIntoBatches} from '../../arrays';
import {createEmitter} from '../../async/emitter';
import {isActiveContact} from '../../storage/contactRepository';
import {
  readAudiences,
  readPostKeys,
  writeAudience,
  writePostKeys,
} from '../../storage/postRepository';
import {mergeNewestFirst} from './posts';

const POST_KEYS_TYPE = 'postKeys';
const MAX_KEYS_PER_PAYLOAD = 500;
/** Bounds what one peer can make this phone store. The oldest keys are dropped. */
const MAX_KEYS_PER_PEER = 2000;
const BASE64_OF_32_BYTES = /^[A-Za-z\d+/]{42}[AEIMQUYcgkosw048]=$/;

const postKeysSchema = z.object({
  keys: z
    .array(
      z.object({
        id: z.uuid(),
        key: z.string().regex(BASE64_OF_32_BYTES),
        createdAt: z.int().nonnegative(),
      }),
    )
    .max(MAX_KEYS_PER_PAYLOAD),
});

/** Stores the keys of private posts, and sends the user's own to each post's audience. */
export const createPostKeys = ({
  storage,
  selfId,
  payloadTypes,
  outbox,
  profile,
}) => {
  const received = createEmitter();

  const sendKeys = (transaction, keys, recipientIds) => {
    for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_PAYLOAD)) {
      outbox.enqueue(transaction, {
        type: POST_KEYS_TYPE,
        body: postKeysSchema.parse({keys: batch}),
        recipientIds,
        // A forged link must not obtain the keys that were meant for a contact.
        requiresConfirmedPin: true,
      });
    }
  };

  payloadTypes.register({
    type: POST_KEYS_TYPE,
    schema: postKeysSchema,
    handle: async (transaction, {sender, body}) => {
      const keys = mergeNewestFirst([
        ...body.keys.map(key => ({...key, authorId: sender.id})),
        ...(await readPostKeys(transaction, [sender.id])),
      ]);
      writePostKeys(transaction, sender.id, keys.slice(0, MAX_KEYS_PER_PEER));
      transaction.afterCommit(received.emit);
    },
  });

  // Also runs after a contact's key change, when their store may be empty.
  profile.onContactRequestSent(async (transaction, contactId) => {
    const keys = await readPostKeys(transaction, [selfId]);
    const audiences = await readAudiences(
      transaction,
      keys.map(({id}) => id),
    );
    const sharedKeys = keys.filter((key, index) =>
      audiences[index].includes(contactId),
    );
    sendKeys(transaction, sharedKeys, [contactId]);
  });

  return {
    onReceived: received.subscribe,

    list: authorIds =>
      storage.transact(transaction => readPostKeys(transaction, authorIds)),

    /** Stores the key of a published post, and sends it to those of `recipientIds` who are still contacts. */
    share: async (transaction, {id, key, createdAt, recipientIds}) => {
      const postKey = {id, authorId: selfId, key, createdAt};
      const audience = recipientIds.filter(contactId =>
        isActiveContact(storage.contacts.get(contactId, transaction)),
      );
      const earlierKeys = await readPostKeys(transaction, [selfId]);
      writePostKeys(transaction, selfId, [postKey, ...earlierKeys]);
      writeAudience(transaction, id, audience);
      sendKeys(transaction, [postKey], audience);
    },

    remove: async (transaction, {id, authorId}) => {
      const keys = await readPostKeys(transaction, [authorId]);
      writePostKeys(
        transaction,
        authorId,
        keys.filter(key => key.id !== id),
      );
      if (authorId === selfId) {
        writeAudience(transaction, id, null);
      }
    },
  };
};

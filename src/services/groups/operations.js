import {z} from 'zod';

import {ignoreCryptoError} from '../../crypto/CryptoError';
import {encodeUtf8} from '../../crypto/encoding';
import {assertSignature, deriveBytes, signParts} from '../../crypto/primitives';
import {MAX_GROUP_MEMBERS, MAX_GROUP_NAME_LENGTH} from '../../limits';
import {createNameSchema} from '../../text/schemas';

/**
 * @typedef {object} Operation One signed change of a group's roster.
 * @property {string} authorId
 * @property {string[]} parents Hashes of the newest operations that the author knew.
 * @property {{type: string}} change
 * @property {string} signature
 */

const SIGNATURE_LABEL = 'group-signature';

export const MAX_PARENT_COUNT = MAX_GROUP_MEMBERS;

export const groupNameSchema = createNameSchema(MAX_GROUP_NAME_LENGTH);
export const groupIdSchema = z.string().regex(/^group-[0-9a-f]{56}$/);
export const hashesSchema = z
  .array(z.string().regex(/^[0-9a-f]{64}$/))
  .max(MAX_PARENT_COUNT);

// Lowercase only, so that one identity cannot be listed under two spellings.
const identityIdSchema = z.uuid().lowercase();
const memberIdsSchema = z.array(identityIdSchema).max(MAX_GROUP_MEMBERS - 1);

const changeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('create'),
    nonce: z.uuid(),
    title: groupNameSchema,
    memberIds: memberIdsSchema,
  }),
  z.object({type: z.literal('rename'), title: groupNameSchema}),
  z.object({type: z.literal('add'), memberIds: memberIdsSchema}),
  z.object({type: z.literal('remove'), memberId: identityIdSchema}),
  z.object({type: z.literal('promote'), memberId: identityIdSchema}),
  z.object({type: z.literal('leave')}),
]);

export const operationSchema = z
  .object({
    authorId: identityIdSchema,
    parents: hashesSchema,
    change: changeSchema,
    signature: z.base64().length(88),
  })
  .refine(
    ({parents, change}) =>
      (change.type === 'create') === (parents.length === 0),
    'parents must be empty for a create operation, and only for it',
  );

export const hashOperation = (sodium, {authorId, parents, change}) => {
  const {type, nonce, title, memberIds, memberId} = change;
  const fields = [authorId, parents, type, nonce, title, memberIds, memberId];
  return sodium.to_hex(
    deriveBytes(sodium, {
      label: 'group-operation',
      parts: [encodeUtf8(JSON.stringify(fields))],
    }),
  );
};

/** The prefix keeps it apart from identity ids, which name direct chats. */
export const deriveGroupId = createHash => `group-${createHash.slice(0, 56)}`;

/** A single head is its own roster hash, so a recipient can determine what a sender lacks. */
export const deriveRosterHash = (sodium, heads) =>
  heads.length === 1
    ? heads[0]
    : sodium.to_hex(
        deriveBytes(sodium, {
          label: 'group-roster',
          parts: heads.map(encodeUtf8),
        }),
      );

const getSignedParts = (sodium, operation) => [
  encodeUtf8(hashOperation(sodium, operation)),
];

/** @returns {Operation} */
export const signOperation = (sodium, localDevice, {parents, change}) => {
  const fields = {
    authorId: localDevice.certificate.identityId,
    parents,
    change,
  };
  const signature = signParts(sodium, {
    label: SIGNATURE_LABEL,
    parts: getSignedParts(sodium, fields),
    privateKey: localDevice.identityPrivateKey,
  });
  return {...fields, signature};
};

export const isSignedBy = (sodium, operation, certificate) => {
  try {
    assertSignature(sodium, {
      label: SIGNATURE_LABEL,
      parts: getSignedParts(sodium, operation),
      publicKey: certificate.identityPublicKey,
      signature: operation.signature,
    });
    return true;
  } catch (error) {
    ignoreCryptoError(error);
    return false;
  }
};

/** Returns the id of the member that a remove or leave operation takes out. */
export const getRemovedId = ({authorId, change}) =>
  ({remove: change.memberId, leave: authorId})[change.type];

export const countJsonBytes = value => encodeUtf8(JSON.stringify(value)).length;

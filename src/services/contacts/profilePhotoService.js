import {z} from 'zod';

import {AppError} from '../../AppError';
import {createEmitter} from '../../async/emitter';
import {toBase64} from '../../crypto/encoding';
import {
  readProfilePhoto,
  writeProfilePhoto,
} from '../../storage/profilePhotoRepository';

const PROFILE_PHOTO_TYPE = 'profilePhoto';
/** Its base64 fits in one envelope, so a photo needs no blob and travels on any route. */
const MAX_PHOTO_BYTES = 90 * 1024;
const JPEG_BASE64_PREFIX = '/9j/';

export const PROFILE_PHOTO_OPTIONS = {
  maxSide: 384,
  quality: 70,
  format: 'jpeg',
};

const photoSchema = z.object({
  jpeg: z
    .base64()
    .startsWith(JPEG_BASE64_PREFIX)
    .max((MAX_PHOTO_BYTES / 3) * 4)
    .nullable(),
});

/** The user's photo and their contacts' photos. Each is read from the store when first shown. */
export const createProfilePhotoService = ({
  platform: {fileSystem, sodium},
  storage,
  selfId,
  payloadTypes,
  outbox,
  pins,
  media,
  profile,
}) => {
  const changed = createEmitter();
  let uris = {};

  const setUri = (identityId, record) => {
    const uri = record?.jpeg ? `data:image/jpeg;base64,${record.jpeg}` : null;
    const hasChanged = uri !== (uris[identityId] ?? null);
    uris = {...uris, [identityId]: uri};
    if (hasChanged) {
      changed.emit();
    }
  };

  const writeRecord = (transaction, identityId, record) => {
    writeProfilePhoto(transaction, identityId, record);
    transaction.afterCommit(() => setUri(identityId, record));
  };

  const sendPhoto = (transaction, jpeg, recipientIds) =>
    outbox.enqueue(transaction, {
      type: PROFILE_PHOTO_TYPE,
      body: {jpeg},
      recipientIds,
    });

  const saveOwnPhoto = jpeg =>
    storage.transact(transaction => {
      writeRecord(transaction, selfId, {jpeg});
      sendPhoto(transaction, jpeg, storage.contacts.listActiveIds());
    });

  payloadTypes.register({
    type: PROFILE_PHOTO_TYPE,
    schema: photoSchema,
    // Stored for a later unblock. Screens show only active contacts' photos.
    acceptsBlockedSender: true,
    handle: async (transaction, {sender, order, body}) => {
      const record = await readProfilePhoto(transaction, sender.id);
      if (order > (record?.order ?? 0)) {
        writeRecord(transaction, sender.id, {jpeg: body.jpeg, order});
      }
    },
  });

  profile.onProfileSent(async (transaction, contactId) => {
    const record = await readProfilePhoto(transaction, selfId);
    // A null `jpeg` is sent too, because a former contact may hold a removed photo.
    if (record) {
      sendPhoto(transaction, record.jpeg, [contactId]);
    }
  });

  // A new device's payload order is independent of the old one's.
  pins.onChanged(async (transaction, {id}) => {
    const record = await readProfilePhoto(transaction, id);
    if (record) {
      writeRecord(transaction, id, {...record, order: 0});
    }
  });

  return {
    /** Returns the data URIs that `load` has read, by identityId. Null means no photo. */
    getUris: () => uris,
    subscribe: changed.subscribe,

    load: async identityId => {
      if (!(identityId in uris)) {
        await storage.transact(async transaction =>
          setUri(identityId, await readProfilePhoto(transaction, identityId)),
        );
      }
    },

    /** Consumes PreparedMedia made with PROFILE_PHOTO_OPTIONS. Works offline. */
    set: async image => {
      const bytes = await fileSystem.read(image.path, 0, image.sizeBytes);
      await media.discard(image);
      if (bytes.length > MAX_PHOTO_BYTES) {
        throw new AppError(
          'too_large',
          `photo has ${bytes.length} bytes; the limit is ${MAX_PHOTO_BYTES}`,
        );
      }
      await saveOwnPhoto(toBase64(sodium, bytes));
    },

    remove: () => saveOwnPhoto(null),
  };
};

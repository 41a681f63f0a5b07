// A peer link frame: version | header length (u32) | JSON header | binary body
import {z} from 'zod';

import {zPrekeyBundle} from '../../api/generated/zod.gen';
import {createByteReader} from '../../crypto/byteReader';
import {CryptoError} from '../../crypto/CryptoError';
import {
  concatBytes,
  decodeUtf8,
  encodeUint32,
  encodeUtf8,
} from '../../crypto/encoding';
import {parseJson} from '../../text/json';

const VERSION = 1;
export const MAX_FRAME_BYTES = 512 * 1024;
export const MAX_ENVELOPES_PER_FRAME = 32;

const createHeaderSchema = (type, fields) =>
  z.object({type: z.literal(type), ...fields});
const requestId = z.int();

export const headerSchema = z.discriminatedUnion('type', [
  createHeaderSchema('heartbeat', {isReplyRequested: z.boolean().optional()}),
  createHeaderSchema('signal', {requestId, ciphertext: z.string()}),
  createHeaderSchema('envelope', {
    requestId,
    envelopes: z
      .array(z.object({id: z.uuid(), ciphertext: z.string()}))
      .max(MAX_ENVELOPES_PER_FRAME),
  }),
  createHeaderSchema('ack', {requestId}),
  createHeaderSchema('prekeyRequest', {requestId}),
  createHeaderSchema('prekeyBundle', {requestId, bundle: zPrekeyBundle}),
  createHeaderSchema('chunkRequest', {
    requestId,
    blobId: z.uuid(),
    index: z.int().nonnegative(),
  }),
  // An empty body means that the peer does not offer the chunk.
  createHeaderSchema('chunk', {requestId}),
]);

export const RESPONSE_TYPES = {
  envelope: 'ack',
  signal: 'ack',
  prekeyRequest: 'prekeyBundle',
  chunkRequest: 'chunk',
};

export const encodeFrame = ({body = [], ...header}) => {
  const headerBytes = encodeUtf8(JSON.stringify(header));
  return concatBytes(
    [VERSION],
    encodeUint32(headerBytes.length),
    headerBytes,
    body,
  );
};

export const decodeFrame = (sodium, bytes) => {
  const reader = createByteReader(bytes);
  const version = reader.readUint8();
  if (version !== VERSION) {
    throw new CryptoError(
      'unsupported_version',
      `frame has version ${version}; expected ${VERSION}`,
    );
  }
  const header = parseJson(
    decodeUtf8(sodium, reader.readBytes(reader.readUint32())),
    headerSchema,
  );
  if (!header) {
    throw new CryptoError('malformed', 'frame header matches no frame type');
  }
  return {...header, body: reader.readRemainder()};
};

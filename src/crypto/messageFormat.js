// version | hasHandshake | [handshake] | ratchetKey | previousCount | index | body
import {createByteReader} from './byteReader';
import {encodeCertificate, readCertificate} from './certificate';
import {CryptoError} from './CryptoError';
import {concatBytes, encodeUint32, fromBase64, toBase64} from './encoding';
import {KEY_BYTES} from './primitives';

const VERSION = 1;
const KEM_CIPHERTEXT_BYTES = 1088;
const NO_ONE_TIME_PREKEY = 0;

/** Returns the base64 block that precedes each message until the peer replies. */
export const encodeHandshake = (sodium, handshake) =>
  toBase64(
    sodium,
    concatBytes(
      encodeCertificate(sodium, handshake.certificate),
      fromBase64(sodium, handshake.baseKey),
      encodeUint32(handshake.signedPrekeyId),
      encodeUint32(handshake.kemPrekeyId),
      encodeUint32(handshake.oneTimePrekeyId ?? NO_ONE_TIME_PREKEY),
      handshake.kemCiphertext,
    ),
  );

const readHandshake = (sodium, reader) => ({
  certificate: readCertificate(sodium, reader),
  baseKey: toBase64(sodium, reader.readBytes(KEY_BYTES)),
  signedPrekeyId: reader.readUint32(),
  kemPrekeyId: reader.readUint32(),
  oneTimePrekeyId: reader.readUint32() || null,
  kemCiphertext: reader.readBytes(KEM_CIPHERTEXT_BYTES),
});

export const encodeHeader = (
  sodium,
  {encodedHandshake, ratchetKey, previousCount, index},
) =>
  concatBytes(
    [VERSION, encodedHandshake ? 1 : 0],
    encodedHandshake ? fromBase64(sodium, encodedHandshake) : [],
    fromBase64(sodium, ratchetKey),
    encodeUint32(previousCount),
    encodeUint32(index),
  );

/** Splits a base64 ciphertext into its fields. Nothing is authenticated yet. */
export const parseMessage = (sodium, ciphertext) => {
  const bytes = fromBase64(sodium, ciphertext);
  const reader = createByteReader(bytes);
  const version = reader.readUint8();
  if (version !== VERSION) {
    throw new CryptoError(
      'unsupported_version',
      `message has version ${version}; expected ${VERSION}`,
    );
  }
  return {
    handshake: reader.readUint8() ? readHandshake(sodium, reader) : null,
    ratchetKey: toBase64(sodium, reader.readBytes(KEY_BYTES)),
    previousCount: reader.readUint32(),
    index: reader.readUint32(),
    header: bytes.subarray(0, reader.getOffset()),
    body: reader.readRemainder(),
  };
};

// The LAN link handshake, in the shape of Noise IK.
//   initiation: version | ephemeral key | encrypted device key | encrypted (timestamp | port)
//   response:   ephemeral key | encrypted version
import {createByteReader} from './byteReader';
import {CryptoError} from './CryptoError';
import {concatBytes, toBase64} from './encoding';
import {
  KEY_BYTES,
  NONCE_BYTES,
  TAG_BYTES,
  decodeKey,
  decryptBytes,
  deriveBytes,
  deriveSharedKey,
  encryptBytes,
  generateAgreementKeys,
} from './primitives';

const VERSION = 1;
const ADDITIONAL_DATA = 'lanyard/v1/lan-handshake';
const ENCRYPTED_KEY_BYTES = NONCE_BYTES + KEY_BYTES + TAG_BYTES;
const PAYLOAD_BYTES = 10;
const ENCRYPTED_PAYLOAD_BYTES = NONCE_BYTES + PAYLOAD_BYTES + TAG_BYTES;

/** A chaining key that absorbs every public key, ciphertext and key agreement in order. */
const createTranscript = (sodium, listenerPublicKey) => {
  let chainingKey = deriveBytes(sodium, {
    label: 'lan-prologue',
    parts: [[VERSION], decodeKey(sodium, listenerPublicKey)],
  });
  const deriveKey = (label, ...parts) =>
    deriveBytes(sodium, {label, parts, key: chainingKey});
  const mixBytes = bytes => {
    chainingKey = deriveKey('lan-chain', bytes);
    return bytes;
  };
  const getCipherOptions = () => ({
    key: deriveKey('lan-handshake-key'),
    additionalData: ADDITIONAL_DATA,
  });
  return {
    mixBytes,
    mixAgreement: (privateKey, publicKey) => {
      mixBytes(deriveSharedKey(sodium, privateKey, publicKey));
    },
    encrypt: plaintext =>
      mixBytes(encryptBytes(sodium, {...getCipherOptions(), plaintext})),
    decrypt: ciphertext => {
      const options = {...getCipherOptions(), ciphertext};
      mixBytes(ciphertext);
      return decryptBytes(sodium, options);
    },
    deriveDialerKey: () => deriveKey('lan-dialer-key'),
    deriveListenerKey: () => deriveKey('lan-listener-key'),
  };
};

const encodePayload = ({timestamp, port}) => {
  const view = new DataView(new ArrayBuffer(PAYLOAD_BYTES));
  view.setBigUint64(0, BigInt(timestamp));
  view.setUint16(8, port);
  return new Uint8Array(view.buffer);
};

const decodePayload = bytes => {
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  return {timestamp: Number(view.getBigUint64(0)), port: view.getUint16(8)};
};

/**
 * The dialer's side. `port` is where the dialer itself listens. `readResponse`
 * returns the link keys, or throws a CryptoError.
 */
export const createInitiation = (
  sodium,
  {localDevice, peerCertificate, timestamp, port},
) => {
  const listenerKey = peerCertificate.devicePublicKey;
  const ephemeral = generateAgreementKeys(sodium);
  const transcript = createTranscript(sodium, listenerKey);

  const ephemeralBytes = decodeKey(sodium, ephemeral.publicKey);
  transcript.mixBytes(ephemeralBytes);
  transcript.mixAgreement(ephemeral.privateKey, listenerKey);
  const encryptedKey = transcript.encrypt(
    decodeKey(sodium, localDevice.certificate.devicePublicKey),
  );
  transcript.mixAgreement(localDevice.devicePrivateKey, listenerKey);
  const encryptedPayload = transcript.encrypt(encodePayload({timestamp, port}));

  const readResponse = response => {
    const reader = createByteReader(response);
    const peerEphemeralKey = toBase64(
      sodium,
      transcript.mixBytes(reader.readBytes(KEY_BYTES)),
    );
    transcript.mixAgreement(ephemeral.privateKey, peerEphemeralKey);
    transcript.mixAgreement(localDevice.devicePrivateKey, peerEphemeralKey);
    transcript.decrypt(reader.readRemainder());
    return {
      sendKey: transcript.deriveDialerKey(),
      receiveKey: transcript.deriveListenerKey(),
    };
  };

  return {
    initiation: concatBytes(
      [VERSION],
      ephemeralBytes,
      encryptedKey,
      encryptedPayload,
    ),
    readResponse,
  };
};

/**
 * The listener's side; throws a CryptoError. The caller checks `devicePublicKey`
 * and `timestamp` before it calls `createResponse`.
 */
export const readInitiation = (sodium, {localDevice, initiation}) => {
  const {certificate, devicePrivateKey} = localDevice;
  const reader = createByteReader(initiation);
  const version = reader.readUint8();
  if (version !== VERSION) {
    throw new CryptoError(
      'unsupported_version',
      `initiation has version ${version}; expected ${VERSION}`,
    );
  }
  const transcript = createTranscript(sodium, certificate.devicePublicKey);

  const peerEphemeralKey = toBase64(
    sodium,
    transcript.mixBytes(reader.readBytes(KEY_BYTES)),
  );
  transcript.mixAgreement(devicePrivateKey, peerEphemeralKey);
  const devicePublicKey = toBase64(
    sodium,
    transcript.decrypt(reader.readBytes(ENCRYPTED_KEY_BYTES)),
  );
  transcript.mixAgreement(devicePrivateKey, devicePublicKey);
  const payload = transcript.decrypt(reader.readBytes(ENCRYPTED_PAYLOAD_BYTES));

  const createResponse = () => {
    const ephemeral = generateAgreementKeys(sodium);
    const ephemeralBytes = decodeKey(sodium, ephemeral.publicKey);
    transcript.mixBytes(ephemeralBytes);
    transcript.mixAgreement(ephemeral.privateKey, peerEphemeralKey);
    transcript.mixAgreement(ephemeral.privateKey, devicePublicKey);
    const confirmation = transcript.encrypt(Uint8Array.of(VERSION));
    return {
      response: concatBytes(ephemeralBytes, confirmation),
      keys: {
        sendKey: transcript.deriveListenerKey(),
        receiveKey: transcript.deriveDialerKey(),
      },
    };
  };

  return {devicePublicKey, ...decodePayload(payload), createResponse};
};

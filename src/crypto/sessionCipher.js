// Encrypts and decrypts text within one session.
import {concatBytes, decodeUtf8, encodeUtf8, toBase64} from './encoding';
import {encodeHeader} from './messageFormat';
import {addPadding, removePadding} from './padding';
import {decryptBytes, encryptBytes} from './primitives';
import {takeReceivingKey, takeSendingKey} from './ratchet';

const getAdditionalData = (sodium, session, header) =>
  session.certificatesHash + toBase64(sodium, header);

export const encryptWithSession = (sodium, session, plaintext) => {
  const {ratchet, messageKey, position} = takeSendingKey(
    sodium,
    session.ratchet,
  );
  const header = encodeHeader(sodium, {
    ...position,
    encodedHandshake: session.encodedHandshake,
  });
  const body = encryptBytes(sodium, {
    key: messageKey,
    plaintext: addPadding(encodeUtf8(plaintext)),
    additionalData: getAdditionalData(sodium, session, header),
  });
  return {
    session: {...session, ratchet},
    ciphertext: toBase64(sodium, concatBytes(header, body)),
  };
};

/** `message` is a result of `parseMessage`. */
export const decryptWithSession = (sodium, session, {message, onSkip}) => {
  const {ratchet, messageKey} = takeReceivingKey(
    sodium,
    session.ratchet,
    message,
    onSkip,
  );
  const padded = decryptBytes(sodium, {
    key: messageKey,
    ciphertext: message.body,
    additionalData: getAdditionalData(sodium, session, message.header),
  });
  return {
    session: {...session, ratchet, encodedHandshake: null},
    plaintext: decodeUtf8(sodium, removePadding(padded)),
  };
};

// Devices for the pure session functions, with their state in memory.
import {generateLocalDevice} from '../../src/crypto/certificate';
import {generateId} from '../../src/crypto/encoding';
import {parseMessage} from '../../src/crypto/messageFormat';
import {
  generateOneTimePrekey,
  generateSignedPrekeys,
  toPublicPrekey,
} from '../../src/crypto/prekeys';
import {
  EMPTY_SESSION_RECORD,
  decryptMessage,
  encryptMessage,
  startSession,
} from '../../src/crypto/sessionRecord';

export const createDevice = (sodium, identityId = generateId(sodium)) => {
  const localDevice = generateLocalDevice(sodium, identityId);
  const prekeys = {
    ...generateSignedPrekeys(sodium, localDevice, 1),
    oneTimePrekey: generateOneTimePrekey(sodium, 2),
  };
  const bundle = Object.fromEntries(
    Object.entries(prekeys).map(([name, prekey]) => [
      name,
      toPublicPrekey(prekey),
    ]),
  );
  return {localDevice, certificate: localDevice.certificate, prekeys, bundle};
};

/** The sessions of the device `local` with the device `remote`. */
export const createEndpoint = (
  sodium,
  local,
  remote,
  record = EMPTY_SESSION_RECORD,
) => {
  const {localDevice, prekeys} = local;
  const remoteCertificate = remote.certificate;
  const endpoint = {
    device: local,
    record,
    startSession: (bundle = remote.bundle) => {
      endpoint.record = startSession(sodium, endpoint.record, {
        localDevice,
        remoteCertificate,
        bundle,
      });
    },
    encryptText: plaintext => {
      const result = encryptMessage(sodium, endpoint.record, plaintext);
      endpoint.record = result.record;
      return result.ciphertext;
    },
    decryptText: ciphertext => {
      const result = decryptMessage(sodium, endpoint.record, {
        message: parseMessage(sodium, ciphertext),
        localDevice,
        remoteCertificate,
        prekeys,
      });
      endpoint.record = result.record;
      return result.plaintext;
    },
    /** Returns an independent endpoint with this one's stored state and keys. */
    copyState: () =>
      createEndpoint(
        sodium,
        local,
        remote,
        JSON.parse(JSON.stringify(endpoint.record)),
      ),
  };
  return endpoint;
};

export const transferText = (sender, recipient, text = 'text') =>
  recipient.decryptText(sender.encryptText(text));

/** Returns two endpoints without a session. */
export const createEndpoints = (
  sodium,
  first = createDevice(sodium),
  second = createDevice(sodium),
) => ({
  alice: createEndpoint(sodium, first, second),
  bob: createEndpoint(sodium, second, first),
});

/** Returns two endpoints that have exchanged one message in each direction. */
export const createConnectedEndpoints = (sodium, ...devices) => {
  const {alice, bob} = createEndpoints(sodium, ...devices);
  alice.startSession();
  transferText(alice, bob);
  transferText(bob, alice);
  return {alice, bob};
};

/** Returns `count` ciphertexts. Each plaintext is its index. */
export const encryptTexts = (sender, count) =>
  Array.from({length: count}, (_, index) => sender.encryptText(String(index)));

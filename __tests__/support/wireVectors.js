import {signRegistration} from '../../src/crypto/certificate';
import {encodeContactLink} from '../../src/crypto/contactLink';
import {computeSafetyNumber} from '../../src/crypto/safetyNumber';
import {createEndpoints} from './cryptoDevices';

/** With a seeded `sodium`, returns the content of fixtures/wireVectors.json. */
export const generateWireVectors = sodium => {
  const endpoints = createEndpoints(sodium);
  const alice = endpoints.alice.device.localDevice;
  const bob = endpoints.bob.device.localDevice;
  const recordMessage = (from, to, plaintext) => {
    const ciphertext = endpoints[from].encryptText(plaintext);
    endpoints[to].decryptText(ciphertext);
    const {privateKey} = endpoints[from].record.current.ratchet.localKeys;
    return {from, plaintext, ratchetPrivateKey: privateKey, ciphertext};
  };
  endpoints.alice.startSession();
  return {
    alice,
    bob,
    bobPrekeys: endpoints.bob.device.prekeys,
    aliceRegistration: {
      token: 'token',
      signature: signRegistration(sodium, alice, 'token'),
    },
    aliceContactLink: encodeContactLink(sodium, {
      certificate: alice.certificate,
      displayName: 'Alice Ångström',
    }),
    aliceSafetyNumber: computeSafetyNumber(
      sodium,
      alice.certificate,
      bob.certificate,
    ),
    messages: [
      recordMessage('alice', 'bob', 'Hello, Bob'),
      recordMessage('alice', 'bob', 'Still with the handshake'),
      recordMessage('bob', 'alice', 'مرحبا 👋'),
      recordMessage('alice', 'bob', 'After a ratchet step'),
    ],
  };
};

import {randomUUID} from 'node:crypto';

import fc from 'fast-check';

import {loadSodium} from '../../dev/node/sodium';
import {generateLocalDevice} from '../../src/crypto/certificate';
import {fromBase64, toBase64} from '../../src/crypto/encoding';
import {createInitiation, readInitiation} from '../../src/crypto/lanHandshake';
import {expectCryptoError, flipBit} from '../support/cryptoAssertions';

const TIMESTAMP = 1_800_000_000_123;
let sodium, dialer, listener, unknownPeer;

beforeAll(async () => {
  sodium = await loadSodium();
  [dialer, listener, unknownPeer] = Array.from({length: 3}, () =>
    generateLocalDevice(sodium, randomUUID()),
  );
});

const startDial = (localDevice = dialer) =>
  createInitiation(sodium, {
    localDevice,
    peerCertificate: listener.certificate,
    timestamp: TIMESTAMP,
    port: 50000,
  });

const acceptDial = (initiation, localDevice = listener) =>
  readInitiation(sodium, {localDevice, initiation});

const runHandshake = () => {
  const {initiation, readResponse} = startDial();
  const {response, keys} = acceptDial(initiation).createResponse();
  return {dialerKeys: readResponse(response), listenerKeys: keys};
};

const corruptByte = (bytes, index) =>
  fromBase64(sodium, flipBit(toBase64(sodium, bytes), index * 8 + 7));

test("the listener learns the dialer's device key, timestamp and port", () => {
  expect(acceptDial(startDial().initiation)).toMatchObject({
    devicePublicKey: dialer.certificate.devicePublicKey,
    timestamp: TIMESTAMP,
    port: 50000,
  });
});

test("each side's send key is the other's receive key", () => {
  const {dialerKeys, listenerKeys} = runHandshake();

  expect(dialerKeys).toEqual({
    sendKey: listenerKeys.receiveKey,
    receiveKey: listenerKeys.sendKey,
  });
});

test('every link and direction has its own key', () => {
  const keys = [runHandshake(), runHandshake()].flatMap(({dialerKeys}) =>
    Object.values(dialerKeys),
  );

  expect(new Set(keys.map(key => sodium.to_hex(key))).size).toBe(4);
});

test('only the intended listener can read an initiation', () => {
  const impostor = {...unknownPeer, certificate: listener.certificate};

  expectCryptoError(
    () => acceptDial(startDial().initiation, impostor),
    'authentication_failed',
  );
});

test('a dialer cannot claim a device key without its private key', () => {
  const {initiation} = startDial({
    ...unknownPeer,
    certificate: dialer.certificate,
  });

  expectCryptoError(() => acceptDial(initiation), 'authentication_failed');
});

test('a change to any byte of an initiation is refused', () => {
  const {initiation} = startDial();

  for (const index of initiation.keys()) {
    expectCryptoError(() => acceptDial(corruptByte(initiation, index)));
  }
});

test('a truncated initiation is refused', () => {
  const {initiation} = startDial();

  expectCryptoError(() => acceptDial(initiation.subarray(0, -1)), 'malformed');
});

test('an ephemeral key of low order is refused', () => {
  const {initiation} = startDial();

  expectCryptoError(() => acceptDial(initiation.fill(0, 1, 33)), 'weak_key');
});

test('the response to an earlier initiation is refused', () => {
  const {response} = acceptDial(startDial().initiation).createResponse();

  expectCryptoError(
    () => startDial().readResponse(response),
    'authentication_failed',
  );
});

test.each([
  ['an initiation', bytes => acceptDial(Uint8Array.of(1, ...bytes))],
  ['a response', bytes => startDial().readResponse(bytes)],
])('arbitrary bytes in %s give a CryptoError', (_, readFrame) => {
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 200, size: 'max'}), bytes => {
      expectCryptoError(() => readFrame(bytes));
    }),
    {seed: 1},
  );
});

import {computeSafetyNumber} from '../../src/crypto/safetyNumber';
import {createDevice} from '../support/cryptoDevices';
import {setUpSeededSodium} from '../support/seededSodium';

const sodium = setUpSeededSodium();
let alice;
let bob;

beforeEach(() => {
  alice = createDevice(sodium).certificate;
  bob = createDevice(sodium).certificate;
});

const getDigits = (local, remote) =>
  computeSafetyNumber(sodium, local, remote).digitGroups.join('');

test('a safety number has 60 digits', () => {
  expect(getDigits(alice, bob)).toMatch(/^\d{60}$/);
});

test('both phones show the same digits', () => {
  expect(getDigits(alice, bob)).toBe(getDigits(bob, alice));
});

test.each(['identityId', 'identityPublicKey', 'devicePublicKey'])(
  'another %s changes the digits',
  field => {
    const changed = {...bob, [field]: createDevice(sodium).certificate[field]};

    expect(getDigits(alice, changed)).not.toBe(getDigits(alice, bob));
  },
);

test('each phone expects the code that the other shows', () => {
  expect(computeSafetyNumber(sodium, alice, bob).remoteCode).toBe(
    computeSafetyNumber(sodium, bob, alice).localCode,
  );
});

test("a phone's own code is not the one that it expects", () => {
  const {localCode, remoteCode} = computeSafetyNumber(sodium, alice, bob);

  expect(localCode).not.toBe(remoteCode);
});

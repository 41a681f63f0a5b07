import {randomUUID} from 'node:crypto';

import {waitUntil} from '../../dev/waitUntil';
import {encodeCertificate} from '../../src/crypto/certificate';
import {encodeContactLink} from '../../src/crypto/contactLink';
import {SIGNATURE_BYTES, signParts} from '../../src/crypto/primitives';
import {createDevice} from '../support/cryptoDevices';
import {
  deliverText,
  getContact,
  listTexts,
  waitForMessage,
} from '../support/phones';
import {
  getCertificate,
  readSessions,
  waitForKeyChange,
} from '../support/security';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones();
let alice;
let bob;
let sodium;

beforeEach(async () => {
  ({alice, bob} = await context.createContacts());
  ({sodium} = alice.platform);
});

/** Returns a validly self-signed certificate of `localDevice` that claims other `ids`. */
const claimIds = (localDevice, ids) => {
  const fields = {...localDevice.certificate, ...ids};
  const signature = signParts(sodium, {
    label: 'device-certificate',
    parts: [encodeCertificate(sodium, fields).subarray(0, -SIGNATURE_BYTES)],
    privateKey: localDevice.identityPrivateKey,
  });
  return {...fields, signature};
};

const addForgedLink = (peer, displayName) =>
  alice.services.contacts.addFromLink(
    encodeContactLink(sodium, {
      certificate: createDevice(sodium, peer.id).certificate,
      displayName,
    }),
  );

const refreshWithAnswer = certificatePromise => {
  jest.spyOn(alice.services.api, 'call').mockImplementationOnce(async () => ({
    entries: [{certificate: await certificatePromise, displayName: 'Bob'}],
  }));
  return alice.services.pins.refresh([bob.id]);
};

test("an unknown peer's handshake that claims a contact's identityId is dropped", async () => {
  const unknownPeer = await context.createPhone('Mallory');
  const {localDevice, contacts, messaging} = unknownPeer.services;
  localDevice.certificate = claimIds(localDevice, {identityId: bob.id});
  const expectedContact = getContact(alice, bob);

  await contacts.addFromLink(alice.services.contacts.getOwnLink());
  await messaging.sendText(alice.id, 'forged');
  await waitForMessage(unknownPeer, alice.id, {status: 'sent'});
  await deliverText(bob, alice, 'genuine');
  await waitUntil(
    () => alice.services.storage.heldEnvelopes.list().length === 0,
  );

  expect(await listTexts(alice, bob.id)).toEqual(['genuine']);
  expect(alice.services.storage.contacts.list()).toEqual([expectedContact]);
});

describe('a directory answer', () => {
  test('does not revert a pin that changed during its request', async () => {
    const staleCertificate = getCertificate(bob);
    let sendAnswer;
    const slowRefresh = refreshWithAnswer(
      new Promise(resolve => {
        sendAnswer = resolve;
      }),
    );
    const newBob = await context.createPhone('Bob', {email: bob.email});
    await alice.services.pins.refresh([bob.id]);

    sendAnswer(staleCertificate);
    await slowRefresh;

    expect(getContact(alice, bob).certificate).toEqual(getCertificate(newBob));
  });

  test('with an invalid signature is ignored', async () => {
    await refreshWithAnswer({...getCertificate(bob), deviceId: randomUUID()});

    expect(getContact(alice, bob).certificate).toEqual(getCertificate(bob));
  });

  test('about an identity that was not requested is ignored', async () => {
    await refreshWithAnswer(createDevice(sodium).certificate);

    expect(alice.services.storage.contacts.list()).toHaveLength(1);
  });
});

test('a certificate with the same ids and other keys shares no session', async () => {
  const {identityId, deviceId} = getCertificate(bob);
  const forged = claimIds(createDevice(sodium).localDevice, {
    identityId,
    deviceId,
  });

  await refreshWithAnswer(forged);

  expect((await readSessions(alice, forged)).current).toBeNull();
});

describe('a link with a forged key', () => {
  test('loses its key and its name to the directory', async () => {
    const carol = await context.createPhone('Carol');

    await addForgedLink(carol, 'Your bank');

    await waitForKeyChange(alice, carol);
    expect(getContact(alice, carol)).toMatchObject({
      certificate: getCertificate(carol),
      displayName: 'Carol',
      previousCertificate: null,
    });
  });

  test('does not rename a contact', async () => {
    alice.setOnline(false);

    await addForgedLink(bob, 'Your bank');

    expect(getContact(alice, bob).displayName).toBe('Bob');
  });

  test('does not unblock a contact', async () => {
    await alice.services.contacts.block(bob.id);

    await addForgedLink(bob, 'Bob');

    expect(getContact(alice, bob).blocked).toBe(true);
  });

  test('leaves the genuine session intact', async () => {
    const expectedRecord = await readSessions(alice, getCertificate(bob));

    await addForgedLink(bob, 'Bob');
    await alice.services.pins.refresh([bob.id]);

    expect(await readSessions(alice, getCertificate(bob))).toEqual(
      expectedRecord,
    );
  });
});

describe('a scanned safety code', () => {
  const getShownCode = (phone, certificate) =>
    phone.services.contacts.getSafetyNumber(certificate).localCode;

  test('verifies the contact when it matches', async () => {
    await alice.services.contacts.verifyByCode(
      bob.id,
      getShownCode(bob, getCertificate(alice)),
    );

    expect(getContact(alice, bob).verified).toBe(true);
  });

  test('clears the verification when the contact sees another key', async () => {
    await alice.services.contacts.setVerified(bob.id, true);

    await alice.services.contacts.verifyByCode(
      bob.id,
      getShownCode(bob, createDevice(sodium, alice.id).certificate),
    );

    expect(getContact(alice, bob).verified).toBe(false);
  });
});

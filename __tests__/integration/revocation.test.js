import {waitUntil} from '../../dev/waitUntil';
import {SECRET_NAMES} from '../../src/storage/secrets';
import {deliverText, listTexts, waitForMessage} from '../support/phones';
import {getCertificate, waitForStatus} from '../support/security';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones();
let alice;
let bob;

beforeEach(async () => {
  ({alice, bob} = await context.createContacts());
  await deliverText(alice, bob, 'history');
});

const activateOtherDevice = () =>
  context.createPhone('Alice', {email: alice.email});

const expireToken = () => alice.services.onAuthenticationError('token_expired');

const waitForSignOut = async () => {
  const {signOutReason, storage} = await waitForStatus(alice, 'signedOut');
  return {signOutReason, chatCount: storage.conversations.list().length};
};

describe('with wipeOnReactivation on', () => {
  beforeEach(() => alice.client.updateSettings({wipeOnReactivation: true}));

  test('an online device is wiped', async () => {
    await activateOtherDevice();

    expect(await waitForSignOut()).toEqual({
      signOutReason: 'wiped',
      chatCount: 0,
    });
  });

  test('an offline device is wiped when it reconnects', async () => {
    alice.setOnline(false);
    await activateOtherDevice();

    alice.setOnline(true);

    expect(await waitForSignOut()).toEqual({
      signOutReason: 'wiped',
      chatCount: 0,
    });
  });

  test('an expired token does not wipe', async () => {
    expireToken();

    expect(await waitForSignOut()).toEqual({
      signOutReason: 'expired',
      chatCount: 1,
    });
  });

  test('a token that the server rejects does not wipe', async () => {
    await alice.platform.keychain.setSecret(SECRET_NAMES.token, 'invalid');

    await alice.restart();

    expect(await waitForSignOut()).toEqual({
      signOutReason: 'expired',
      chatCount: 1,
    });
  });

  test('a server error neither wipes nor signs out', async () => {
    await bob.stop();
    await context.backend.query('ALTER TABLE devices RENAME TO unavailable');
    const error = await alice.services.pins
      .refresh([bob.id])
      .catch(cause => cause);
    await context.backend.query('ALTER TABLE unavailable RENAME TO devices');

    await alice.restart();
    // A background request may have met the same error.
    alice.reportedErrors.length = 0;

    expect(error).toMatchObject({name: 'AppError'});
    expect(await listTexts(alice, bob.id)).toEqual(['history']);
  });

  test('a device revoked after its token expired is wiped at its next launch', async () => {
    expireToken();
    await waitForSignOut();
    await activateOtherDevice();

    await alice.restart();

    await waitUntil(() => alice.client.getState().signOutReason === 'wiped');
    expect(await waitForSignOut()).toEqual({
      signOutReason: 'wiped',
      chatCount: 0,
    });
  });
});

describe('by default a revoked device', () => {
  test('is signed out and keeps its store, also after a restart', async () => {
    await activateOtherDevice();
    await waitForSignOut();

    await alice.restart();

    expect(await waitForSignOut()).toEqual({
      signOutReason: 'revoked',
      chatCount: 1,
    });
  });

  test('signs in again with new keys and its history', async () => {
    const {identityPublicKey} = getCertificate(alice);
    await activateOtherDevice();
    await waitForSignOut();

    await alice.signIn();

    expect(getCertificate(alice).identityPublicKey).not.toBe(identityPublicKey);
    expect(await listTexts(alice, bob.id)).toEqual(['history']);
  });

  test('sends its outbox after signing in again', async () => {
    alice.setOnline(false);
    await alice.services.messaging.sendText(bob.id, 'queued');
    await activateOtherDevice();
    alice.setOnline(true);
    await waitForSignOut();

    await alice.signIn();

    await waitForMessage(bob, alice.id, {body: 'queued'});
    expect(await listTexts(bob, alice.id)).toEqual(['history', 'queued']);
  });
});

describe('after an expired token', () => {
  test('the same account keeps its certificate and sessions', async () => {
    const expectedCertificate = getCertificate(alice);
    expireToken();
    await waitForSignOut();

    await alice.signIn();
    await deliverText(alice, bob, 'again');

    expect(getCertificate(alice)).toEqual(expectedCertificate);
  });

  test('a different account cannot sign in before the store is erased', async () => {
    expireToken();
    await waitForSignOut();
    const challengeId = await alice.client.requestCode(bob.email);
    const code = await context.backend.mailSink.getLatestCode(bob.email);

    const {verification, requiresErase} = await alice.client.verifyCode({
      challengeId,
      code,
    });

    expect(requiresErase).toBe(true);
    await expect(
      alice.client.signIn({verification, displayName: 'Bob'}),
    ).rejects.toMatchObject({code: 'different_account'});
  });
});

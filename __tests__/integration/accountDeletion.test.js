import {deleteAccount} from '../../src/api/generated/sdk.gen';
import {AppError} from '../../src/AppError';
import {waitForStatus} from '../support/security';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones();
let alice;

beforeEach(async () => {
  ({alice} = await context.createContacts());
});

const findRemainingData = async () => ({
  isOnServer: (await context.backend.dumpDatabase()).includes(alice.id),
  isOnPhone: alice.client.getState().storage.contacts.list().length > 0,
});

/** Replaces the deletion request with `sendRequest(sendRealRequest)`. */
const interceptDeletion = sendRequest => {
  const {api} = alice.services;
  const {call} = api;
  api.call = (operation, options) =>
    operation === deleteAccount
      ? sendRequest(() => call(operation))
      : call(operation, options);
};

test('deletion removes the account from the server and the phone', async () => {
  await alice.client.deleteAccount();

  expect(alice.client.getState().signOutReason).toBe('deleted');
  expect(await findRemainingData()).toEqual({
    isOnServer: false,
    isOnPhone: false,
  });
});

test('offline, nothing is deleted', async () => {
  alice.setOnline(false);

  await expect(alice.client.deleteAccount()).rejects.toMatchObject({
    code: 'offline',
  });

  expect(alice.services.storage.account.get().isDeletionPending).toBe(false);
  expect(await findRemainingData()).toEqual({
    isOnServer: true,
    isOnPhone: true,
  });
});

test('when the request is lost, nothing is deleted', async () => {
  interceptDeletion(() => Promise.reject(new AppError('timeout', 'lost')));

  await expect(alice.client.deleteAccount()).rejects.toMatchObject({
    code: 'deletion_unconfirmed',
  });

  expect(await findRemainingData()).toEqual({
    isOnServer: true,
    isOnPhone: true,
  });
});

test('when the answer is lost, the next launch wipes the phone', async () => {
  interceptDeletion(async sendRealRequest => {
    alice.services.scope.close();
    await sendRealRequest();
    throw new AppError('timeout', 'lost');
  });
  await expect(alice.client.deleteAccount()).rejects.toThrow();

  await alice.restart();

  await waitForStatus(alice, 'signedOut');
  expect(await findRemainingData()).toEqual({
    isOnServer: false,
    isOnPhone: false,
  });
});

test('a deletion that this phone did not request does not wipe it', async () => {
  await alice.services.api.call(deleteAccount);

  await waitForStatus(alice, 'signedOut');
  expect(await findRemainingData()).toEqual({
    isOnServer: false,
    isOnPhone: true,
  });
});

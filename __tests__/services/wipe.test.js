import {existsSync} from 'node:fs';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {createMemoryKeyValueStore} from '../../dev/fakes/keyValueStore';
import {createClient} from '../../src/services/createClient';
import {wipeInstallation} from '../../src/storage/installation';
import {openStorage} from '../../src/storage/openStorage';
import {SECRET_NAMES} from '../../src/storage/secrets';
import {setUpOfflinePhone} from '../support/offlinePhone';
import {waitForStatus} from '../support/security';

const WIPE_STEPS = [
  ['keychain', 'removeSecret'],
  ['fileSystem', 'clearAll'],
  ['notifications', 'cancelAll'],
  ['keyValueStore', 'clear'],
];

const context = setUpOfflinePhone();
let platform;
let client;
let originalValues;

const listFilePaths = () =>
  [platform.fileSystem.dataDirectory, platform.fileSystem.cacheDirectory].map(
    directory => path.join(directory, 'photo'),
  );

/** Every secret, record, file path and notification id on the phone. */
const listStoredValues = async () => {
  const {keychain, keyValueStore, notifications} = platform;
  const records = new Map(keyValueStore.entries);
  records.delete('installation');
  return [
    ...(await Promise.all(Object.values(SECRET_NAMES).map(keychain.getSecret))),
    ...records.values(),
    ...listFilePaths().filter(existsSync),
    ...notifications.displayed.keys(),
  ];
};

const listRemainingValues = async () =>
  (await listStoredValues()).filter(value => originalValues.includes(value));

const revokeDevice = () =>
  client.services.onAuthenticationError('device_revoked');

beforeEach(async () => {
  ({platform, client} = context.phone);
  await client.updateSettings({wipeOnReactivation: true});
  await context.phone.receiveText(
    await context.phone.addContact('Maya'),
    'secret',
  );
  for (const filePath of listFilePaths()) {
    await mkdir(path.dirname(filePath), {recursive: true});
    await writeFile(filePath, 'content');
  }
  platform.notifications.displayed.set('alert', {});
  originalValues = await listStoredValues();
});

test('a wipe leaves no secret, record, file or notification', async () => {
  await revokeDevice();

  expect(await listRemainingValues()).toEqual([]);
});

test('the store key is destroyed before anything else', async () => {
  const spies = WIPE_STEPS.map(([name, method]) =>
    jest.spyOn(platform[name], method),
  );
  await client.stop();
  spies.forEach(spy => spy.mockClear());

  await wipeInstallation(platform, 'wiped');

  const [keyOrder, ...otherOrders] = spies.map(
    spy => spy.mock.invocationCallOrder[0],
  );
  expect(spies[0]).toHaveBeenNthCalledWith(1, SECRET_NAMES.storeKey);
  expect(keyOrder).toBeLessThan(Math.min(...otherOrders));
});

test('a store copied before a wipe cannot be read after it', async () => {
  const keyValueStore = createMemoryKeyValueStore(
    new Map(platform.keyValueStore.entries),
  );
  const listCopiedContacts = async () =>
    (await openStorage({...platform, keyValueStore})).contacts.list();
  expect(await listCopiedContacts()).toHaveLength(1);

  await revokeDevice();

  expect(await listCopiedContacts()).toEqual([]);
});

test.each(WIPE_STEPS)(
  'a wipe interrupted at %s.%s finishes at the next launch',
  async (name, method) => {
    await client.stop();
    await new Promise(resolve => {
      jest
        .spyOn(platform[name], method)
        .mockImplementationOnce(() => new Promise(() => resolve()));
      wipeInstallation(platform, 'wiped');
    });

    const nextClient = createClient(platform);
    await nextClient.start();

    expect(nextClient.getState().signOutReason).toBe('wiped');
    expect(await listRemainingValues()).toEqual([]);
  },
);

describe('when the keychain fails and a full disk refuses the marker', () => {
  beforeEach(async () => {
    jest
      .spyOn(platform.keychain, 'removeSecret')
      .mockRejectedValue(new Error('keystore is busy'));
    jest
      .spyOn(platform.keyValueStore, 'setMany')
      .mockRejectedValue(new Error('disk is full'));
    await revokeDevice();
    jest.restoreAllMocks();
    context.phone.reportedErrors.length = 0;
  });

  test('the records are still deleted', () => {
    expect(platform.keyValueStore.entries.size).toBe(0);
  });

  test('the client reports the unfinished wipe', () => {
    expect(client.getState()).toMatchObject({
      status: 'unreadable',
      signOutReason: 'wiped',
    });
  });

  test('a retry finishes the wipe', async () => {
    await client.start();

    await waitForStatus(context.phone, 'signedOut');
    expect(await listRemainingValues()).toEqual([]);
  });
});

// A failure here means that an update would lose users' data. Add a migration
// instead of changing the fixture, which scripts/generateStoreFixture.js wrote.
import {createFakeClock} from '../../dev/fakes/clock';
import {createFakeKeychain} from '../../dev/fakes/keychain';
import {createMemoryKeyValueStore} from '../../dev/fakes/keyValueStore';
import {createNodePlatform} from '../../dev/node/createNodePlatform';
import {createClient} from '../../src/services/createClient';
import fixture from '../fixtures/storeFormat1.json';
import {listMessages, listTexts} from '../support/phones';

const {contactId} = fixture;
let platform;
let client;

const createStoreFrom = values =>
  createMemoryKeyValueStore(new Map(Object.entries(values)));

beforeEach(async () => {
  platform = await createNodePlatform({
    serverUrl: 'http://server.invalid',
    clock: createFakeClock(fixture.createdAt - Date.now()),
    keychain: createFakeKeychain(createStoreFrom(fixture.secrets)),
    keyValueStore: createStoreFrom(fixture.records),
  });
  platform.network.setState({isOnline: false, hasWifi: false});
  client = createClient(platform);
  await client.start();
});

afterEach(async () => {
  await client.stop();
  await platform.fileSystem.dispose();
});

describe('a store of format 1', () => {
  test('keeps its settings', () => {
    expect(client.services.storage.settings.get().wipeOnReactivation).toBe(
      true,
    );
  });

  test('keeps its contacts', () => {
    expect(client.services.storage.contacts.list()).toMatchObject([
      {id: contactId, displayName: 'Bob', verified: true},
    ]);
  });

  test('keeps its messages', async () => {
    expect(await listMessages(client, contactId)).toMatchObject([
      {body: 'question', isOutgoing: true, status: 'delivered'},
      {body: 'answer', isOutgoing: false},
      {body: 'queued', status: 'sending'},
    ]);
  });

  test('keeps its outbox', () => {
    expect(client.services.outbox.listEntries(contactId)).toMatchObject([
      {state: 'waiting', payload: {type: 'text'}},
    ]);
  });

  test('keeps its prekeys', async () => {
    const {signedPrekey, oneTimePrekey} =
      await client.services.sessions.createBundle(contactId);

    expect([signedPrekey.id, oneTimePrekey.id]).toEqual([1, 102]);
  });

  test('decrypts the next envelope with its session', async () => {
    await client.services.inbox.receive('relay', [fixture.pendingEnvelope]);

    expect(await listTexts(client, contactId)).toContain('pending');
  });
});

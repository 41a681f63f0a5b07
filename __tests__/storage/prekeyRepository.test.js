import {createFakeClock} from '../../dev/fakes/clock';
import {createMemoryKeyValueStore} from '../../dev/fakes/keyValueStore';
import {generateLocalDevice} from '../../src/crypto/certificate';
import {generateId} from '../../src/crypto/encoding';
import {DAY_MS, HOUR_MS} from '../../src/durations';
import {createEncryptedStore} from '../../src/storage/encryptedStore';
import {
  MAX_LINK_PREKEYS,
  MAX_ONE_TIME_PREKEYS,
  createPrekeyRepository,
} from '../../src/storage/prekeyRepository';
import {setUpSeededSodium} from '../support/seededSodium';

const sodium = setUpSeededSodium();
let clock;
let store;
let prekeys;
let localDevice;

beforeEach(() => {
  clock = createFakeClock();
  store = createEncryptedStore(
    {sodium, keyValueStore: createMemoryKeyValueStore()},
    sodium.randombytes_buf(32),
  );
  prekeys = createPrekeyRepository({sodium, clock});
  localDevice = generateLocalDevice(sodium, generateId(sodium));
});

const getSignedIdAfter = async durationMs => {
  clock.advance(durationMs);
  const {signedPrekey} = await store.transact(transaction =>
    prekeys.getSignedPrekeys(transaction, localDevice),
  );
  return signedPrekey.id;
};
const findPrekeys = handshake =>
  store.transact(transaction =>
    prekeys.findForHandshake(transaction, handshake),
  );
const hasSignedPrekey = async signedPrekeyId =>
  Boolean((await findPrekeys({signedPrekeyId})).signedPrekey);
const hasOneTimePrekey = async ({id}) =>
  Boolean((await findPrekeys({oneTimePrekeyId: id})).oneTimePrekey);
const addPublishedPrekeys = count =>
  store.transact(transaction => prekeys.addOneTimePrekeys(transaction, count));
const addLinkPrekeys = (contactId, count) =>
  Promise.all(
    Array.from({length: count}, () =>
      store.transact(transaction =>
        prekeys.addLinkPrekey(transaction, contactId),
      ),
    ),
  );

describe('signed prekeys', () => {
  test('rotate after 7 days', async () => {
    const firstId = await getSignedIdAfter(0);

    expect(await getSignedIdAfter(6 * DAY_MS)).toBe(firstId);
    expect(await getSignedIdAfter(DAY_MS)).not.toBe(firstId);
  });

  test('rotate after the clock was set back by a year', async () => {
    const firstId = await getSignedIdAfter(0);

    expect(await getSignedIdAfter(-365 * DAY_MS)).not.toBe(firstId);
  });

  test('are deleted 45 days after their replacement', async () => {
    const firstId = await getSignedIdAfter(0);
    await getSignedIdAfter(7 * DAY_MS);

    await getSignedIdAfter(44 * DAY_MS);
    expect(await hasSignedPrekey(firstId)).toBe(true);
    await getSignedIdAfter(DAY_MS);
    expect(await hasSignedPrekey(firstId)).toBe(false);
  });
});

describe('published one-time prekeys', () => {
  test('are returned without their private keys', async () => {
    expect(await addPublishedPrekeys(1)).toEqual([
      {id: 1, publicKey: expect.any(String)},
    ]);
  });

  test('are dropped oldest first past the limit', async () => {
    const [oldest, second] = await addPublishedPrekeys(
      MAX_ONE_TIME_PREKEYS + 1,
    );

    expect(await hasOneTimePrekey(oldest)).toBe(false);
    expect(await hasOneTimePrekey(second)).toBe(true);
  });

  test('are not evicted by link prekeys', async () => {
    const [oldest] = await addPublishedPrekeys(MAX_ONE_TIME_PREKEYS);

    await addLinkPrekeys('bob', 1);

    expect(await hasOneTimePrekey(oldest)).toBe(true);
  });
});

describe('link prekeys', () => {
  test('exist until they are used', async () => {
    const [prekey] = await addLinkPrekeys('bob', 1);
    expect(await hasOneTimePrekey(prekey)).toBe(true);

    await store.transact(transaction =>
      prekeys.removeOneTimePrekey(transaction, prekey.id),
    );

    expect(await hasOneTimePrekey(prekey)).toBe(false);
  });

  test('are refused past the hourly limit', async () => {
    await addLinkPrekeys('bob', MAX_LINK_PREKEYS);

    expect(await addLinkPrekeys('bob', 1)).toEqual([null]);
  });

  test('are limited for each contact separately', async () => {
    await addLinkPrekeys('bob', MAX_LINK_PREKEYS);

    expect(await addLinkPrekeys('carol', 1)).not.toEqual([null]);
  });

  test("replace the contact's oldest after an hour", async () => {
    const [oldest] = await addLinkPrekeys('bob', MAX_LINK_PREKEYS);
    clock.advance(HOUR_MS);

    const [newest] = await addLinkPrekeys('bob', 1);

    expect(await hasOneTimePrekey(oldest)).toBe(false);
    expect(await hasOneTimePrekey(newest)).toBe(true);
  });
});

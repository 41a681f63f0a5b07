import {waitUntil} from '../../dev/waitUntil';
import {MAX_ROUTE_LOG_ENTRIES} from '../../src/services/connection/diagnosticsService';
import {DIRECT_TIMEOUT_MS} from '../../src/transport/direct/directAttempt';
import {enableDirect, ignoreRemoteCandidates} from '../support/direct';
import {deliverText} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';

const {createContacts} = setUpPhones();
let alice, bob;

beforeEach(async () => {
  ({alice, bob} = await createContacts());
});

const listEntries = () => alice.services.diagnostics.list();
const readStoredLog = () =>
  alice.services.storage.transact(transaction => transaction.get('routeLog'));

test('nothing is written while diagnostics is off, which is the default', async () => {
  await deliverText(alice, bob, 'hi');

  expect(await readStoredLog()).toBeNull();
});

describe('while diagnostics is on', () => {
  beforeEach(() => alice.client.updateSettings({diagnostics: true}));

  test('an attempt is listed with its peer, route, result and latency', async () => {
    await deliverText(alice, bob, 'hi');

    expect(listEntries()).toContainEqual(
      expect.objectContaining({
        peerId: bob.id,
        route: 'relay',
        result: 'ok',
        latencyMs: expect.any(Number),
      }),
    );
  });

  test('a Direct attempt that times out is listed without a latency', async () => {
    await enableDirect(alice, bob);
    [alice, bob].forEach(ignoreRemoteCandidates);
    alice.services.direct.tryNow(bob.id);
    await waitUntil(() => alice.services.router.isDirectAttemptRunning(bob.id));

    alice.platform.clock.advance(DIRECT_TIMEOUT_MS);

    expect((await readStoredLog()).entries).toMatchObject([
      {route: 'direct', result: 'timeout', latencyMs: null},
    ]);
  });

  test('the oldest attempts are dropped at the limit', async () => {
    await deliverText(alice, bob, 'first');
    const [oldestEntry] = listEntries();

    for (let index = 0; index < MAX_ROUTE_LOG_ENTRIES; index += 1) {
      await deliverText(alice, bob, `message ${index}`);
    }

    const {entries} = await readStoredLog();
    expect(entries).toHaveLength(MAX_ROUTE_LOG_ENTRIES);
    expect(entries.map(({id}) => id)).not.toContain(oldestEntry.id);
  });

  test('turning it off clears the stored list', async () => {
    await deliverText(alice, bob, 'hi');

    await alice.client.updateSettings({diagnostics: false});

    expect(await readStoredLog()).toEqual({entries: []});
  });
});

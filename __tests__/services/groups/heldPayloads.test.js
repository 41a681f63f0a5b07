import {createFakeClock} from '../../../dev/fakes/clock';
import {
  HELD_LIFETIME_MS,
  MAX_HELD_BYTES,
  openHeldPayloads,
} from '../../../src/services/groups/heldPayloads';
import {createMemoryStore} from '../../support/memoryStore';

const setUpHeldPayloads = async () => {
  const {store} = await createMemoryStore();
  const clock = createFakeClock();
  const heldPayloads = await openHeldPayloads({
    platform: {clock},
    storage: store,
  });
  return {
    clock,
    listIds: () => heldPayloads.list().map(({id}) => id),
    removeExpired: () => store.transact(heldPayloads.removeExpired),
    changePin: contact =>
      store.transact(transaction =>
        heldPayloads.removeUnconfirmed(transaction, contact),
      ),
    holdPayload: (senderId, id, {content = '', signature = 'pin'} = {}) =>
      store.transact(transaction =>
        heldPayloads.add(transaction, {
          id,
          sender: {id: senderId, certificate: {signature}},
          body: {group: {id: 'group'}, content},
        }),
      ),
  };
};

test("past the limit, a flood displaces its own oldest payloads and nobody else's", async () => {
  const {holdPayload, listIds} = await setUpHeldPayloads();
  await holdPayload('ana', 1);

  for (const id of [1, 2, 3]) {
    await holdPayload('eve', id, {content: 'x'.repeat(MAX_HELD_BYTES / 3)});
  }

  expect(listIds()).toEqual(['ana/1', 'eve/2', 'eve/3']);
});

test('a payload expires after its lifetime', async () => {
  const {clock, holdPayload, listIds, removeExpired} =
    await setUpHeldPayloads();
  await holdPayload('ana', 1);
  clock.advance(HELD_LIFETIME_MS);
  await holdPayload('ana', 2);

  await removeExpired();

  expect(listIds()).toEqual(['ana/2']);
});

test('a pin change discards only what arrived under an unconfirmed pin', async () => {
  const {holdPayload, changePin, listIds} = await setUpHeldPayloads();
  await holdPayload('ana', 1, {signature: 'confirmed'});
  await holdPayload('ana', 2, {signature: 'from a link'});

  await changePin({
    id: 'ana',
    certificate: {signature: 'new'},
    previousCertificate: {signature: 'confirmed'},
  });

  expect(listIds()).toEqual(['ana/1']);
});

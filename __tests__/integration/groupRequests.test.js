import {
  MAX_ANSWERS_PER_HOUR,
  OPERATIONS_TYPE,
  REQUEST_TYPE,
} from '../../src/services/groups/rosterExchange';
import {createGroup} from '../support/groups';
import {deliverText} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones();

test('roster requests past the hourly limit get no answer', async () => {
  const {alice, bob} = await context.createContacts();
  const groupId = await createGroup(alice, [bob]);
  const enqueue = jest.spyOn(alice.services.outbox, 'enqueue');

  await bob.services.storage.transact(transaction => {
    for (let index = 0; index <= MAX_ANSWERS_PER_HOUR; index += 1) {
      bob.services.outbox.enqueue(transaction, {
        type: REQUEST_TYPE,
        body: {group: {id: groupId}, heads: []},
        recipientIds: [alice.id],
      });
    }
  });
  // A sender's payloads are handled in order, so this follows the last request.
  await deliverText(bob, alice);

  expect(
    enqueue.mock.calls.filter(([, {type}]) => type === OPERATIONS_TYPE),
  ).toHaveLength(MAX_ANSWERS_PER_HOUR);
});

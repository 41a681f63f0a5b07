import {sendSampleVoice} from '../../dev/media/samples';
import {
  readAttachmentDigest,
  sendChunks,
  stallChunks,
  waitForAttachment,
  waitForPercentage,
} from '../support/attachments';
import {createGroup, createGroupOfThree} from '../support/groups';
import {waitForEmptyOutboxes} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';
import {connectOverLan, leaveWifi} from '../support/wifi';

const context = setUpPhones();

test('a voice message reaches a member who is not a contact', async () => {
  const {bob, carol, groupId} = await createGroupOfThree(context);

  const message = await sendSampleVoice(bob.services, groupId, 1);

  expect((await waitForAttachment(carol, message)).kind).toBe('voice');
  expect(await readAttachmentDigest(carol, message)).toBe(
    await readAttachmentDigest(bob, message),
  );
});

describe('a removed member with an incomplete file', () => {
  /** Ends without a route, so whatever Alice sends stays in her outbox. */
  const interruptTransfer = async () => {
    const {alice, bob} = await context.createContacts();
    const groupId = await createGroup(alice, [bob]);
    alice.setOnline(false);
    await connectOverLan(alice, bob);
    stallChunks(alice, 0);
    const {message} = await sendChunks(alice, groupId, 1);
    await waitForPercentage(bob, 0);
    await waitForEmptyOutboxes(alice);
    await leaveWifi(alice);
    const {groups, messaging, outbox} = alice.services;
    return {
      deleteMessage: () => messaging.deleteForMe(groupId, message.id),
      removeMember: () => groups.removeMember(groupId, bob.id),
      listQueuedTypes: () =>
        outbox.listEntries(bob.id).map(({payload}) => payload.type),
    };
  };

  test('gets no later file notice', async () => {
    const transfer = await interruptTransfer();

    await transfer.removeMember();
    await transfer.deleteMessage();

    expect(transfer.listQueuedTypes()).toEqual(['rosterOperations']);
  });

  test('gets no file notice that was queued before the removal', async () => {
    const transfer = await interruptTransfer();
    await transfer.deleteMessage();
    expect(transfer.listQueuedTypes()).toEqual(['fileWithdrawn']);

    await transfer.removeMember();

    expect(transfer.listQueuedTypes()).toEqual(['rosterOperations']);
  });
});

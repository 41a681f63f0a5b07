import {screen, userEvent} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import {MAX_GROUP_MEMBERS} from '../../../src/limits';
import ConversationFooter from '../../../src/views/conversation/ConversationFooter';
import GroupInfoScreen from '../../../src/views/groups/GroupInfoScreen';
import MemberPicker from '../../../src/views/groups/MemberPicker';
import NameGroupScreen from '../../../src/views/groups/NameGroupScreen';
import NewGroupScreen from '../../../src/views/groups/NewGroupScreen';
import MessageInfoScreen from '../../../src/views/messageInfo/MessageInfoScreen';

const context = setUpViews();
let contactIds;

beforeEach(async () => {
  contactIds = [
    await context.phone.addContact('Maya Okafor'),
    await context.phone.addContact('José Berg'),
  ];
});

const pressControl = label => userEvent.press(screen.getByLabelText(label));

test('a search narrows the contacts and keeps the selection', async () => {
  await context.renderScreen(NewGroupScreen);
  await pressControl('Maya Okafor');

  await userEvent.paste(screen.getByLabelText('Search contacts'), 'jose');
  await userEvent.press(screen.getByRole('checkbox'));
  await pressControl('Next');

  expect(context.navigations).toMatchObject([
    {name: 'NameGroup', params: {contactIds}},
  ]);
});

test('a chip removes its contact from the selection', async () => {
  await context.renderScreen(NewGroupScreen);
  await pressControl('Maya Okafor');

  await pressControl('Remove Maya Okafor');

  expect(screen.getByLabelText('Next')).toBeDisabled();
});

test('the picker refuses a member past the limit, and names it', async () => {
  const memberIds = Array.from(
    {length: MAX_GROUP_MEMBERS - 1},
    (_, index) => `member ${index}`,
  );
  await context.renderView(
    <MemberPicker memberIds={memberIds} submitLabel="Add" />,
  );
  await pressControl('Maya Okafor');

  await pressControl('José Berg');

  expect(screen.getByLabelText('José Berg')).not.toBeChecked();
  expect(
    screen.getByText('A group can have up to 256 members.'),
  ).toBeOnTheScreen();
});

test('a group needs a name', async () => {
  await context.renderScreen(NameGroupScreen, {contactIds});

  await pressControl('Create group');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('a former admin is offered no change', async () => {
  const {groups} = context.phone.services;
  const conversationId = await groups.create('Trip', contactIds);
  await groups.leave(conversationId);

  await context.renderScreen(GroupInfoScreen, {conversationId});

  expect(screen.getByText('You left this group')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/Rename|Add members|Leave/)).toEqual([]);
});

test("a blocked member's new key, which holds their copies, can be accepted", async () => {
  const {groups, storage} = context.phone.services;
  const conversationId = await groups.create('Trip', contactIds);
  await storage.transact(transaction =>
    storage.contacts.update(transaction, contactIds[0], {
      blocked: true,
      keyChangePending: true,
    }),
  );

  await context.renderView(
    <ConversationFooter conversationId={conversationId} />,
  );

  expect(screen.getByLabelText('Accept')).toBeOnTheScreen();
});

describe('Message Info after a removal', () => {
  beforeEach(async () => {
    const {groups, messaging} = context.phone.services;
    const conversationId = await groups.create('Trip', contactIds);
    const {id: messageId} = await messaging.sendText(conversationId, 'Hello');
    await groups.removeMember(conversationId, contactIds[0]);
    await context.renderScreen(MessageInfoScreen, {conversationId, messageId});
    await screen.findByText('Members');
  });

  test("shows each member's delivery", () => {
    expect(screen.root).toHaveTextContent(
      /Maya OkaforNot sent\. You're no longer in this group together.*José BergWaiting to send/,
    );
  });

  test('offers no retry of the cancelled copy', () => {
    expect(screen.queryByLabelText('Try again')).toBeNull();
  });
});

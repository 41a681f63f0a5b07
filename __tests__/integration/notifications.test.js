import {
  createCallingContacts,
  createCallingPhone,
  getCall,
  hangUp,
  listNotifications,
  missCall,
  ringPhone,
  waitForCall,
  waitForCallRecord,
  waitForNoNotifications,
  waitForNotification,
} from '../support/calls';
import {
  deliverText,
  waitForEmptyOutboxes,
  waitForMessage,
  waitForRelay,
} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones();

test("a chat's unread messages share one notification", async () => {
  const {alice, bob} = await createCallingContacts(context);

  await deliverText(alice, bob, 'one');
  await deliverText(alice, bob, 'two');

  expect(await listNotifications(bob)).toMatchObject([
    {title: 'Alice', body: 'two', lines: ['one', 'two']},
  ]);
});

test.each([
  ['muted', (phone, id) => phone.services.conversations.setMuted(id, true)],
  ['open', (phone, id) => phone.services.conversations.setActiveId(id)],
  [
    'under notify: false',
    phone => phone.client.updateSettings({notify: false}),
  ],
])('a chat that is %s raises no alert', async (_, silenceChat) => {
  const {alice, bob} = await createCallingContacts(context);
  await silenceChat(bob, alice.id);

  await deliverText(alice, bob, 'hi');

  expect(bob.platform.notifications.alerts).toEqual([]);
});

test('reading a chat clears a notification from before a restart', async () => {
  const {alice, bob} = await createCallingContacts(context);
  await deliverText(alice, bob, 'hi');
  await bob.restart();
  expect(await listNotifications(bob)).toHaveLength(1);

  await bob.services.readReceipts.markAsRead(alice.id);

  await waitForNoNotifications(bob);
});

test.each([{notificationPreviews: false}, {appLock: true}])(
  'with %j a notification holds no name or text',
  async settings => {
    const {alice, bob} = await createCallingContacts(context);
    await bob.client.updateSettings(settings);

    await deliverText(alice, bob, 'secret');

    const notification = await waitForNotification(bob, 'New message');
    expect(JSON.stringify(notification)).not.toMatch(/Alice|secret/);
  },
);

test('a removed message leaves the notification without another sound', async () => {
  const {alice, bob} = await createCallingContacts(context);
  await deliverText(alice, bob, 'kept');
  await deliverText(alice, bob, 'removed');
  const {id} = await waitForMessage(bob, alice.id, {body: 'removed'});

  await bob.services.messaging.deleteForMe(alice.id, id);

  expect(await waitForNotification(bob, 'kept')).toMatchObject({
    lines: ['kept'],
    isSilent: true,
  });
});

test('a press that precedes the start of the client becomes the pending target', async () => {
  const {alice, bob} = await createCallingContacts(context);
  await deliverText(alice, bob, 'hi');
  const {id} = await waitForNotification(bob, 'hi');
  await bob.stop();

  bob.platform.notifications.press(id);
  await bob.restart();

  expect(bob.services.notifications.getPendingTarget()).toEqual({
    conversationId: alice.id,
  });
});

test("one contact's missed calls share a notification until they are seen", async () => {
  const {alice, bob} = await createCallingContacts(context);
  await missCall(alice, bob);
  await missCall(alice, bob);
  expect(await listNotifications(bob)).toMatchObject([
    {body: '2 missed calls'},
  ]);

  await bob.services.callLog.markAllAsSeen();

  await waitForNoNotifications(bob);
});

describe('a missed call', () => {
  /** Resolves after the callee's receipt of `missedCall`, which follows any alert. */
  const cancelCall = async caller => {
    await hangUp(caller);
    await waitForCallRecord(caller, 'ended');
    await waitForEmptyOutboxes(caller);
  };

  /** Deactivates the conversation during the ringing, as the call screen does. */
  const ringOverOpenChat = async (caller, callee) => {
    callee.services.conversations.setActiveId(caller.id);
    await ringPhone(caller, callee);
    callee.services.conversations.setActiveId(null);
  };

  test('raises no alert for a muted chat', async () => {
    const {alice, bob} = await createCallingContacts(context);
    await bob.services.conversations.setMuted(alice.id, true);
    await ringPhone(alice, bob);

    await cancelCall(alice);

    expect(bob.platform.notifications.alerts).toEqual([]);
  });

  test('raises no alert for the chat that is open behind the call screen', async () => {
    const {alice, bob} = await createCallingContacts(context);
    await ringOverOpenChat(alice, bob);

    await cancelCall(alice);

    expect(bob.platform.notifications.alerts).toEqual([]);
  });

  test('raises an alert for the open chat when the app is in the background', async () => {
    const {alice, bob} = await createCallingContacts(context);
    await ringOverOpenChat(alice, bob);
    bob.platform.appState.setForeground(false);

    await cancelCall(alice);

    expect(await listNotifications(bob)).toMatchObject([
      {body: 'Missed voice call'},
    ]);
  });
});

describe('a call that rings in the background', () => {
  const ringInBackground = async () => {
    const {alice, bob} = await createCallingContacts(context);
    bob.platform.appState.setForeground(false);
    await ringPhone(alice, bob);
    const {id} = await waitForNotification(bob, 'Incoming voice call');
    return {alice, bob, id};
  };

  test('is declined by its Decline action', async () => {
    const {alice, bob, id} = await ringInBackground();

    bob.platform.notifications.press(id, 'decline');

    expect((await waitForCallRecord(alice, 'declined')).isAnswered).toBe(false);
  });

  test('is accepted by its Accept action once the app is visible', async () => {
    const {bob, id} = await ringInBackground();

    bob.platform.notifications.press(id, 'accept');
    expect((await getCall(bob)).state).toBe('ringing');
    bob.platform.appState.setForeground(true);

    await waitForCall(bob, {state: 'connected'});
  });

  test('becomes a missed-call notification when the caller hangs up', async () => {
    const {alice, bob} = await ringInBackground();

    await hangUp(alice);

    await waitForNotification(bob, 'Missed voice call');
    expect(await listNotifications(bob)).toHaveLength(1);
  });
});

describe('the PushGateway', () => {
  test.each(['emitMessage', 'emitMissedCall'])(
    '%s connects without waiting for the backoff',
    async methodName => {
      const bob = await createCallingPhone(context, 'Bob');
      const {platform, services} = bob;
      await waitForRelay(bob);
      const disconnected = new Promise(services.relay.subscribe);
      platform.network.dropSockets();
      await disconnected;
      const createWebSocket = jest.spyOn(platform.network, 'createWebSocket');

      platform.pushGateway[methodName]();

      expect(createWebSocket).toHaveBeenCalledTimes(1);
    },
  );

  test.each([
    [
      'backgroundConnection is turned off',
      ({client}) => client.updateSettings({backgroundConnection: false}),
    ],
    ['the store is erased', ({client}) => client.eraseStore()],
  ])('is unregistered when %s', async (_, unregister) => {
    const bob = await createCallingPhone(context, 'Bob');
    expect(bob.platform.pushGateway.getToken()).not.toBeNull();

    await unregister(bob);

    expect(bob.platform.pushGateway.getToken()).toBeNull();
  });
});

import {waitForMessage} from '../../__tests__/support/phones';
import {waitForGroup} from '../../__tests__/support/groups';
import {
  createNumberedMessages,
  seedMessages,
} from '../../__tests__/support/seedMessages';
import {DAY_MS, MINUTE_MS} from '../../src/durations';
import {MAX_MESSAGE_LENGTH} from '../../src/limits';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {exchangeLinks} from '../support/phoneDriver';

const createHistory = () => [
  {
    body: 'Are you around this week?',
    isOutgoing: true,
    status: 'failed',
    failureReason: 'queue_expired',
    route: null,
    sentAt: Date.now() - 12 * DAY_MS,
  },
  {body: 'Boarding the ferry now', route: 'direct'},
  {body: 'The timetable is at example.com/ferries if you need it'},
  {body: 'سأصل إلى Central Station عند الساعة السابعة، انتظرني هناك'},
  {body: '🙌', isOutgoing: true, route: 'lan'},
];

/** Makes a service's method wait, and resolves with a function that makes it fail. */
const stallMethod = async (phone, serviceName, methodName) => {
  await phone.run(
    ({services}, [service, method]) => {
      const result = new Promise((resolve, reject) => {
        window.rejectStalledCall = reject;
      });
      services[service][method] = () => result;
    },
    [serviceName, methodName],
  );
  return () =>
    phone.run(() => window.rejectStalledCall(new Error('read failed')));
};

/** Sets both clocks back, so that the indicator does not expire during the screenshots. */
const showTyping = async (phone, typist, conversationId) => {
  typist.services.typing.reportKeystroke(conversationId);
  typist.platform.clock.advance(-MINUTE_MS);
  await phone.getButton(/typing…/).waitFor();
  await phone.advanceClock(-MINUTE_MS);
};

test('a conversation and its message menu', async ({
  openPhone,
  createNodePhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await createNodePhone('Maya Okafor');
  await exchangeLinks(sam, maya);
  await seedMessages(sam, maya.id, createHistory());
  await sam.openChat('Maya Okafor');
  await maya.services.messaging.sendText(sam.id, 'Found you. No signal here');
  await sam.longPress(sam.getMessage('Found you'));
  await captureScreen(sam, 'message-menu', {isMain: true});
  await sam.press('Reply');
  await sam.getButton('Cancel reply').waitFor();
  await sam.getField('Message').fill('Nearly there. Save me a bunk!');
  await captureScreen(sam, 'message-reply');
  await sam.press('Send');
  const {id} = await waitForMessage(maya, sam.id, {isOutgoing: false});
  await maya.services.reactions.toggleReaction(sam.id, id, '❤️');
  await sam.longPress(sam.getText('Save me a bunk').last());
  await sam.press('More emoji');
  await sam.getField('Search emoji').waitFor();
  await captureScreen(sam, 'emoji-picker', {isMain: true});
  await sam.getField('Search emoji').fill('tent');
  await sam.press('tent');
  await showTyping(sam, maya, sam.id);
  await captureScreen(sam, 'conversation', {isMain: true});
  await sam.press(/^Reactions:/);
  await captureScreen(sam, 'message-reactions');
  await sam.press('You, Tap to remove');
  await sam.getField('Message').fill('word '.repeat(MAX_MESSAGE_LENGTH / 4));
  await captureScreen(sam, 'message-too-long');
});

test('unread messages, search and chat settings', async ({
  openPhone,
  createNodePhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await createNodePhone('Maya Okafor');
  await exchangeLinks(sam, maya);
  await seedMessages(
    sam,
    maya.id,
    createNumberedMessages(60, number => ({
      status: number > 20 ? 'delivered' : 'read',
      ...(number % 15 === 0 && {
        body: 'I left the trail map at the hut. Maybe Jonas has one?',
      }),
    })),
  );
  await sam.longPress(sam.getButton(/^Maya Okafor,/));
  await captureScreen(sam, 'chat-menu');
  await sam.press('Mute');
  await sam.openChat('Maya Okafor');
  await sam.getButton(/^Scroll to the newest message, 2/).waitFor();
  await captureScreen(sam, 'conversation-unread');
  await sam.press('Back');
  await sam.getField('Search chats').fill('ma');
  await sam.getText('Messages').waitFor();
  await captureScreen(sam, 'chats-search', {isMain: true});
  await sam.openChat('Maya Okafor');
  await sam.press('Contact info');
  await sam.press('Disappearing messages, Off');
  await captureScreen(sam, 'chat-timer');
  await sam.page.getByRole('radio', {name: '1 week'}).click();
  await sam.getButton('Disappearing messages, 1 week').waitFor();
  await sam.press('Search in chat');
  await sam.getField('Search this chat').fill('trail map');
  await sam.press('Older result');
  await captureScreen(sam, 'conversation-search');
});

test('slow and failing storage', async ({openPhone, createNodePhone}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await createNodePhone('Maya Okafor');
  await exchangeLinks(sam, maya);
  await seedMessages(sam, maya.id, createHistory());
  await sam.getField('Search chats').fill('zeppelin');
  await sam.getText('No results').waitFor();
  await captureScreen(sam, 'chats-search-empty');

  // The app logs each failure below, which would fail this test.
  await sam.run(({platform}) => {
    platform.reportError = () => {};
  });
  const failSearch = await stallMethod(sam, 'search', 'findMessages');
  await sam.getField('Search chats').fill('ferry');
  await captureScreen(sam, 'chats-search-loading');
  await failSearch();
  await sam.getText("Couldn't search").waitFor();
  await captureScreen(sam, 'chats-search-error');
  await sam.getField('Search chats').fill('');

  const failLoading = await stallMethod(sam, 'history', 'loadInitial');
  await sam.openChat('Maya Okafor');
  await captureScreen(sam, 'conversation-loading');
  await failLoading();
  await sam.getText("Couldn't open this chat").waitFor();
  await captureScreen(sam, 'conversation-error', {isMain: true});
});

test('a group conversation', async ({openPhone, createNodePhone}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await createNodePhone('Maya Okafor');
  const jonas = await createNodePhone('Jonas Berg');
  await exchangeLinks(maya, sam);
  await exchangeLinks(maya, jonas);
  const groupId = await maya.services.groups.create('Ridge trip', [
    sam.id,
    jonas.id,
  ]);
  await waitForGroup([jonas], groupId);
  await sam.openChat('Ridge trip');
  await maya.services.messaging.sendText(groupId, 'We leave at seven');
  const {id} = await maya.services.messaging.sendText(
    groupId,
    'Who has a stove?',
  );
  await waitForMessage(jonas, groupId, {id});
  await jonas.services.reactions.toggleReaction(groupId, id, '🙋');
  await jonas.services.messaging.sendText(groupId, 'I can bring mine', {
    replyToId: id,
  });
  await sam.getMessage('I can bring mine').waitFor();
  await maya.services.disappearing.setTimer(groupId, DAY_MS / 1000);
  await sam.getText('disappear after 1 day').last().waitFor();
  await sam.sendText('The door code is 4821');
  await showTyping(sam, maya, groupId);
  await captureScreen(sam, 'conversation-group');
  await sam.getField('Message').fill('And the key is under');
  await sam.press('Back');
  await captureScreen(sam, 'chats-typing');
  maya.services.typing.stopTyping(groupId);
  await sam.getText('Draft:').waitFor();
  await captureScreen(sam, 'chats-draft');
});

import {waitUntil} from '../../../dev/waitUntil';
import {HOUR_MS, MINUTE_MS} from '../../../src/durations';
import {setUpOfflinePhone} from '../../support/offlinePhone';
import {listMessages, listTexts} from '../../support/phones';
import {createNumberedMessages, seedMessages} from '../../support/seedMessages';
import {readStoreContents} from '../../support/storeContents';

const context = setUpOfflinePhone();
let phone, mayaId;

beforeEach(async () => {
  phone = context.phone;
  mayaId = await phone.addContact('Maya');
});

const getLifetime = () =>
  phone.services.storage.conversations.get(mayaId).expiresInSeconds;

const receiveTimer = (expiresInSeconds, timerVersion) =>
  phone.receivePayload(mayaId, {
    type: 'timer',
    body: {content: {expiresInSeconds, timerVersion}},
  });

const receiveAndRead = async text => {
  const message = await phone.receiveText(mayaId, text, {expiresInSeconds: 60});
  await phone.services.readReceipts.markAsRead(mayaId);
  return message;
};

const waitForTextCount = count =>
  waitUntil(async () => (await listTexts(phone, mayaId)).length === count);

test('the lifetime of an unread message has not started', async () => {
  const message = await phone.receiveText(mayaId, 'hi', {expiresInSeconds: 60});

  expect(message).toMatchObject({expiresInSeconds: 60, expiresAt: null});
});

test('the lifetime of a queued message has not started', async () => {
  await phone.services.disappearing.setTimer(mayaId, 60);

  await phone.services.messaging.sendText(mayaId, 'hi');

  expect((await listMessages(phone, mayaId)).at(-1)).toMatchObject({
    expiresInSeconds: 60,
    expiresAt: null,
  });
});

test('an expired message leaves its text in no quote, draft or outbox entry', async () => {
  const {id} = await receiveAndRead('door code');
  await phone.services.messaging.sendText(mayaId, 'thanks', {replyToId: id});
  await phone.services.drafts.setReplyTarget(mayaId, id);

  phone.platform.clock.advance(MINUTE_MS);
  await waitForTextCount(1);

  expect(await readStoreContents(phone)).not.toContain('door code');
});

test('a message that expired while the app was closed is removed at launch', async () => {
  await receiveAndRead('door code');
  await phone.client.stop();

  phone.platform.clock.advance(MINUTE_MS);
  await phone.client.start();
  await waitForTextCount(0);

  expect(await readStoreContents(phone)).not.toContain('door code');
});

test('only the messages that are due are removed', async () => {
  const now = phone.platform.clock.now();
  await seedMessages(
    phone,
    mayaId,
    createNumberedMessages(300, number => ({
      expiresAt: now + (number === 7 ? HOUR_MS : MINUTE_MS),
    })),
  );

  phone.platform.clock.advance(MINUTE_MS);
  await waitForTextCount(1);

  expect(await listTexts(phone, mayaId)).toEqual(['Message 7']);
});

test('an older timer does not replace a newer one', async () => {
  await receiveTimer(3600, 2);
  await receiveTimer(30, 1);

  expect(getLifetime()).toBe(3600);
});

test.each([
  [30, null],
  [null, 30],
])('timers of %s and %s with one version converge', async (first, second) => {
  await receiveTimer(first, 5);
  await receiveTimer(second, 5);

  expect(getLifetime()).toBe(30);
});

test('a message carries the timer to a phone that missed the change', async () => {
  await phone.receiveText(mayaId, 'hi', {
    expiresInSeconds: 60,
    timerVersion: 5,
  });

  expect(getLifetime()).toBe(60);
});

test('a timer version at the integer limit is ignored', async () => {
  await receiveTimer(30, Number.MAX_SAFE_INTEGER);

  expect(getLifetime()).toBeNull();
});

import notifee, {EventType} from '@notifee/react-native';
import {Platform} from 'react-native';

import {createNotifications} from '../../src/native/notifications';

jest.mock('@notifee/react-native', () =>
  require('../support/notifeeMock').createNotifeeMock(),
);

const MESSAGE = {
  id: 'chat/1',
  channel: 'messages',
  title: 'Alice',
  body: 'hi',
  lines: ['hello', 'hi'],
  data: {conversationId: '1'},
  isSilent: false,
};

const displayNotification = async fields => {
  await createNotifications().display({...MESSAGE, ...fields});
  return notifee.displayNotification.mock.lastCall[0];
};

beforeEach(() => {
  Platform.OS = 'android';
});

test('markup in a message stays text on Android', async () => {
  const {body} = await displayNotification({body: '<b>a</b> &amp;'});

  expect(body).toBe('&lt;b&gt;a&lt;/b&gt; &amp;amp;');
});

test('a line break is kept on Android', async () => {
  expect((await displayNotification({body: 'a\nb'})).body).toBe('a<br>b');
});

test('text is not escaped on iOS', async () => {
  Platform.OS = 'ios';

  expect((await displayNotification({body: 'a < b'})).body).toBe('a < b');
});

test('a silent update has no sound on iOS', async () => {
  Platform.OS = 'ios';

  expect(
    (await displayNotification({isSilent: true})).ios.sound,
  ).toBeUndefined();
});

test('an incoming call has a full-screen intent', async () => {
  const {android} = await displayNotification({channel: 'incomingCalls'});

  expect(android.fullScreenAction).toEqual({id: 'default'});
});

test("only an incoming call's Accept action launches the activity", async () => {
  const {android} = await displayNotification({channel: 'incomingCalls'});

  expect(android.actions.map(({pressAction}) => pressAction)).toEqual([
    {id: 'decline'},
    {id: 'accept', launchActivity: 'default'},
  ]);
});

test('the press that launched the app reaches the listener', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({notification: MESSAGE});

  const press = await new Promise(createNotifications().onPress);

  expect(press).toEqual({actionId: 'default', data: MESSAGE.data});
});

test('a background action waits for the listener', async () => {
  const notifications = createNotifications();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await handleEvent({
    type: EventType.ACTION_PRESS,
    detail: {notification: MESSAGE, pressAction: {id: 'decline'}},
  });

  expect((await new Promise(notifications.onPress)).actionId).toBe('decline');
});

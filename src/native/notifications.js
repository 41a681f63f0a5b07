import notifee, {AndroidStyle, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';

import {createBufferedEmitter} from '../async/bufferedEmitter';
import {MINUTE_MS} from '../durations';
import {prepareChannel} from './notificationChannels';

/**
 * @typedef {object} LocalNotification All of its text is plain text.
 * @property {string} id A notification replaces the one with the same id.
 * @property {'messages'|'missedCalls'|'incomingCalls'} channel An incoming call has
 *   the actions `accept` and `decline`, and a full-screen intent on Android.
 * @property {string} title
 * @property {string} body
 * @property {string[]} [lines] Shown in place of `body` when expanded.
 * @property {Object<string, string>} data Returned with a press.
 * @property {boolean} isSilent
 *
 * @typedef {object} Notifications
 * @property {(notification: LocalNotification) => Promise<void>} display
 * @property {(id: string) => Promise<boolean>} isDisplayed
 * @property {(id: string) => Promise<void>} cancel
 * @property {() => Promise<void>} cancelAll
 * @property {(listener: (press: {actionId: string, data: object}) => *) => () => void} onPress
 *   Also delivers the press that launched the app.
 */

const CALL_CATEGORY_ID = 'incomingCalls';

const IOS_CALL_CATEGORY = {
  id: CALL_CATEGORY_ID,
  actions: [
    {id: 'accept', title: 'Accept', foreground: true},
    {id: 'decline', title: 'Decline', destructive: true},
  ],
};

const ANDROID_CALL_FIELDS = {
  ongoing: true,
  autoCancel: false,
  // Removes the notification if the process dies while the phone rings.
  timeoutAfter: MINUTE_MS,
  fullScreenAction: {id: 'default'},
  actions: [
    {title: 'Decline', pressAction: {id: 'decline'}},
    {title: 'Accept', pressAction: {id: 'accept', launchActivity: 'default'}},
  ],
};

/** Notifee parses text as HTML on Android, where a newline is only a space. */
const escapeHtml = text =>
  text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');

const displayOnAndroid = async notification => {
  const {id, channel, title, body, lines = [], data, isSilent} = notification;
  await notifee.displayNotification({
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data,
    android: {
      ...(await prepareChannel(channel)),
      ...(channel === CALL_CATEGORY_ID && ANDROID_CALL_FIELDS),
      onlyAlertOnce: isSilent,
      showTimestamp: true,
      style:
        lines.length > 1
          ? {type: AndroidStyle.INBOX, lines: lines.map(escapeHtml)}
          : {type: AndroidStyle.BIGTEXT, text: escapeHtml(body)},
    },
  });
};

const displayOnIos = async ({id, channel, title, body, data, isSilent}) => {
  if (channel === CALL_CATEGORY_ID) {
    await notifee.setNotificationCategories([IOS_CALL_CATEGORY]);
  }
  await notifee.displayNotification({
    id,
    title,
    body,
    data,
    ios: {
      threadId: id,
      categoryId: channel,
      ...(isSilent
        ? {
            interruptionLevel: 'passive',
            foregroundPresentationOptions: {banner: false, list: true},
          }
        : {sound: 'default'}),
    },
  });
};

/** @returns {Notifications} */
export const createNotifications = () => {
  const isAndroid = Platform.OS === 'android';
  const pressed = createBufferedEmitter();

  const emitPress = ({notification, pressAction}) =>
    pressed.emit({
      actionId: pressAction?.id ?? 'default',
      data: notification.data ?? {},
    });
  const handleEvent = async ({type, detail}) => {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      await emitPress(detail);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the launching press as a foreground event.
  if (isAndroid) {
    notifee
      .getInitialNotification()
      .then(initial => initial && emitPress(initial));
  }

  return {
    display: isAndroid ? displayOnAndroid : displayOnIos,
    isDisplayed: async id =>
      (await notifee.getDisplayedNotifications()).some(
        displayed => displayed.id === id,
      ),
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onPress: pressed.subscribe,
  };
};

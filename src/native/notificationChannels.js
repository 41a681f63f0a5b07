import notifee, {
  AndroidCategory,
  AndroidImportance,
} from '@notifee/react-native';

import {LIGHT_PALETTE} from '../assets/palette';

const CHANNELS = {
  messages: {
    name: 'Messages',
    importance: AndroidImportance.HIGH,
    sound: 'default',
    category: AndroidCategory.MESSAGE,
  },
  missedCalls: {
    name: 'Missed calls',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
    category: AndroidCategory.STATUS,
  },
  // It has no sound, because InCallManager plays the ringtone.
  incomingCalls: {
    name: 'Incoming calls',
    importance: AndroidImportance.HIGH,
    category: AndroidCategory.CALL,
  },
  service: {
    name: 'Background connection and ongoing calls',
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
    category: AndroidCategory.SERVICE,
  },
};

/** Creates the Android channel if it is absent, and resolves with the fields of its notifications. */
export const prepareChannel = async channelId => {
  const {category, ...channel} = CHANNELS[channelId];
  await notifee.createChannel({id: channelId, ...channel});
  return {
    channelId,
    category,
    importance: channel.importance,
    smallIcon: 'ic_notification',
    color: LIGHT_PALETTE.colors.accent,
    pressAction: {id: 'default'},
  };
};

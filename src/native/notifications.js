import notifee from '@notifee/react-native';

/**
 * @typedef {object} Notifications
 * @property {() => Promise<void>} cancelAll
 */

/** @returns {Notifications} */
export const createNotifications = () => ({
  cancelAll: () => notifee.cancelAllNotifications(),
});

import {createBufferedEmitter} from '../../src/async/bufferedEmitter';

export const createFakeNotifications = () => {
  const displayed = new Map();
  const pressed = createBufferedEmitter();
  /** Every notification that made a sound, oldest first. */
  const alerts = [];
  return {
    display: async notification => {
      displayed.set(notification.id, notification);
      if (!notification.isSilent) {
        alerts.push(notification);
      }
    },
    isDisplayed: async id => displayed.has(id),
    cancel: async id => {
      displayed.delete(id);
    },
    cancelAll: async () => displayed.clear(),
    onPress: pressed.subscribe,

    alerts,
    displayed,
    press: (id, actionId = 'default') => {
      const {data} = displayed.get(id);
      displayed.delete(id);
      return pressed.emit({actionId, data});
    },
  };
};

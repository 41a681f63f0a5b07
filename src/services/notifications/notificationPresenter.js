import {createSerialQueue} from '../../async/serialQueue';
import {SECOND_MS} from '../../durations';
import {getContactName} from '../../text/names';
import {INCOMING_CALL_ID, arePreviewsEnabled} from './notificationContent';

/** A burst of messages in one chat, such as a backlog, makes one sound. */
const MIN_SOUND_INTERVAL_MS = 3 * SECOND_MS;

/** Displays, updates and cancels notifications in order, as the settings and the permission allow. */
export const createNotificationPresenter = services => {
  const {platform, scope, storage, selfId} = services;
  const {clock, notifications, permissions} = platform;
  const runSerially = createSerialQueue();
  const pendingRefreshes = new Map();
  const soundTimes = new Map();
  const people = {
    selfId,
    getName: id =>
      id === selfId ? 'You' : getContactName(storage.contacts.get(id)),
  };

  const applyRefresh = async id => {
    const {describe, isNew} = pendingRefreshes.get(id);
    pendingRefreshes.delete(id);
    const settings = storage.settings.get();
    // A ringing phone always shows why it rings.
    const notification =
      (settings.notify || id === INCOMING_CALL_ID) &&
      (await permissions.check('notifications')) === 'granted' &&
      (await describe({people, hasPreview: arePreviewsEnabled(settings)}));
    if (!notification) {
      soundTimes.delete(id);
      await notifications.cancel(id);
    } else if (
      (isNew || (await notifications.isDisplayed(id))) &&
      !scope.isClosed()
    ) {
      const isSilent =
        !isNew ||
        clock.now() - (soundTimes.get(id) ?? 0) < MIN_SOUND_INTERVAL_MS;
      if (!isSilent) {
        soundTimes.set(id, clock.now());
      }
      await notifications.display({...notification, isSilent});
    }
  };

  return {
    /**
     * Replaces notification `id` with `describe({people, hasPreview})`; null cancels
     * it. Without `isNew` it makes no sound, and a dismissed one stays dismissed.
     * Refreshes of one id that wait together are merged.
     */
    refresh: (id, describe, {isNew = false} = {}) => {
      const pending = pendingRefreshes.get(id);
      pendingRefreshes.set(id, {describe, isNew: pending?.isNew || isNew});
      if (!pending) {
        runSerially(() => scope.runTask(() => applyRefresh(id)));
      }
    },

    onSettingsChanged: listener =>
      scope.addCleanup(storage.settings.subscribe(listener)),
  };
};

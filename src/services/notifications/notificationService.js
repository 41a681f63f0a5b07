import {createEmitter} from '../../async/emitter';
import {startBackgroundDelivery} from './backgroundDelivery';
import {startIncomingCallAlerts, startMissedCallAlerts} from './callAlerts';
import {startMessageAlerts} from './messageAlerts';
import {createNotificationPresenter} from './notificationPresenter';

/** Raises notifications and handles presses on them. It needs no mounted screen. */
export const createNotificationService = services => {
  const {platform, scope, calls} = services;
  const {appState, notifications} = platform;
  const targetChanged = createEmitter();
  const presenter = createNotificationPresenter(services);
  let pendingTarget = null;

  const setPendingTarget = target => {
    pendingTarget = target;
    targetChanged.emit();
  };

  const waitForForeground = () =>
    appState.isForeground() ||
    new Promise(resolve => {
      const unsubscribe = scope.addCleanup(
        appState.subscribe(isForeground => {
          if (isForeground) {
            unsubscribe();
            resolve();
          }
        }),
      );
    });

  const handleCallPress = async (actionId, callId) => {
    if (actionId === 'accept') {
      // The action also opens the app; only then can it use the microphone.
      await waitForForeground();
    }
    if (calls.getCall()?.id !== callId) {
      return;
    }
    if (actionId === 'accept') {
      await calls.accept();
    } else if (actionId === 'decline') {
      calls.hangUp();
    }
  };

  const handlePress = async ({actionId, data}) => {
    if (actionId === 'hangUp') {
      calls.hangUp();
    } else if (data.callId) {
      await handleCallPress(actionId, data.callId);
    } else if (data.conversationId || data.tab) {
      calls.dismiss();
      setPendingTarget(data);
      await calls.setMinimized(true);
    }
  };

  startMessageAlerts(services, presenter);
  startMissedCallAlerts(services, presenter);
  startIncomingCallAlerts(services, presenter);

  return {
    start: () => {
      startBackgroundDelivery(services);
      scope.addCleanup(
        notifications.onPress(press => scope.runTask(() => handlePress(press))),
      );
    },

    /** The `{conversationId}` or `{tab}` of a pressed notification, until the navigator has opened it. */
    getPendingTarget: () => pendingTarget,
    clearPendingTarget: () => setPendingTarget(null),
    subscribe: targetChanged.subscribe,
  };
};

import notifee, {AndroidForegroundServiceType} from '@notifee/react-native';
import {AppState, Platform} from 'react-native';

import {createEmitter} from '../async/emitter';
import {createSerialQueue} from '../async/serialQueue';
import {prepareChannel} from './notificationChannels';

const {
  FOREGROUND_SERVICE_TYPE_MICROPHONE,
  FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
} = AndroidForegroundServiceType;

/** In order of precedence. */
const PURPOSES = {
  call: {
    title: 'Call in progress',
    body: 'Tap to open Lanyard',
    foregroundServiceTypes: [
      FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
      FOREGROUND_SERVICE_TYPE_MICROPHONE,
    ],
    actions: [{title: 'Hang up', pressAction: {id: 'hangUp'}}],
  },
  connection: {
    title: 'Ready for messages and calls',
    body: 'Lanyard stays connected in the background',
    foregroundServiceTypes: [FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING],
  },
};

const displayServiceNotification = async ({title, body, ...androidFields}) =>
  notifee.displayNotification({
    id: 'foreground-service',
    title,
    body,
    android: {
      ...(await prepareChannel('service')),
      ...androidFields,
      asForegroundService: true,
      ongoing: true,
      autoCancel: false,
    },
  });

/**
 * Android's one foreground service, which keeps the process, its sockets and its
 * JavaScript timers running with no activity. It does nothing on iOS.
 */
export const createForegroundService = () => {
  const isAvailable = Platform.OS === 'android';
  const started = createEmitter();
  const runSerially = createSerialQueue();
  const requirements = {};
  let runningPurpose;
  let finishTask = null;

  const applyRequirements = async () => {
    const purpose = Object.keys(PURPOSES).find(name => requirements[name]);
    // Only a visible app may start the service or add the microphone type.
    const isPermitted =
      !purpose ||
      runningPurpose === 'call' ||
      AppState.currentState === 'active';
    if (!isAvailable || purpose === runningPurpose || !isPermitted) {
      return;
    }
    if (purpose) {
      await displayServiceNotification(PURPOSES[purpose]);
    } else {
      await notifee.stopForegroundService();
      finishTask?.();
    }
    runningPurpose = purpose;
  };
  const scheduleUpdate = () =>
    runSerially(applyRequirements).catch(console.error);

  // React Native runs timers in the background while this task's promise is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishTask = resolve;
        started.emit();
      }),
  );
  AppState.addEventListener('change', scheduleUpdate);

  return {
    isAvailable,
    /** @param {'call'|'connection'} purpose */
    setRequired: (purpose, isRequired) => {
      requirements[purpose] = isRequired;
      return scheduleUpdate();
    },
    onStarted: started.subscribe,
  };
};

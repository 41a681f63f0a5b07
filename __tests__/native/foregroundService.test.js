import notifee, {AndroidForegroundServiceType} from '@notifee/react-native';
import {AppState, Platform} from 'react-native';

import {waitUntil} from '../../dev/waitUntil';
import {createForegroundService} from '../../src/native/foregroundService';
import {createPushGateway} from '../../src/native/pushGateway';

jest.mock('@notifee/react-native', () =>
  require('../support/notifeeMock').createNotifeeMock(),
);

const MESSAGING =
  AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING;
const MICROPHONE =
  AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE;

const listRequestedTypes = () =>
  notifee.displayNotification.mock.calls.map(
    ([{android}]) => android.foregroundServiceTypes,
  );

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  AppState.currentState = 'active';
});

test('the microphone type lasts only as long as the call', async () => {
  const service = createForegroundService();

  await service.setRequired('connection', true);
  await service.setRequired('call', true);
  AppState.currentState = 'background';
  await service.setRequired('call', false);

  expect(listRequestedTypes()).toEqual([
    [MESSAGING],
    [MESSAGING, MICROPHONE],
    [MESSAGING],
  ]);
});

test('the service starts only once the app is visible', async () => {
  AppState.currentState = 'background';
  await createForegroundService().setRequired('connection', true);
  expect(listRequestedTypes()).toEqual([]);

  AppState.currentState = 'active';
  AppState.addEventListener.mock.lastCall[1]('active');

  await waitUntil(() => listRequestedTypes().length === 1);
});

test('unregistering the PushGateway stops the service', async () => {
  const gateway = createPushGateway(createForegroundService());
  await gateway.register('device');

  await gateway.unregister();

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('the PushGateway starts nothing on iOS', async () => {
  Platform.OS = 'ios';
  const gateway = createPushGateway(createForegroundService());

  await gateway.register('device');

  expect(gateway.canDeliverInBackground).toBe(false);
  expect(listRequestedTypes()).toEqual([]);
});

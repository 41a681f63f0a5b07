/** Notifee with its native calls mocked. Its own validators still check every notification and channel. */
export const createNotifeeMock = () => {
  const requireNotifee = path =>
    jest.requireActual(`@notifee/react-native/dist/${path}`);
  const validateAndroidFields = requireNotifee(
    'validators/validateAndroidNotification',
  ).default;
  const validateIosFields = requireNotifee(
    'validators/validateIOSNotification',
  ).default;
  return {
    __esModule: true,
    ...requireNotifee('types/Notification'),
    ...requireNotifee('types/NotificationAndroid'),
    default: {
      createChannel: jest.fn(
        requireNotifee('validators/validateAndroidChannel').default,
      ),
      displayNotification: jest.fn(async ({android, ios}) =>
        android ? validateAndroidFields(android) : validateIosFields(ios),
      ),
      getInitialNotification: jest.fn(async () => null),
      onBackgroundEvent: jest.fn(),
      onForegroundEvent: jest.fn(),
      registerForegroundService: jest.fn(),
      setNotificationCategories: jest.fn(),
      stopForegroundService: jest.fn(),
    },
  };
};

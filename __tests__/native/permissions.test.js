import {check, checkNotifications, request} from 'react-native-permissions';

import {createPermissions} from '../../src/native/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])("the library's result %s is the status %s", async (result, expected) => {
  check.mockResolvedValue(result);

  expect(await createPermissions().check('camera')).toBe(expected);
});

test('a permission whose request was denied is no longer undetermined', async () => {
  check.mockResolvedValue('denied');
  request.mockResolvedValue('denied');
  const permissions = createPermissions();

  await permissions.request('microphone');

  expect(await permissions.check('microphone')).toBe('denied');
});

test('notifications are checked through their own function', async () => {
  check.mockResolvedValue('granted');
  checkNotifications.mockResolvedValue({status: 'blocked'});

  expect(await createPermissions().check('notifications')).toBe('denied');
});

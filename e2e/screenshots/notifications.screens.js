import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {exchangeLinks} from '../support/phoneDriver';

test('the notification prompt and settings', async ({
  openPhone,
  createNodePhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  await exchangeLinks(sam, await createNodePhone('Maya Okafor'));
  await captureScreen(sam, 'notification-prompt');
  await sam.openTab('Settings');
  await sam.press(/^Notifications/);
  await captureScreen(sam, 'notifications-not-requested');
  await sam.press('Allow notifications');
  await captureScreen(sam, 'notifications', {isMain: true});
  await sam.setPermission('notifications', 'denied');
  await captureScreen(sam, 'notifications-denied');
  await sam.setPermission('notifications', 'granted');
  await sam.press('Back');
  await sam.run(({platform}) => {
    platform.pushGateway.canDeliverInBackground = false;
  });
  await sam.press(/^Notifications/);
  await captureScreen(sam, 'notifications-iphone');
});

import {joinWifi, waitForLanLink} from '../../__tests__/support/wifi';
import {MINUTE_MS} from '../../src/durations';
import {SEARCH_DURATION_MS} from '../../src/services/lan/lanService';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {exchangeLinks} from '../support/phoneDriver';

test('LAN permission', async ({openPhone, createNodePhone}) => {
  const sam = await openPhone('Sam Rivera');
  await sam.setPermission('localNetwork', 'undetermined');
  await exchangeLinks(sam, await createNodePhone('Jonas Berg'));
  await captureScreen(sam, 'lan-explanation', {isMain: true});
  await sam.pressInDialog('Not now');
  await sam.setOnline(false);
  await captureScreen(sam, 'lan-banner-set-up');
  await sam.press('Set up');
  await captureScreen(sam, 'lan-screen-set-up');
  await sam.setPermission('localNetwork', 'denied');
  await captureScreen(sam, 'lan-screen-denied');
  await sam.press('Back');
  await sam.openChat('Jonas Berg');
  await sam.sendText('Which deck are you on?');
  await captureScreen(sam, 'lan-banner-denied', {isMain: true});
});

test('LAN search', async ({openPhone, createNodePhone}) => {
  const sam = await openPhone('Sam Rivera');
  await sam.setPermission('notifications', 'granted');
  await exchangeLinks(sam, await createNodePhone('Jonas Berg'));
  await sam.advanceClock(SEARCH_DURATION_MS);
  await captureScreen(sam, 'lan-quiet-notice');
  await sam.openTab('Contacts');
  await captureScreen(sam, 'lan-contacts-none');
  await sam.openTab('Chats');
  await sam.setOnline(false);
  await captureScreen(sam, 'lan-banner-no-contacts');
  await sam.press('Help');
  await captureScreen(sam, 'lan-screen-no-contacts', {isMain: true});
  await sam.press('Search again');
  // Keeps the search running for the screenshots.
  await sam.advanceClock(-MINUTE_MS);
  await captureScreen(sam, 'lan-screen-searching');
  await sam.press('Back');
  await captureScreen(sam, 'lan-banner-searching');
});

test('LAN contacts', async ({openPhone, createNodePhone}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await createNodePhone('Maya Okafor');
  await exchangeLinks(sam, maya);
  await exchangeLinks(sam, await createNodePhone('Jonas Berg'));
  await sam.run(({platform}) =>
    platform.network.setState({isOnline: false, hasWifi: false}),
  );
  await captureScreen(sam, 'lan-banner-no-wifi');
  await sam.openTab('Contacts');
  await sam.press(/^On this network/);
  await captureScreen(sam, 'lan-screen-no-wifi');
  await sam.updateSettings({lanMode: false});
  await captureScreen(sam, 'lan-screen-off');
  await sam.updateSettings({lanMode: true});
  await joinWifi(sam, maya);
  await waitForLanLink(sam, maya);
  await captureScreen(sam, 'lan-screen-connected');
  await sam.press('Back');
  await captureScreen(sam, 'lan-contacts', {isMain: true});
});

import {seedPhones} from '../../dev/seed/seedPhones';
import {joinWifi, waitForLanLink} from '../../__tests__/support/wifi';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

const openSnapshot = async (openPhone, snapshot) => {
  const phone = await openPhone();
  await phone.run(
    ({restoreSnapshot}, value) => restoreSnapshot(value),
    snapshot,
  );
  await phone.setPermission('notifications', 'granted');
  phone.id = await phone.run(({services}) => services.selfId);
  return phone;
};

test('every tab of a test login', async ({openPhone, backend}) => {
  const snapshots = await seedPhones(backend);
  const sam = await openSnapshot(openPhone, snapshots.sam);
  const maya = await openSnapshot(openPhone, snapshots.maya);
  await joinWifi(sam, maya);
  await waitForLanLink(sam, maya);

  await captureScreen(sam, 'overview-chats', {isMain: true});
  await sam.openChat('Maya Okafor');
  await sam.getMessage('And it still works').waitFor();
  await captureScreen(sam, 'overview-conversation');
  await sam.press('Back');
  await sam.openTab('Feed');
  await sam.getText('Two days, one ridge').waitFor();
  for (const name of ['Calls', 'Contacts', 'Feed', 'Settings']) {
    await sam.openTab(name);
    await captureScreen(sam, `overview-${name.toLowerCase()}`, {
      isMain: ['Contacts', 'Settings'].includes(name),
    });
  }
});

test('Appearance and About', async ({openPhone}) => {
  const sam = await openPhone('Sam Rivera');
  await sam.openTab('Settings');
  await sam.press('About');
  await captureScreen(sam, 'about');
  await sam.press('Back');
  await captureScreen(sam, 'settings-end');
  await sam.press('Appearance');
  await captureScreen(sam, 'appearance', {isMain: true});
  await sam.page.getByRole('radio', {name: 'Forest'}).click();
  await captureScreen(sam, 'appearance-forest');
});

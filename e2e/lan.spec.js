import {joinWifi} from '../__tests__/support/wifi';
import {SEARCH_DURATION_MS} from '../src/services/lan/lanService';
import {expect, test} from './support/fixtures';
import {exchangeLinks} from './support/phoneDriver';

const DENIED_TEXT = 'LAN unavailable: allow local network access';
const NO_CONTACTS_TEXT = 'No contacts found on this network';

const joinWifiWithoutInternet = async (...phones) => {
  await Promise.all(phones.map(phone => phone.setOnline(false)));
  return joinWifi(...phones);
};

const joinWifiWithoutPermission = async (phone, contact) => {
  await phone.setPermission('localNetwork', 'denied');
  await exchangeLinks(phone, contact);
  await joinWifiWithoutInternet(phone, contact);
};

const getRouteMark = (phone, text, route) =>
  phone.getMessage(text).getByRole('img', {name: new RegExp(`, ${route}`)});

test('acceptance 3: with internet off, a text arrives with the LAN badge', async ({
  openPhone,
}) => {
  const alice = await openPhone('Alice');
  const bob = await openPhone('Bob');
  await exchangeLinks(alice, bob);
  await joinWifiWithoutInternet(alice, bob);

  await alice.openChat('Bob');
  await alice.sendText('hi');
  await bob.openChat('Alice');

  await expect(getRouteMark(bob, 'hi', 'LAN')).toBeVisible();
  await expect(bob.getText(/^LAN$/)).toHaveCount(1);
});

test('acceptance 4: with the permission denied, the chat shows the "LAN unavailable" banner', async ({
  openPhone,
  createNodePhone,
}) => {
  const alice = await openPhone('Alice');
  await joinWifiWithoutPermission(alice, await createNodePhone('Bob'));

  await alice.openChat('Bob');

  await expect(alice.getField('Message')).toBeVisible();
  await expect(alice.getText(DENIED_TEXT)).toHaveCount(1);
  await expect(alice.getButton('Open settings')).toBeVisible();
});

test('granting the permission in system settings sends the queued message', async ({
  openPhone,
  createNodePhone,
}) => {
  const alice = await openPhone('Alice');
  await joinWifiWithoutPermission(alice, await createNodePhone('Bob'));
  await alice.openChat('Bob');
  await alice.sendText('hi');
  await expect(getRouteMark(alice, 'hi', 'Queued')).toBeVisible();

  await alice.setPermission('localNetwork', 'granted');

  await expect(getRouteMark(alice, 'hi', 'LAN, Delivered')).toBeVisible();
  await expect(alice.getText(DENIED_TEXT)).toHaveCount(0);
});

test('the first contact brings the explanation, and Continue finds them', async ({
  openPhone,
  createNodePhone,
}) => {
  const alice = await openPhone('Alice');
  const bob = await createNodePhone('Bob');
  await alice.setPermission('localNetwork', 'undetermined');
  await joinWifi(alice, bob);
  await exchangeLinks(alice, bob);

  await alice.pressInDialog('Continue');
  await alice.openTab('Contacts');

  await expect(
    alice.page.getByRole('heading', {name: 'On this network'}),
  ).toBeVisible();
});

test('behind a router that isolates clients, the badge reads Relay', async ({
  openPhone,
  createNodePhone,
}) => {
  const alice = await openPhone('Alice');
  const bob = await createNodePhone('Bob');
  await bob.client.updateSettings({hideIpAddress: true});
  (await joinWifi(alice, bob)).setIsolating(true);
  await exchangeLinks(alice, bob);

  await alice.openChat('Bob');
  await alice.sendText('hi');

  await expect(getRouteMark(alice, 'hi', 'Relay, Delivered')).toBeVisible();
});

test('a dismissed "No contacts found" line returns when the internet goes', async ({
  openPhone,
  createNodePhone,
}) => {
  const alice = await openPhone('Alice');
  await alice.setPermission('notifications', 'granted');
  await exchangeLinks(alice, await createNodePhone('Bob'));
  await alice.advanceClock(SEARCH_DURATION_MS);
  await alice.press('Hide on this network');
  await expect(alice.getText(NO_CONTACTS_TEXT)).toBeHidden();

  await alice.setOnline(false);

  await expect(alice.getText(NO_CONTACTS_TEXT)).toBeVisible();
});

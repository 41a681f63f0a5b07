import {countRelayedEnvelopes, enableDirect} from '../__tests__/support/direct';
import {listTexts} from '../__tests__/support/phones';
import {openConnectionSheet, openMessageInfo} from './support/connectionSteps';
import {expect, test} from './support/fixtures';
import {exchangeLinks} from './support/phoneDriver';

test('acceptance 7: with diagnostics off, five messages leave the list empty', async ({
  openPhone,
  createNodePhone,
}) => {
  const alice = await openPhone('Alice');
  const bob = await createNodePhone('Bob');
  await exchangeLinks(alice, bob);
  const texts = ['one', 'two', 'three', 'four', 'five'];
  await alice.openChat('Bob');
  for (const text of texts) {
    await alice.sendText(text);
    await alice.getMessage(text).waitFor();
  }
  await expect.poll(() => listTexts(bob, alice.id)).toEqual(texts);

  await alice.press('Back');
  await alice.openTab('Settings');
  await alice.press('Route attempts');

  await expect(alice.getText('Nothing recorded')).toBeVisible();
  await alice.press('Turn on');
  await expect(alice.getText('No attempts yet')).toBeVisible();
});

test('two phones chat over a data channel, and no envelope reaches the server', async ({
  openPhone,
  backend,
}) => {
  const alice = await openPhone('Alice');
  const bob = await openPhone('Bob');
  await exchangeLinks(alice, bob);
  await enableDirect(alice, bob);
  await alice.openChat('Bob');
  await bob.openChat('Alice');
  await alice.getButton('Connection: Direct').waitFor();
  await bob.getButton('Connection: Direct').waitFor();
  const countBefore = await countRelayedEnvelopes(backend);

  await alice.sendText('Are you there?');
  await expect(bob.getMessage('Are you there?')).toBeVisible();
  await bob.sendText('Yes');
  await openMessageInfo(alice, 'Yes');

  await expect(
    alice.getText('Phone to phone, over the internet'),
  ).toBeVisible();
  expect(await countRelayedEnvelopes(backend)).toBe(countBefore);
});

test("the connection sheet's action turns Direct back on", async ({
  openPhone,
}) => {
  const alice = await openPhone('Alice');
  const bob = await openPhone('Bob');
  await exchangeLinks(alice, bob);
  await enableDirect(alice, bob);
  await alice.updateSettings({hideIpAddress: true});
  await alice.openChat('Bob');
  await openConnectionSheet(alice);
  await expect(alice.getText('Off, to hide your IP address')).toBeVisible();

  await alice.pressInDialog('Turn on');

  await expect(alice.getText('Connected directly to Bob')).toBeVisible();
});

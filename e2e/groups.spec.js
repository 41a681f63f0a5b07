import {getGroup, waitForGroup} from '../__tests__/support/groups';
import {waitForMessage} from '../__tests__/support/phones';
import {expect, test} from './support/fixtures';
import {openNewGroup, selectContacts} from './support/groups';
import {exchangeLinks} from './support/phoneDriver';

const chooseFromMenu = async (phone, text, action) => {
  await phone.longPress(
    phone.getMessage(text).filter({hasNot: phone.page.getByTestId('quote')}),
  );
  await phone.pressInDialog(action);
  // The menu traps the keyboard focus until it has closed.
  await expect(phone.page.getByRole('dialog')).toBeHidden();
};

test('acceptance 9: a reply shows its quote, and only the second reaction remains', async ({
  openPhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await openPhone('Maya Okafor');
  const jonas = await openPhone('Jonas Berg');
  await exchangeLinks(sam, maya);
  await exchangeLinks(sam, jonas);
  await openNewGroup(sam);
  await selectContacts(sam, ['Maya Okafor', 'Jonas Berg']);
  await sam.press('Next');
  await sam.getField('Group name').fill('Ridge trip');
  await sam.press('Create group');
  await sam.sendText('Meet at the hut?');
  await maya.openChat('Ridge trip');
  await jonas.openChat('Ridge trip');

  await chooseFromMenu(maya, 'Meet at the hut?', 'Reply');
  await maya.getButton('Cancel reply').waitFor();
  await maya.sendText('On my way');
  // Each change moves Maya's messages, so it must show before the next long press.
  await maya.getMessage('On my way').waitFor();
  await chooseFromMenu(maya, 'Meet at the hut?', 'React with 👍');
  await expect(maya.getButton('Reactions: 👍 1')).toBeVisible();
  await expect(jonas.getButton('Reactions: 👍 1')).toBeVisible();
  await chooseFromMenu(maya, 'Meet at the hut?', 'React with ❤️');

  for (const phone of [sam, maya, jonas]) {
    await expect(
      phone.getMessage('On my way').getByTestId('quote'),
    ).toContainText('Meet at the hut?');
    await expect(phone.getButton('Reactions: ❤️ 1')).toBeVisible();
    await expect(phone.getText('👍')).toHaveCount(0);
  }
});

test('an admin renames, adds, promotes and removes in Group Info', async ({
  openPhone,
  createNodePhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await createNodePhone('Maya Okafor');
  const jonas = await createNodePhone('Jonas Berg');
  await exchangeLinks(sam, maya);
  await exchangeLinks(sam, jonas);
  const groupId = await sam.run(
    ({services}, id) => services.groups.create('Ridge trip', [id]),
    maya.id,
  );
  await sam.openChat('Ridge trip');
  await sam.press('Group info');

  await sam.press('Rename group');
  await sam.getField('Group name').fill('Hut trip');
  await sam.pressInDialog('Save');
  await sam.press('Add members');
  await selectContacts(sam, ['Jonas Berg']);
  await sam.press('Add to group');
  await sam.press('Jonas Berg');
  await sam.pressInDialog('Make admin');
  await sam.getText('Make Jonas Berg an admin?').waitFor();
  await sam.pressInDialog('Make admin');
  await sam.getButton('Jonas Berg, Admin').waitFor();
  await sam.press('Maya Okafor');
  await sam.pressInDialog('Remove from group');
  await sam.pressInDialog('Remove');

  await expect
    .poll(() => getGroup(jonas, groupId))
    .toMatchObject({
      title: 'Hut trip',
      memberIds: [sam.id, jonas.id],
      adminIds: [sam.id, jonas.id],
    });
});

test("Accept in the group releases the copy for a non-contact's new key", async ({
  openPhone,
  createNodePhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await createNodePhone('Maya Okafor');
  const oldPhone = await createNodePhone('Jonas Berg');
  await exchangeLinks(maya, sam);
  await exchangeLinks(maya, oldPhone);
  const groupId = await maya.services.groups.create('Ridge trip', [
    sam.id,
    oldPhone.id,
  ]);
  await waitForGroup([oldPhone], groupId);
  await oldPhone.services.messaging.sendText(groupId, 'New phone tomorrow');
  await sam.openChat('Ridge trip');
  await sam.getMessage('New phone tomorrow').waitFor();
  await oldPhone.stop();
  const jonas = await createNodePhone('Jonas Berg', {email: oldPhone.email});

  await sam.sendText('Welcome back');
  await expect(sam.getText("Jonas's encryption key changed")).toBeVisible();
  await waitForMessage(maya, groupId, {body: 'Welcome back'});
  await sam.press('Accept');

  await waitForMessage(jonas, groupId, {body: 'Welcome back'});
});

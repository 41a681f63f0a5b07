import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {openNewGroup, selectContacts} from '../support/groups';
import {exchangeLinks} from '../support/phoneDriver';

const NAMES = [
  'Maya Okafor',
  'Jonas Berg',
  'Priya Nair',
  'Leila Haddad',
  'Tomás Ferreira de Albuquerque e Sousa',
  'Noor Rahman',
  'Kenji Watanabe',
  'Ingrid Solheim',
];

test('creating and managing a group', async ({openPhone, createNodePhone}) => {
  const sam = await openPhone('Sam Rivera');
  for (const name of NAMES) {
    await exchangeLinks(sam, await createNodePhone(name));
  }
  await sam.press('New chat');
  await captureScreen(sam, 'new-chat');
  await sam.press('Back');
  await openNewGroup(sam);
  await captureScreen(sam, 'new-group');
  await selectContacts(sam, NAMES.slice(0, 2));
  await captureScreen(sam, 'new-group-selected', {isMain: true});
  await sam.press('Next');
  await sam.getField('Group name').fill('Ridge trip '.repeat(6));
  await sam.press('Create group');
  await captureScreen(sam, 'group-name-too-long');
  await sam.getField('Group name').fill('Ridge trip');
  await captureScreen(sam, 'group-name');
  await sam.press('Create group');
  await sam.press('Group info');
  await captureScreen(sam, 'group-info', {isMain: true});
  await sam.press('Maya Okafor');
  await captureScreen(sam, 'group-member-menu');
  await sam.pressInDialog('Remove from group');
  await sam.getButton('Remove').waitFor();
  await captureScreen(sam, 'group-remove-confirmation');
  await sam.pressInDialog('Cancel');
  await sam.press('Rename group');
  await sam
    .getField('Group name')
    .fill('Ridge trip and everyone who came to the hut 🏔️');
  await captureScreen(sam, 'group-rename');
  await sam.pressInDialog('Save');
  await sam.press('Add members');
  await selectContacts(sam, NAMES.slice(2));
  await captureScreen(sam, 'group-add-members');
  await sam.press('Add to group');
  await sam.press('Add members');
  await captureScreen(sam, 'group-add-members-empty');
  await sam.press('Back');
  await sam.press('See all 9 members');
  await captureScreen(sam, 'group-members');
  await sam.press('Back');
  await sam.press('Leave group');
  await captureScreen(sam, 'group-leave-confirmation');
  await sam.pressInDialog('Leave');
  await sam.getText('You left this group').last().scrollIntoViewIfNeeded();
  await captureScreen(sam, 'group-info-left');
});

test('a request, a key change and a removal', async ({
  openPhone,
  createNodePhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await createNodePhone('Maya Okafor');
  const jonas = await createNodePhone('Jonas Berg');
  const {contacts, groups, messaging} = maya.services;
  await exchangeLinks(maya, jonas);
  await contacts.addFromDirectory(sam.id);
  const groupId = await groups.create('Hut', [jonas.id, sam.id]);
  await groups.rename(groupId, 'Ridge trip');
  await groups.promoteMember(groupId, jonas.id);
  await messaging.sendText(groupId, 'The hut has three beds left for Friday.');
  await sam.openChat('Ridge trip');
  await captureScreen(sam, 'group-request');
  await sam.press('Accept');
  await jonas.services.messaging.sendText(groupId, "Book them, I'll drive.");
  await sam.getMessage('Book them').waitFor();
  await sam.sendText('Count me in!');
  await captureScreen(sam, 'group-conversation', {isMain: true});
  await jonas.stop();
  await createNodePhone('Jonas Berg', {email: jonas.email});
  await sam.sendText('What time do we leave?');
  await sam.getButton('Verify').waitFor();
  await captureScreen(sam, 'group-key-change', {isMain: true});
  await groups.removeMember(groupId, sam.id);
  await sam.getText('removed you from this group').waitFor();
  await captureScreen(sam, 'group-removed');
  await sam.longPress(sam.getMessage('Book them'));
  await captureScreen(sam, 'message-menu-read-only');
});

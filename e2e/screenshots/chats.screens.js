import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {exchangeLinks} from '../support/phoneDriver';

test('chats, contacts and a request', async ({openPhone, createNodePhone}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await createNodePhone('Maya Okafor');
  const jonas = await createNodePhone('Jonas Berg');
  await exchangeLinks(sam, maya);
  await maya.services.messaging.sendText(
    sam.id,
    'Found you. No signal here at all',
  );
  await jonas.services.contacts.addFromLink(
    await sam.run(({services}) => services.contacts.getOwnLink()),
  );
  await jonas.services.messaging.sendText(
    sam.id,
    'Hi Sam, we met on the ferry. Maya gave me your link.',
  );
  await sam.getText('we met on the ferry').waitFor();
  await captureScreen(sam, 'chats', {isMain: true});
  await sam.openTab('Contacts');
  await captureScreen(sam, 'contacts', {isMain: true});
  await sam.openTab('Chats');
  await sam.openChat('Jonas Berg');
  await captureScreen(sam, 'contact-request');
  await sam.press('Block');
  await captureScreen(sam, 'block-confirmation');
  await sam.pressInDialog('Cancel');
  await sam.press('Accept');
  await sam.sendText('Good to hear from you!');
  await captureScreen(sam, 'contact-request-accepted');
});

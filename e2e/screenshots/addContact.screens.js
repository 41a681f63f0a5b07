import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

test('scanning, pasting and previewing a contact link', async ({
  openPhone,
  createNodePhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await createNodePhone('Maya Okafor');
  const link = maya.services.contacts.getOwnLink();
  const capturePreview = async (url, name) => {
    await sam.run(({platform}, text) => platform.linking.receiveUrl(text), url);
    await captureScreen(sam, `contact-preview-${name}`);
    await sam.press('Back');
  };

  await sam.press('Add Contact');
  await sam.press('Scan a code');
  await captureScreen(sam, 'scan-explanation');
  await sam.press('Continue');
  await captureScreen(sam, 'scan', {isMain: true});
  await sam.showCodeToCamera('https://example.com/menu');
  await captureScreen(sam, 'scan-other-code');
  await sam.setPermission('camera', 'denied');
  await captureScreen(sam, 'scan-denied');

  await sam.press('Paste a link instead');
  await captureScreen(sam, 'paste-link');
  await sam.getField('Contact link').fill(link.slice(0, 120));
  await sam.press('Continue');
  await captureScreen(sam, 'paste-link-truncated');
  await sam.getField('Contact link').fill(link);
  await sam.press('Continue');
  await captureScreen(sam, 'contact-preview', {isMain: true});
  await sam.press('Add');
  await sam.getField('Message').waitFor();

  await capturePreview(link, 'existing');
  await capturePreview(link.slice(0, 120), 'invalid');
  await sam.setOnline(false);
  const newMaya = await createNodePhone('Maya Okafor', {email: maya.email});
  await capturePreview(newMaya.services.contacts.getOwnLink(), 'replaces-key');
  await sam.run(({services}, id) => services.contacts.block(id), maya.id);
  await capturePreview(link, 'blocked');
});

import {expect, test} from './support/fixtures';

// A phone's pixel density; at 1 a QR module is not a whole number of pixels wide.
const HIGH_DENSITY = {deviceScaleFactor: 3};

test("acceptance 2: A scans B's QR code and taps Add, and B appears in A's Contacts", async ({
  openPhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await openPhone('Maya Okafor', HIGH_DENSITY);
  await maya.press('Add Contact');

  await sam.press('Add Contact');
  await sam.press('Scan a code');
  await sam.press('Continue');
  await sam.showCodeToCamera(await maya.readQrCode('Your QR code'));
  await sam.press('Add');
  await sam.getField('Message').waitFor();
  await sam.press('Back');
  await sam.openTab('Contacts');

  await expect(sam.getButton('Maya Okafor, Not verified')).toBeVisible();
});

test('a screenshot of the QR code decodes in the dark theme', async ({
  openPhone,
}) => {
  const sam = await openPhone('Sam Rivera', HIGH_DENSITY);
  await sam.page.emulateMedia({colorScheme: 'dark'});

  await sam.press('Add Contact');

  expect(await sam.readQrCode('Your QR code')).toBe(
    await sam.run(({services}) => services.contacts.getOwnLink()),
  );
});

test('with the camera denied, pasting a link still adds the contact', async ({
  openPhone,
  createNodePhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await createNodePhone('Maya Okafor');
  await sam.setPermission('camera', 'denied');

  await sam.press('Add Contact');
  await sam.press('Scan a code');
  await expect(sam.getButton('Open settings')).toBeVisible();
  await sam.press('Paste a link instead');
  await sam
    .getField('Contact link')
    .fill(`Add me: <${maya.services.contacts.getOwnLink()}>. Thanks!`);
  await sam.press('Continue');
  await sam.press('Add');

  await expect(
    sam.page.getByRole('heading', {name: 'Maya Okafor'}),
  ).toBeVisible();
});

test('an opened lanyard:// link leads to a request, and after Accept both can write', async ({
  openPhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await openPhone('Maya Okafor');
  const link = await maya.run(({services}) => services.contacts.getOwnLink());

  await sam.run(({platform}, url) => platform.linking.receiveUrl(url), link);
  await sam.press('Add');
  await sam.sendText('Hello from Sam');
  await maya.openChat('Sam Rivera');
  await expect(maya.getMessage('Hello from Sam')).toBeVisible();
  await maya.press('Accept');
  await maya.sendText('Hello from Maya');

  await expect(sam.getMessage('Hello from Maya')).toBeVisible();
});

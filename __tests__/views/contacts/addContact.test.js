import {randomUUID} from 'node:crypto';

import {act, screen} from '@testing-library/react-native';

import {setUpViews} from '../../support/renderView';
import {createFakeCamera} from '../../../dev/browser/camera';
import {generateLocalDevice} from '../../../src/crypto/certificate';
import {encodeContactLink} from '../../../src/crypto/contactLink';
import ContactPreviewScreen from '../../../src/views/contacts/ContactPreviewScreen';
import PasteLinkScreen from '../../../src/views/contacts/PasteLinkScreen';
import ScanContactScreen from '../../../src/views/contacts/ScanContactScreen';
import {pressButton} from '../../support/pressButton';

const context = setUpViews();
const camera = createFakeCamera();
let platform;
let link;

const createCertificate = identityId =>
  generateLocalDevice(platform.sodium, identityId).certificate;

const createLink = certificate =>
  encodeContactLink(platform.sodium, {certificate, displayName: 'Maya Okafor'});

beforeEach(() => {
  ({platform} = context.phone);
  platform.views.QrScanner = camera.QrScanner;
  link = createLink(createCertificate(randomUUID()));
});

describe('scanning', () => {
  const renderScanner = status => {
    platform.permissions.setStatus('camera', status);
    return context.renderScreen(ScanContactScreen);
  };

  const showCode = text => act(async () => camera.showCode(text));

  test('the camera opens only after the explanation', async () => {
    await renderScanner('undetermined');
    expect(screen.queryByTestId('camera')).toBeNull();

    await pressButton('Continue');

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test('a contact code opens its preview', async () => {
    await renderScanner('granted');

    await showCode(link);

    expect(context.navigations).toMatchObject([
      {name: 'ContactPreview', params: {link}},
    ]);
  });

  test('another kind of code is explained', async () => {
    await renderScanner('granted');

    await showCode('https://example.com/menu');

    expect(
      screen.getByText("That isn't a Lanyard contact link."),
    ).toBeOnTheScreen();
  });

  test('the camera stops while the app is in the background', async () => {
    await renderScanner('granted');
    await screen.findByTestId('camera');

    await act(async () => platform.appState.setForeground(false));

    expect(screen.queryByTestId('camera')).toBeNull();
  });

  test('a denied camera leads to the system settings', async () => {
    const openSettings = jest.spyOn(platform.permissions, 'openSettings');
    await renderScanner('denied');

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('granting the camera in the system settings opens it', async () => {
    await renderScanner('denied');

    await act(async () => platform.permissions.setStatus('camera', 'granted'));

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});

describe('pasting', () => {
  const pasteText = async text => {
    platform.clipboard.setText(text);
    await context.renderScreen(PasteLinkScreen);
    await pressButton('Paste');
  };

  test('a link inside a sentence opens its preview', async () => {
    await pasteText(`Add me: <${link}>. Thanks!`);

    expect(context.navigations).toMatchObject([{name: 'ContactPreview'}]);
  });

  test.each([
    ['plain text', () => 'hello', /isn't a Lanyard contact link/],
    [
      'a truncated link',
      () => link.slice(0, -20),
      /Part of this link is missing/,
    ],
    [
      "the user's own link",
      () => context.phone.services.contacts.getOwnLink(),
      /your own link/,
    ],
  ])(
    '%s gets an error that names the cause',
    async (_, getText, expectedError) => {
      await pasteText(getText());

      expect(screen.getByText(expectedError)).toBeOnTheScreen();
    },
  );
});

describe('the preview', () => {
  const listContacts = () => context.phone.services.storage.contacts.list();

  test('stores the contact only at Add', async () => {
    await context.renderScreen(ContactPreviewScreen, {link});
    expect(listContacts()).toEqual([]);

    await pressButton('Add');

    expect(listContacts()).toMatchObject([
      {displayName: 'Maya Okafor', relation: 'accepted'},
    ]);
  });

  test.each([
    [{blocked: false}, 'Open chat'],
    [{blocked: true}, 'Unblock and add'],
  ])('of a contact with %j offers %s', async (changes, name) => {
    await context.phone.addContact('Maya Okafor', changes);

    await context.renderScreen(ContactPreviewScreen, {
      link: createLink(listContacts()[0].certificate),
    });

    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  });

  test("of another key warns with the saved name, not the link's", async () => {
    const contactId = await context.phone.addContact('Jonas Berg');

    await context.renderScreen(ContactPreviewScreen, {
      link: createLink(createCertificate(contactId)),
    });

    expect(
      screen.getByText("This replaces Jonas Berg's key"),
    ).toBeOnTheScreen();
  });

  test('of an unusable link offers another way', async () => {
    await context.renderScreen(ContactPreviewScreen, {link: 'lanyard://'});

    await pressButton('Add another way');

    expect(context.navigations).toMatchObject([{name: 'AddContact'}]);
  });
});

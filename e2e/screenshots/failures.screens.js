import {ringPhone} from '../../__tests__/support/calls';
import {MINUTE_MS} from '../../src/durations';
import {captureScreen} from '../support/captureScreen';
import {openConnectionSheet} from '../support/connectionSteps';
import {test} from '../support/fixtures';
import {exchangeLinks} from '../support/phoneDriver';

/** Makes the next call of `platform[capability][method]` reject. */
const failNextCall = (phone, names) =>
  phone.run(({platform}, [capability, method]) => {
    const original = platform[capability][method];
    platform.reportError = () => {};
    platform[capability][method] = () => {
      platform[capability][method] = original;
      return Promise.reject(new Error(`${method} failed`));
    };
  }, names);

test('a sign-in that times out', async ({openPhone}) => {
  const phone = await openPhone(null, {email: 'sam@example.com'});
  await phone.page.route('**/auth/code', () => {});
  await phone.press('Get started');
  await phone.getField('Your name').fill('Sam Rivera');
  await phone.getField('Email').fill(phone.email);
  await phone.press('Send code');
  await captureScreen(phone, 'sign-in-busy');
  await phone.getText('That took too long').waitFor();
  await captureScreen(phone, 'sign-in-timeout');
});

test('an unreadable store and a failed wipe', async ({openPhone}) => {
  const phone = await openPhone('Sam Rivera');
  await failNextCall(phone, ['keychain', 'getSecret']);
  await phone.run(({client}) => client.stop().then(client.start));
  await captureScreen(phone, 'store-unreadable');
  await phone.press('Erase and start again');
  await captureScreen(phone, 'store-erase-question');
  await failNextCall(phone, ['fileSystem', 'clearAll']);
  await phone.pressInDialog('Erase');
  await phone.getText("Couldn't finish erasing").waitFor();
  await captureScreen(phone, 'wipe-failed');
});

test('a toast above a call and a sheet', async ({
  openPhone,
  createNodePhone,
}) => {
  const sam = await openPhone('Sam Rivera');
  const maya = await createNodePhone('Maya Okafor');
  await exchangeLinks(sam, maya);
  // Keeps each toast on screen for its captures.
  await sam.setGracePeriod(MINUTE_MS);
  const toast = sam.page.getByRole('dialog').getByRole('alert');

  await failNextCall(sam, ['keyguard', 'requestDismiss']);
  await ringPhone(sam, maya);
  await sam.press('Minimise call');
  await toast.waitFor();
  await captureScreen(sam, 'toast-above-call');
  await sam.press('End call');

  await sam.setPermission('localNetwork', 'denied');
  await failNextCall(sam, ['permissions', 'openSettings']);
  await sam.openChat('Maya Okafor');
  await openConnectionSheet(sam);
  await sam.pressInDialog('Allow');
  await toast.waitFor();
  await captureScreen(sam, 'toast-above-sheet');
});

test('a render error', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.run(({platform}) => {
    // React and the app both log the error, which would fail the test.
    platform.reportError = () => {};
    console.error = () => {};
    platform.views.QrScanner = () => {
      throw new Error('QrScanner failed to render');
    };
  });
  await phone.signIn('Sam Rivera');
  await phone.press('Add Contact');
  await phone.press('Scan a code');
  await phone.press('Continue');
  await phone.getText('Something went wrong').waitFor();
  await captureScreen(phone, 'crash');
});

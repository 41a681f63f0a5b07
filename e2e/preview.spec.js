import {waitForRoute} from '../__tests__/support/direct';
import {waitForLanLink} from '../__tests__/support/wifi';
import {REPROBE_DELAY_MS} from '../src/transport/direct/direct';
import {expect, test} from './support/fixtures';
import {createPhoneDriver} from './support/phoneDriver';

const getSwitch = (page, phoneTitle, name) =>
  page.getByRole('form', {name: phoneTitle}).getByLabel(name, {exact: true});

const createFrameDriver = async (frame, gracePeriodMs) => {
  const phone = createPhoneDriver(frame);
  phone.id = await phone.run(({services}) => services.selfId);
  await phone.setGracePeriod(gracePeriodMs);
  return phone;
};

test.beforeEach(async ({page, failOnConsole}) => {
  failOnConsole(page);
  await page.setViewportSize({width: 1280, height: 900});
});

test("the preview's switches take the test logins through LAN, Direct, Relay and Queued", async ({
  page,
  backend,
  gracePeriodMs,
}) => {
  await page.goto(backend.previewUrl);
  await expect(page.getByRole('status')).toHaveText('Ready.', {
    timeout: 180_000,
  });
  const [sam, maya] = await Promise.all(
    page
      .mainFrame()
      .childFrames()
      .map(frame => createFrameDriver(frame, gracePeriodMs)),
  );
  const expectRoute = async (route, expectedMark = `${route}, Delivered`) => {
    await sam.getButton(new RegExp(`^Connection: ${route}`)).waitFor();
    await sam.sendText(`sent by ${route}`);
    await expect(
      sam.getMessage(`sent by ${route}`).getByRole('img', {name: expectedMark}),
    ).toBeVisible();
  };

  await waitForLanLink(sam, maya);
  await sam.openChat('Maya Okafor');
  await expectRoute('LAN');
  // Sam's own switch would reconnect his relay, which probes before Maya has seen the link close.
  await getSwitch(page, 'Right phone', 'Wi-Fi').uncheck();
  await waitForRoute(sam, maya, 'relay');
  await waitForRoute(maya, sam, 'relay');
  await sam.advanceClock(REPROBE_DELAY_MS);
  await expectRoute('Direct');
  await getSwitch(page, 'Left phone', 'Direct').uncheck();
  await expectRoute('Relay');
  await getSwitch(page, 'Left phone', 'Internet').uncheck();
  await expectRoute('Queued', 'Queued');
});

test('"Open settings" leads to the permission switches of its phone', async ({
  page,
  backend,
}) => {
  await page.addInitScript(() => localStorage.setItem('isSeeded', 'true'));
  await page.goto(backend.previewUrl);
  await expect(page.getByRole('status')).toHaveText('Ready.');
  const [sam] = page.mainFrame().childFrames();

  await sam.evaluate(() => window.phone.platform.permissions.openSettings());

  await expect(
    page
      .getByRole('form', {name: 'Left phone'})
      .getByRole('group', {name: 'Permissions'}),
  ).toBeFocused();
});

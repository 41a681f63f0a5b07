import {REPROBE_DELAY_MS} from '../src/transport/direct/direct';
import {expect, test} from './support/fixtures';

const getSwitch = (page, name) =>
  page.getByRole('form', {name: 'Left phone'}).getByLabel(name, {exact: true});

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
  const [sam, maya] = page.mainFrame().childFrames();
  for (const frame of [sam, maya]) {
    await frame.evaluate(
      durationMs => window.phone.platform.clock.setGracePeriod(durationMs),
      gracePeriodMs,
    );
  }
  const getRouteButton = route =>
    sam.getByRole('button', {name: `Connection: ${route}`});
  const expectRoute = async (route, expectedMark = `${route}, Delivered`) => {
    await getRouteButton(route).waitFor();
    await sam.getByRole('textbox', {name: 'Message'}).fill(`sent by ${route}`);
    await sam.getByRole('button', {name: 'Send', exact: true}).click();
    await expect(
      sam
        .getByTestId('message')
        .filter({hasText: `sent by ${route}`})
        .getByRole('img', {name: expectedMark}),
    ).toBeVisible();
  };

  await sam.getByRole('button', {name: /^Maya Okafor,/}).click();
  await expectRoute('LAN');
  await getSwitch(page, 'Wi-Fi').uncheck();
  await expect(getRouteButton('LAN')).toBeHidden();
  await sam.evaluate(
    durationMs => window.phone.platform.clock.advance(durationMs),
    REPROBE_DELAY_MS,
  );
  await expectRoute('Direct');
  await getSwitch(page, 'Direct').uncheck();
  await expectRoute('Relay');
  await getSwitch(page, 'Internet').uncheck();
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

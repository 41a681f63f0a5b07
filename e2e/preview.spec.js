import {expect, test} from './support/fixtures';

test("the preview's switches take the test logins through LAN, Direct, Relay and Queued", async ({
  page,
  backend,
}) => {
  await page.setViewportSize({width: 1280, height: 1050});
  await page.goto(backend.previewUrl);
  await expect(page.getByRole('status')).toHaveText('Ready.', {
    timeout: 120_000,
  });
  const section = page.locator('section').first();
  const sam = section.frameLocator('iframe');
  const openChat = () =>
    sam.getByRole('button', {name: /^Maya Okafor,/}).click();
  const expectRoute = async label => {
    await sam.getByText(label, {exact: true}).filter({visible: true}).waitFor();
    await sam.getByRole('textbox', {name: 'Message'}).fill(`sent by ${label}`);
    await sam.getByRole('button', {name: 'Send', exact: true}).click();
    await expect(
      sam
        .getByTestId('message')
        .filter({hasText: `sent by ${label}`})
        .getByRole('img', {name: `, ${label},`}),
    ).toBeVisible();
  };

  await openChat();
  await expectRoute('LAN');
  await section.getByLabel('Wi-Fi').uncheck();
  await sam.getByRole('button', {name: 'Back'}).click();
  await openChat();
  await expectRoute('Direct');
  await section.getByLabel('Direct').uncheck();
  await expectRoute('Relay');
  await section.getByLabel('Internet').uncheck();
  await expectRoute('Queued');
});

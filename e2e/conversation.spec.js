import {waitForMessage} from '../__tests__/support/phones';
import {
  createNumberedMessages,
  seedMessages,
} from '../__tests__/support/seedMessages';
import {expect, test as baseTest} from './support/fixtures';
import {exchangeLinks} from './support/phoneDriver';

const test = baseTest.extend({
  phones: async ({openPhone, createNodePhone}, use) => {
    const sam = await openPhone('Sam Rivera');
    const maya = await createNodePhone('Maya Okafor');
    await exchangeLinks(sam, maya);
    await use({sam, maya});
  },
});

const getExactText = ({page}, text) =>
  page.getByTestId('message').getByText(text, {exact: true});

test('a swipe replies to a message', async ({phones: {sam, maya}}) => {
  await maya.services.messaging.sendText(sam.id, 'Which deck?');
  await sam.openChat('Maya Okafor');
  await sam.getMessage('Which deck?').hover();
  const {x, y, width, height} = await sam
    .getMessage('Which deck?')
    .boundingBox();
  const {mouse} = sam.page;

  // Sent together, because a pause after the button goes down is a long press.
  await Promise.all([
    mouse.down(),
    mouse.move(x + width / 2 + 28, y + height / 2),
  ]);
  await mouse.move(x + width / 2 + 140, y + height / 2, {steps: 4});
  await mouse.up();
  await sam.getButton('Cancel reply').waitFor();
  await sam.sendText('The top one');

  const reply = await waitForMessage(maya, sam.id, {body: 'The top one'});
  expect(reply.quote.body).toBe('Which deck?');
});

test('a quote jumps to a message outside the window, and the button returns', async ({
  phones: {sam, maya},
}) => {
  const ids = await seedMessages(sam, maya.id, createNumberedMessages(600));
  await sam.run(
    ({services}, [id, replyToId]) =>
      services.messaging.sendText(id, 'About this', {replyToId}),
    [maya.id, ids[99]],
  );
  await sam.openChat('Maya Okafor');

  await sam.page.getByTestId('quote').click();
  await expect(getExactText(sam, 'Message 101')).toBeInViewport();
  await expect(getExactText(sam, 'Message 100')).toBeInViewport();
  await sam.press('Scroll to the newest message');

  await expect(getExactText(sam, 'About this')).toBeInViewport();
});

test('a chat opens at its unread divider, and counts what is below the screen', async ({
  phones: {sam, maya},
}) => {
  await seedMessages(
    sam,
    maya.id,
    createNumberedMessages(150, number => number > 50 && {status: 'delivered'}),
  );

  await sam.openChat('Maya Okafor');

  await expect(sam.getText('100 unread messages')).toBeInViewport();
  await expect(
    sam.getButton(/^Scroll to the newest message, 8\d unread/),
  ).toBeVisible();
});

test('scrolling up reaches the first message through the sliding window', async ({
  phones: {sam, maya},
}) => {
  await seedMessages(sam, maya.id, createNumberedMessages(260));
  await sam.openChat('Maya Okafor');
  await getExactText(sam, 'Message 255').hover();

  await expect(async () => {
    await sam.page.mouse.wheel(0, -1200);
    await expect(getExactText(sam, 'Message 1')).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0]});

  await expect(getExactText(sam, 'Message 260')).toHaveCount(0);
});

test('typing shows in the chat list and in the header', async ({
  phones: {sam, maya},
}) => {
  const expectWhileTyping = locator =>
    expect(async () => {
      maya.services.typing.reportKeystroke(sam.id);
      await expect(locator).toBeVisible({timeout: 1000});
    }).toPass();

  await expectWhileTyping(sam.getButton(/^Maya Okafor,.*typing…/));
  await sam.openChat('Maya Okafor');
  await expectWhileTyping(sam.getButton(/^Connection:.*typing…/));
});

test('a draft survives a restart', async ({phones: {sam}}) => {
  await sam.openChat('Maya Okafor');
  await sam.getField('Message').fill('Yes, around');
  await sam.press('Back');
  await sam.getText('Draft:').waitFor();

  await sam.launch();
  await sam.openChat('Maya Okafor');

  await expect(sam.getField('Message')).toHaveValue('Yes, around');
});

test('mixed Arabic and English runs right to left, clear of the time', async ({
  phones: {sam, maya},
}) => {
  const body = 'سأصل إلى Central Station عند الساعة السابعة، انتظرني هناك';
  await maya.services.messaging.sendText(sam.id, body);

  await sam.openChat('Maya Okafor');

  const text = getExactText(sam, body);
  await expect(text).toHaveCSS('direction', 'rtl');
  const textBox = await text.boundingBox();
  const timeBox = await sam.getMessage(body).getByRole('img').boundingBox();
  expect(timeBox.y).toBeGreaterThanOrEqual(textBox.y + textBox.height);
});

import sharp from 'sharp';

import {listImages} from '../dev/services/fakeModel';
import {MAX_MESSAGE_LENGTH} from '../src/limits';
import {
  attachPhoto,
  interceptQuestion,
  openAssistant,
  sendQuestion,
} from './support/assistantSteps';
import {expect, test} from './support/fixtures';

test('acceptance 11: a question with an image is answered, and needs internet', async ({
  openPhone,
  backend,
}) => {
  const phone = await openAssistant(openPhone);
  await expect(phone.getText('not end-to-end encrypted')).toBeVisible();

  await attachPhoto(phone);
  await sendQuestion(phone, 'what is this?');

  await expect(phone.getButton('Copy answer')).toBeVisible();
  const [image] = listImages(backend.model.requestBodies.at(-1).messages);
  expect(await sharp(image).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1280,
  });
  await expect(
    phone.getText(`An image of ${image.length} bytes`),
  ).toBeVisible();

  await phone.setOnline(false);
  await expect(phone.getText('Needs internet')).toBeVisible();
});

test('a question asked offline is kept for a retry', async ({openPhone}) => {
  const phone = await openAssistant(openPhone);
  await phone.setOnline(false);
  await sendQuestion(phone, 'How high is the Eiger?');
  await expect(phone.page.getByRole('alert')).toContainText('Needs internet');

  await phone.setOnline(true);
  await phone.press('Try again');

  await expect(phone.getText('fake model')).toBeVisible();
  await expect(phone.page.getByTestId('question')).toHaveText(
    'How high is the Eiger?',
  );
});

test('Stop cancels an answer that is streaming in', async ({
  openPhone,
  backend,
}) => {
  const phone = await openAssistant(openPhone);
  const request = await interceptQuestion(phone, backend, 'Count to ten');
  request.sendText('One, two');
  await expect(phone.getText('One, two')).toBeVisible();

  await phone.press('Stop');

  await expect(phone.getText('You stopped this answer.')).toBeVisible();
  await expect.poll(request.isClosed).toBe(true);
});

test('an answer renders no image and no HTML', async ({openPhone, backend}) => {
  const phone = await openAssistant(openPhone);
  const imageUrl = `${backend.previewUrl}/pixel.png`;
  const request = await interceptQuestion(phone, backend, 'Draw a cat');

  request.sendText(`![A cat](${imageUrl}) <img src="${imageUrl}">`);
  request.sendDone();

  const answer = phone.page.getByTestId('answer');
  await expect(answer).toContainText(`A cat <img src="${imageUrl}">`);
  await expect(answer.locator('img')).toHaveCount(0);
});

test('a question over the length limit cannot be sent', async ({openPhone}) => {
  const phone = await openAssistant(openPhone);

  await phone.getField('Question').fill('a'.repeat(MAX_MESSAGE_LENGTH + 1));

  await expect(phone.getText('4,001 / 4,000')).toBeVisible();
  await expect(phone.getButton('Send')).toBeDisabled();
});

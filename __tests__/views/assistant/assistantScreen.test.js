import {setUpViews} from '../../support/renderView';

import {fireEventAsync, screen} from '@testing-library/react-native';

import {createPickedFile} from '../../../dev/fakes/cacheFiles';
import AssistantScreen from '../../../src/views/assistant/AssistantScreen';
import {
  UPRIGHT_PHOTO,
  createCameraPhoto,
  inspectPhoto,
} from '../../support/photos';
import {pressButton} from '../../support/pressButton';

jest.mock('react-native/Libraries/Lists/FlatList', () =>
  require('../../support/StaticFlatList'),
);

const sendResponse = jest.fn();
const context = setUpViews(() => ({
  textStream: {createAdapter: onText => config => sendResponse(onText, config)},
  mediaPicker: {
    pickFromLibrary: async () => [
      await createPickedFile(
        context.phone.platform.fileSystem,
        await createCameraPhoto(6),
      ),
    ],
  },
}));

const streamEvents = (...events) =>
  sendResponse.mockImplementationOnce(async onText => {
    events.forEach(event => onText(`${JSON.stringify(event)}\n`));
    return {status: 200, data: ''};
  });
const streamText = text =>
  streamEvents({type: 'delta', text}, {type: 'done', isTruncated: false});
const streamError = code => streamEvents({type: 'error', code});
const refuseRequest = code =>
  sendResponse.mockRejectedValueOnce({response: {data: {code, message: ''}}});

const submitQuestion = async () => {
  await context.renderScreen(AssistantScreen);
  await fireEventAsync.changeText(screen.getByLabelText('Question'), 'Why?');
  await pressButton('Send');
};

const submitPhotoQuestion = async () => {
  await context.renderScreen(AssistantScreen);
  await pressButton('Add a photo');
  await screen.findByRole('button', {name: 'Remove photo'});
  await pressButton('Send');
};

test.each([
  ['assistant_not_configured', "The assistant isn't set up", refuseRequest],
  ['rate_limited', 'Too many questions for now', refuseRequest],
  ['model_busy', 'The assistant is busy', streamError],
  ['context_overflow', 'This question is too long', streamError],
  ['model_timeout', 'No answer in time', streamError],
  ['model_failed', "Couldn't get an answer", streamError],
])('%s keeps the question and shows "%s"', async (code, title, failRequest) => {
  failRequest(code);

  await submitQuestion();

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByTestId('question')).toHaveTextContent('Why?');
});

test('a question that is too long can be edited', async () => {
  streamError('context_overflow');
  await submitQuestion();

  await pressButton('Edit question');

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Why?');
});

test('editing a question that is too long restores its photo', async () => {
  streamError('context_overflow');
  await submitPhotoQuestion();

  await pressButton('Edit question');

  expect(
    await screen.findByRole('button', {name: 'Remove photo'}),
  ).toBeOnTheScreen();
});

test('editing a question omits a photo that the model does not support', async () => {
  const copyImage = jest.spyOn(context.phone.services.assistant, 'copyImage');
  streamError('image_unsupported');
  await submitPhotoQuestion();

  await pressButton('Edit question');

  expect(copyImage).not.toHaveBeenCalled();
});

test('a picked geotagged photo is sent without its location', async () => {
  streamText('A flag');

  await submitPhotoQuestion();
  await screen.findByRole('button', {name: 'Copy answer'});

  const [, request] = sendResponse.mock.lastCall;
  const image = Buffer.from(JSON.parse(request.data).question.image, 'base64');
  expect(await inspectPhoto(image)).toEqual(UPRIGHT_PHOTO);
});

test('Copy answer writes the answer to the clipboard', async () => {
  streamText('Because');
  await submitQuestion();

  await pressButton('Copy answer');

  expect(await context.phone.platform.clipboard.getText()).toBe('Because');
});

test('Answer again replaces the answer', async () => {
  streamText('First');
  streamText('Second');
  await submitQuestion();

  await pressButton('Answer again');

  expect(await screen.findByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('First')).toBeNull();
});

test('a suggestion starts a question', async () => {
  await context.renderScreen(AssistantScreen);

  await pressButton('Write a message');

  expect(screen.getByLabelText('Question')).toHaveDisplayValue(
    /^Help me write/,
  );
});

test('clearing the history shows the suggestions again', async () => {
  streamText('Because');
  await submitQuestion();

  await pressButton('More options');
  await pressButton('Clear history');
  await pressButton('Clear');

  expect(await screen.findByText('How can I help?')).toBeOnTheScreen();
});

test('a question that cannot be stored stays in the composer', async () => {
  const setMany = jest
    .spyOn(context.phone.platform.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('disk full'));

  await submitQuestion();

  expect(
    await screen.findByText(/Couldn't save on this phone/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Why?');
  setMany.mockRestore();
});

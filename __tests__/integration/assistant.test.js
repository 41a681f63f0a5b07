import {createPickedFile, readWholeFile} from '../../dev/fakes/cacheFiles';
import {listImages} from '../../dev/services/fakeModel';
import {waitUntil} from '../../dev/waitUntil';
import {MAX_ASSISTANT_QUESTIONS} from '../../src/limits';
import {QUESTION_IMAGE_OPTIONS} from '../../src/services/assistant/assistantService';
import {IDLE_TIMEOUT_MS} from '../../src/services/assistant/streamAnswer';
import {listPhoneFiles} from '../support/attachments';
import {
  UPRIGHT_PHOTO,
  createCameraPhoto,
  inspectPhoto,
} from '../support/photos';
import {setUpPhones} from '../support/setUpPhones';
import {readStoreContents} from '../support/storeContents';

const context = setUpPhones();
let phone;
let assistant;
let model;

beforeEach(async () => {
  phone = await context.createPhone('Alice');
  assistant = phone.services.assistant;
  model = context.backend.model;
});

const listTurns = () => phone.services.assistant.turns.list();
const getLastAnswer = () => listTurns().at(-1);
const listSentImages = () => listImages(model.requestBodies.at(-1).messages);

const submitPhotoQuestion = async text => {
  const {media} = phone.services;
  const picked = await createPickedFile(
    phone.platform.fileSystem,
    await createCameraPhoto(6),
  );
  const image = await media.prepareImage(picked, QUESTION_IMAGE_OPTIONS);
  await assistant.submitQuestion({text, image});
  await media.discard(image);
};

/** Resolves once the phone has received the first word of an unfinished answer. */
const startAnswer = async () => {
  const intercepted = model.interceptRequest();
  const ended = assistant.submitQuestion({text: 'Why?'});
  const request = await intercepted;
  request.sendText('Because');
  await waitUntil(() => assistant.getPendingAnswer().text === 'Because');
  return {request, ended};
};

describe('answers', () => {
  test('a streamed answer is stored when it ends', async () => {
    const {request, ended} = await startAnswer();

    request.sendText(' it is.');
    request.sendDone();
    await ended;
    await phone.restart();

    expect(listTurns()).toMatchObject([
      {role: 'user', text: 'Why?'},
      {role: 'assistant', text: 'Because it is.', status: 'complete'},
    ]);
  });

  test('stopping keeps the text so far', async () => {
    const {ended} = await startAnswer();

    assistant.stopAnswer();
    await ended;

    expect(getLastAnswer()).toMatchObject({text: 'Because', status: 'stopped'});
  });

  test('an idle connection times out', async () => {
    const {ended} = await startAnswer();

    phone.platform.clock.advance(IDLE_TIMEOUT_MS);
    await ended;

    expect(getLastAnswer()).toMatchObject({
      text: 'Because',
      errorCode: 'timeout',
    });
  });

  test('a restart during an answer keeps the question', async () => {
    await startAnswer();

    await phone.restart();

    expect(listTurns()).toMatchObject([
      {text: 'Why?'},
      {errorCode: 'interrupted'},
    ]);
  });

  test('a second question is refused during an answer', async () => {
    await startAnswer();

    await expect(
      assistant.submitQuestion({text: 'How?'}),
    ).rejects.toMatchObject({
      code: 'answer_pending',
    });
    expect(listTurns()).toHaveLength(2);
  });

  test('a failed retry keeps the earlier answer', async () => {
    await assistant.submitQuestion({text: 'Why?'});
    const {text} = getLastAnswer();
    phone.setOnline(false);

    await assistant.retryAnswer();

    expect(getLastAnswer()).toMatchObject({text, errorCode: 'offline'});
  });
});

describe('images', () => {
  test('a geotagged photo reaches the model upright and without metadata', async () => {
    await submitPhotoQuestion('What is this?');

    expect(await inspectPhoto(listSentImages()[0])).toEqual(UPRIGHT_PHOTO);
  });

  test('a follow-up question is sent with the newest image only', async () => {
    await submitPhotoQuestion('First');
    await submitPhotoQuestion('Second');

    await assistant.submitQuestion({text: 'Which colour is it?'});

    const questions = model.requestBodies
      .at(-1)
      .messages.filter(({role}) => role === 'user');
    expect(questions.map(question => listImages([question]).length)).toEqual([
      0, 1, 0,
    ]);
  });
});

describe('privacy', () => {
  test('the server neither stores nor logs a question that the model quotes in an error', async () => {
    const intercepted = model.interceptRequest();
    const ended = assistant.submitQuestion({text: 'alpenglow'});

    (await intercepted).sendError(500, 'cannot tokenize "alpenglow"');
    await ended;
    await waitUntil(() =>
      context.backend.getLog().includes('model returned an error'),
    );

    expect(context.backend.getLog()).not.toContain('alpenglow');
    expect(await context.backend.dumpDatabase()).not.toContain('alpenglow');
  });

  test('the history and its image are encrypted at rest', async () => {
    const {fileSystem, keyValueStore} = phone.platform;
    await submitPhotoQuestion('alpenglow');

    await phone.restart();

    const paths = await listPhoneFiles(phone);
    expect(paths).toHaveLength(1);
    const storedBytes = Buffer.from(await readWholeFile(fileSystem, paths[0]));
    expect(storedBytes.includes(listSentImages()[0].subarray(0, 32))).toBe(
      false,
    );
    expect(JSON.stringify([...keyValueStore.entries])).not.toContain(
      'alpenglow',
    );
  });

  test('clearing during an answer leaves no text or file', async () => {
    await submitPhotoQuestion('alpenglow');
    const {ended} = await startAnswer();

    await Promise.all([assistant.clearHistory(), ended]);

    expect(await readStoreContents(phone)).not.toMatch(/alpenglow|Because/);
    expect(await listPhoneFiles(phone)).toEqual([]);
  });

  test('the oldest question and its image are removed at the history limit', async () => {
    phone.setOnline(false);
    await submitPhotoQuestion('Oldest');

    for (let index = 0; index < MAX_ASSISTANT_QUESTIONS; index += 1) {
      await assistant.submitQuestion({text: `Question ${index}`});
    }

    expect(listTurns()[0].text).toBe('Question 0');
    expect(await listPhoneFiles(phone)).toEqual([]);
  });
});

import {setUpOfflinePhone} from '../../support/offlinePhone';
import {createNumberedMessages, seedMessages} from '../../support/seedMessages';

const context = setUpOfflinePhone();
let phone, mayaId;

beforeEach(async () => {
  phone = context.phone;
  mayaId = await phone.addContact('Maya');
});

const findTexts = async (query, options) =>
  (
    await phone.services.search.findMessages(query, {limit: 50, ...options})
  ).map(({body}) => body);

test.each([
  ['ferr', 'Boarding the ferry'],
  ['  FERRY   board ', 'Boarding the ferry'],
  ['jose', 'Ask José'],
  ['tromso', 'Fly to Tromsø'],
  ['fer\u200bry', 'Boarding the fe\u00adrry'],
  ["don't", 'I don’t know'],
  ['example.com', 'See https://example.com/map'],
  ['прив', 'Привет'],
  ['الساعة', 'عند الساعة السابعة'],
  ['京駅', '明日は東京駅で'],
  ['안녕', '안녕하세요'],
  ['🙌', 'It works🙌'],
])('%j finds %j', async (query, text) => {
  await phone.receiveText(mayaId, text);
  await phone.receiveText(mayaId, 'unrelated');

  expect(await findTexts(query)).toEqual([text]);
});

test.each(['erry', 'ferry train', '.*', ''])(
  '%j finds nothing',
  async query => {
    await phone.receiveText(mayaId, 'Boarding the ferry');

    expect(await findTexts(query)).toEqual([]);
  },
);

test('the limit keeps the newest results of all chats', async () => {
  const jonasId = await phone.addContact('Jonas');
  for (const [id, parity] of [
    [mayaId, 0],
    [jonasId, 1],
  ]) {
    await seedMessages(
      phone,
      id,
      createNumberedMessages(300, number => {
        const sentAt = 2 * number + parity;
        return {sentAt, body: `at ${sentAt}`};
      }),
    );
  }

  expect(await findTexts('at', {limit: 3})).toEqual([
    'at 601',
    'at 600',
    'at 599',
  ]);
});

test('a search within one chat skips the others', async () => {
  const jonasId = await phone.addContact('Jonas');
  await seedMessages(phone, jonasId, createNumberedMessages(40));
  await phone.receiveText(mayaId, 'Message from Maya');

  expect(await findTexts('message', {conversationId: mayaId})).toEqual([
    'Message from Maya',
  ]);
});

// 65 messages are two full pages and a last page of one.
test.each([
  ['a message of an indexed page', 0, 1],
  ['the first page', 0, 32],
  ['a middle page', 32, 64],
  ['the last page', 64, 65],
  ['the last page and part of the one before', 60, 65],
])('deleting %s keeps the other messages searchable', async (_, start, end) => {
  const messages = createNumberedMessages(65);
  const ids = await seedMessages(phone, mayaId, messages);

  for (const id of ids.slice(start, end)) {
    await phone.services.messaging.deleteForMe(mayaId, id);
  }

  expect(await findTexts('message', {limit: 65})).toEqual(
    [...messages.slice(0, start), ...messages.slice(end)]
      .map(({body}) => body)
      .reverse(),
  );
});

test('a page that is indexed during a search is reported once', async () => {
  await seedMessages(phone, mayaId, createNumberedMessages(32));

  const pendingTexts = findTexts('message');
  // Timers fire in order, so this one follows the step that reads the last pages.
  await new Promise(resolve => phone.platform.clock.setTimeout(resolve, 0));
  await phone.services.messaging.sendText(mayaId, 'starts a page');

  expect(await pendingTexts).toHaveLength(32);
});

test('a rare word is found without reading most pages', async () => {
  await seedMessages(
    phone,
    mayaId,
    createNumberedMessages(1280, number => number === 1 && {body: 'zeppelin'}),
  );
  await phone.restart();
  const getMany = jest.spyOn(phone.platform.keyValueStore, 'getMany');

  expect(await findTexts('zeppelin')).toEqual(['zeppelin']);
  expect(getMany.mock.calls.flat(2).length).toBeLessThan(20);
});

test('an aborted search reports nothing', async () => {
  await phone.receiveText(mayaId, 'map');
  const onProgress = jest.fn();

  await findTexts('map', {signal: AbortSignal.abort(), onProgress});

  expect(onProgress).not.toHaveBeenCalled();
});

import {randomUUID} from 'node:crypto';

import {deriveMessageId} from '../../../src/services/messaging/messageId';
import {setUpOfflinePhone} from '../../support/offlinePhone';

const context = setUpOfflinePhone();
let phone, mayaId, message;

beforeEach(async () => {
  phone = context.phone;
  mayaId = await phone.addContact('Maya');
  message = await phone.receiveText(mayaId, 'hi');
});

const toggleReaction = emoji =>
  phone.services.reactions.toggleReaction(mayaId, message.id, emoji);

const receiveReaction = (emoji, {messageId = message.id, ...fields} = {}) =>
  phone.receivePayload(mayaId, {
    type: 'reaction',
    body: {content: {messageId, emoji}},
    ...fields,
  });

const getReactions = async (messageId = message.id) =>
  (await phone.services.messaging.getMessage(mayaId, messageId)).reactions;

test('a new emoji replaces the previous one', async () => {
  await toggleReaction('👍');
  await toggleReaction('❤️');

  expect(await getReactions()).toEqual({[phone.id]: '❤️'});
});

test('the same emoji removes the reaction', async () => {
  await toggleReaction('👍');
  await toggleReaction('👍');

  expect(await getReactions()).toEqual({});
});

test('each member has their own reaction', async () => {
  await toggleReaction('👍');
  await receiveReaction('🇳🇴');

  expect(await getReactions()).toEqual({[phone.id]: '👍', [mayaId]: '🇳🇴'});
});

test('a reaction that arrives after its removal stays removed', async () => {
  await receiveReaction(null, {order: 20});
  await receiveReaction('👍', {order: 10});

  expect(await getReactions()).toEqual({});
});

test('a reaction that precedes its message is applied after a restart', async () => {
  const payloadId = randomUUID();
  const messageId = deriveMessageId(phone.platform.sodium, mayaId, payloadId);
  await receiveReaction('👍', {messageId});

  await phone.restart();
  await phone.receivePayload(mayaId, {
    id: payloadId,
    type: 'text',
    body: {content: {text: 'late', expiresInSeconds: null}},
  });

  expect(await getReactions(messageId)).toEqual({[mayaId]: '👍'});
});

test('a contact cannot react to a message of another chat', async () => {
  const jonasId = await phone.addContact('Jonas');
  const {id: messageId} = await phone.receiveText(jonasId, 'private');

  await receiveReaction('👍', {messageId});

  expect(
    await phone.services.messaging.getMessage(jonasId, messageId),
  ).not.toHaveProperty('reactions');
});

test.each(['', 'a', '👍👍', '👍 yes'])(
  'the reaction %j is refused',
  async emoji => {
    expect(await receiveReaction(emoji)).toBeNull();
  },
);

import {randomUUID} from 'node:crypto';

import {setUpOfflinePhone} from '../../support/offlinePhone';
import {listMessages} from '../../support/phones';

const context = setUpOfflinePhone();
let phone, mayaId;

beforeEach(async () => {
  phone = context.phone;
  mayaId = await phone.addContact('Maya');
});

const receiveReply = (messageId, body) =>
  phone.receiveText(mayaId, 'reply', {
    quote: {messageId, excerpt: {senderId: phone.id, kind: 'text', body}},
  });

test('a quote survives the deletion of its original', async () => {
  const {messaging} = phone.services;
  const {id} = await phone.receiveText(mayaId, 'Which deck?');
  await messaging.sendText(mayaId, 'The top one', {replyToId: id});

  await messaging.deleteForMe(mayaId, id);

  expect(await listMessages(phone, mayaId)).toMatchObject([
    {body: 'The top one', quote: {body: 'Which deck?', senderId: mayaId}},
  ]);
});

test('the stored original overrides a falsified excerpt', async () => {
  const {id} = await phone.services.messaging.sendText(mayaId, 'I owe you 5');

  const reply = await receiveReply(id, 'I owe you 500');

  expect(reply.quote.body).toBe('I owe you 5');
});

test('the excerpt shows when the original is not stored', async () => {
  const reply = await receiveReply(randomUUID(), 'from an earlier phone');

  expect(reply.quote.body).toBe('from an earlier phone');
});

test.each(['🇳🇴', '👨‍👩‍👧‍👦'])(
  'a shortened quote ends with a whole %s',
  async emoji => {
    const {id} = await phone.receiveText(mayaId, `a${emoji.repeat(200)}`);

    const reply = await phone.services.messaging.sendText(mayaId, 'reply', {
      replyToId: id,
    });

    expect(reply.quote.body).toBe(`a${emoji.repeat(119)}`);
  },
);

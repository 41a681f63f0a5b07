import {randomUUID} from 'node:crypto';

import {generateFileKey} from '../../../src/crypto/fileCipher';
import {setUpOfflinePhone} from '../../support/offlinePhone';
import {listMessages} from '../../support/phones';

const context = setUpOfflinePhone();
let phone, mayaId;

beforeEach(async () => {
  phone = context.phone;
  mayaId = await phone.addContact('Maya');
});

/** Resolves with the file's blobId. */
const receiveFile = async payloadFields => {
  const blobId = randomUUID();
  const content = {
    text: '',
    expiresInSeconds: null,
    kind: 'file',
    description: {name: 'Map.pdf', mime: 'application/pdf'},
    pointer: {
      blobId,
      key: generateFileKey(phone.platform.sodium),
      sha256: '0'.repeat(64),
      sizeBytes: 1,
    },
  };
  await phone.receivePayload(mayaId, {
    type: 'attachment',
    body: {content},
    ...payloadFields,
  });
  return blobId;
};

test('an overtaken attachment is listed in the order of the chat', async () => {
  for (const order of [1, 3, 2]) {
    await receiveFile({order});
  }

  const entries = await phone.services.attachments.list(mayaId);

  expect(entries.map(({messageId}) => messageId)).toEqual(
    (await listMessages(phone, mayaId)).map(({id}) => id),
  );
});

test('a file that a blocked sender withdraws is no longer pending', async () => {
  const blobId = await receiveFile();
  await phone.services.contacts.block(mayaId);

  await phone.receivePayload(mayaId, {type: 'fileWithdrawn', body: {blobId}});

  expect(await listMessages(phone, mayaId)).toMatchObject([
    {attachment: {status: 'withdrawn'}},
  ]);
});

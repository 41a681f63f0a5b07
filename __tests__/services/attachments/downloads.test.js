import {randomUUID} from 'node:crypto';

import {generateFileKey} from '../../../src/crypto/fileCipher';
import {setUpOfflinePhone} from '../../support/offlinePhone';
import {listMessages} from '../../support/phones';

const context = setUpOfflinePhone();

test('a file that a blocked sender withdraws is no longer pending', async () => {
  const {phone} = context;
  const mayaId = await phone.addContact('Maya');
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
  await phone.receivePayload(mayaId, {type: 'attachment', body: {content}});
  await phone.services.contacts.block(mayaId);

  await phone.receivePayload(mayaId, {type: 'fileWithdrawn', body: {blobId}});

  expect(await listMessages(phone, mayaId)).toMatchObject([
    {attachment: {status: 'withdrawn'}},
  ]);
});

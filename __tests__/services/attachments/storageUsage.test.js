import {createRandomFile, sendSample} from '../../../dev/media/samples';
import {getEncryptedSize} from '../../../src/crypto/fileCipher';
import {measureStorageUsage} from '../../../src/services/attachments/storageUsage';
import {setUpOfflinePhone} from '../../support/offlinePhone';

const context = setUpOfflinePhone();

test('the chats that have files are listed, largest first', async () => {
  const {phone} = context;
  const mayaId = await phone.addContact('Maya');
  const jonasId = await phone.addContact('Jonas');
  await phone.receiveText(await phone.addContact('Priya'), 'no file');
  await sendSample(phone.services, mayaId, createRandomFile('Small.bin', 10));
  await sendSample(phone.services, jonasId, createRandomFile('Large.bin', 20));

  const {conversations} = await measureStorageUsage(phone.services);

  expect(conversations).toEqual([
    {conversationId: jonasId, sizeBytes: getEncryptedSize(20)},
    {conversationId: mayaId, sizeBytes: getEncryptedSize(10)},
  ]);
});

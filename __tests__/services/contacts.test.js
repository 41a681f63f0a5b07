import {randomUUID} from 'node:crypto';

import {setUpOfflinePhone} from '../support/offlinePhone';

const context = setUpOfflinePhone();

test('sending to an id with no conversation and no contact gives a typed error', async () => {
  await expect(
    context.phone.services.messaging.sendText(randomUUID(), 'hi'),
  ).rejects.toMatchObject({code: 'contact_not_accepted'});
});

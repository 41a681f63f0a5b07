// Run once for each new store format, and keep the fixtures of older ones:
// node -r ./dev/register.js scripts/generateStoreFixture.js
import {writeFile} from 'node:fs/promises';

import {
  connectPhones,
  createPhone,
  waitForEmptyOutboxes,
} from '../__tests__/support/phones';
import {deliverText, storeTextOnRelay} from '../__tests__/support/security';
import {createFakeBackend} from '../dev/fakes/backend';
import {runScript} from '../dev/runScript';
import {FORMAT_VERSION} from '../src/storage/migrations';
import {SECRET_NAMES} from '../src/storage/secrets';

runScript(async () => {
  const backend = createFakeBackend();
  const alice = await createPhone(backend, 'Alice');
  const bob = await createPhone(backend, 'Bob');
  await connectPhones(alice, bob);
  await alice.services.contacts.setVerified(bob.id, true);
  await alice.client.updateSettings({wipeOnReactivation: true});
  await deliverText(alice, bob, 'question');
  await deliverText(bob, alice, 'answer');
  await waitForEmptyOutboxes(alice, bob);
  const pendingEnvelope = await storeTextOnRelay(bob, alice, 'pending');
  await alice.services.messaging.sendText(bob.id, 'queued');
  await Promise.all([alice.dispose(), bob.dispose()]);

  const {keychain, keyValueStore} = alice.platform;
  const secrets = {};
  for (const name of Object.values(SECRET_NAMES)) {
    secrets[name] = await keychain.getSecret(name);
  }
  const fixture = {
    createdAt: Date.now(),
    contactId: bob.id,
    pendingEnvelope,
    secrets,
    records: Object.fromEntries(keyValueStore.entries),
  };
  await writeFile(
    `__tests__/fixtures/storeFormat${FORMAT_VERSION}.json`,
    `${JSON.stringify(fixture, null, 2)}\n`,
    {flag: 'wx'},
  );
});

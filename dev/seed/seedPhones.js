import {readFile, readdir} from 'node:fs/promises';
import path from 'node:path';

import {DAY_MS} from '../../src/durations';
import {createClient} from '../../src/services/createClient';
import {SECRET_NAMES} from '../../src/storage/secrets';
import {createFakeClock} from '../fakes/clock';
import {createFakeMediaWebrtc} from '../fakes/mediaPeerConnection';
import {createNodePlatform} from '../node/createNodePlatform';
import {signInWithEmailedCode} from '../signIn';
import {TEST_LOGINS} from '../testLogins';
import {playSampleHistory} from './sampleHistory';

const HISTORY_DURATION_MS = 2 * DAY_MS;

const startClient = async (backend, clock, login) => {
  const client = createClient(
    await createNodePlatform({
      serverUrl: backend.url,
      clock,
      webrtc: createFakeMediaWebrtc(),
    }),
  );
  await client.start();
  await signInWithEmailedCode({client, mailSink: backend.mailSink, ...login});
  return client;
};

/** Stops `client`, and returns all that its phone stores as JSON. */
export const takeSnapshot = async client => {
  const {keychain, keyValueStore, fileSystem} = client.services.platform;
  await client.stop();
  const secrets = {};
  for (const name of Object.values(SECRET_NAMES)) {
    secrets[name] = await keychain.getSecret(name);
  }
  const files = {};
  for (const entry of await readdir(fileSystem.dataDirectory, {
    recursive: true,
    withFileTypes: true,
  })) {
    const file = path.join(entry.parentPath, entry.name);
    if (entry.isFile()) {
      files[path.relative(fileSystem.dataDirectory, file)] = await readFile(
        file,
        'base64',
      );
    }
  }
  await fileSystem.dispose();
  return {secrets, files, records: Object.fromEntries(keyValueStore.entries)};
};

/** Signs every test login in, plays two days of use through the real services, and resolves with a snapshot of each phone. */
export const seedPhones = async backend => {
  const clock = createFakeClock(-HISTORY_DURATION_MS);
  const names = Object.keys(TEST_LOGINS);
  const clients = await Promise.all(
    names.map(name => startClient(backend, clock, TEST_LOGINS[name])),
  );
  const keyByName = values =>
    Object.fromEntries(names.map((name, index) => [name, values[index]]));
  await playSampleHistory(
    keyByName(clients.map(client => client.services)),
    clock,
  );
  return keyByName(await Promise.all(clients.map(takeSnapshot)));
};

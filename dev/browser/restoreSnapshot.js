import {fromBase64} from '../../src/crypto/encoding';

/** Replaces all that the phone stores with a snapshot from `seedPhones`. */
export const restoreSnapshot = async (
  {client, platform},
  {secrets, files, records},
) => {
  const {keychain, keyValueStore, fileSystem, sodium} = platform;
  await client.stop();
  await Promise.all([keyValueStore.clear(), fileSystem.clearAll()]);
  await keyValueStore.setMany(records);
  for (const [name, value] of Object.entries(secrets)) {
    await keychain.setSecret(name, value);
  }
  for (const [name, content] of Object.entries(files)) {
    await fileSystem.write(
      `${fileSystem.dataDirectory}/${name}`,
      0,
      fromBase64(sodium, content),
    );
  }
  await client.start();
};

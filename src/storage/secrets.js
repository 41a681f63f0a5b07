/** Names of the keychain's items. The store key is first, because a wipe removes them in this order. */
export const SECRET_NAMES = {
  storeKey: 'storeKey',
  localDevice: 'localDevice',
  token: 'token',
};

export const readLocalDevice = async keychain =>
  JSON.parse(await keychain.getSecret(SECRET_NAMES.localDevice));

export const writeLocalDevice = (keychain, localDevice) =>
  keychain.setSecret(SECRET_NAMES.localDevice, JSON.stringify(localDevice));

export const removeSecrets = async keychain => {
  for (const name of Object.values(SECRET_NAMES)) {
    await keychain.removeSecret(name);
  }
};

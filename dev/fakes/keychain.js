/** A keychain on a key-value store of its own. */
export const createFakeKeychain = keyValueStore => ({
  getSecret: async name => (await keyValueStore.getMany([name]))[name],
  setSecret: (name, value) => keyValueStore.setMany({[name]: value}),
  removeSecret: name => keyValueStore.removeMany([name]),
});

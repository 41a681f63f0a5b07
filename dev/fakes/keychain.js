/** A keychain on a key-value store of its own. `user` decides how each prompt ends. */
export const createFakeKeychain = keyValueStore => {
  const user = {hasPasscode: true, passesPrompt: true};
  const promptTitles = [];
  return {
    getSecret: async name => (await keyValueStore.getMany([name]))[name],
    setSecret: (name, value) => keyValueStore.setMany({[name]: value}),
    removeSecret: name => keyValueStore.removeMany([name]),
    hasPasscode: async () => user.hasPasscode,
    authenticateUser: async title => {
      promptTitles.push(title);
      return user.passesPrompt;
    },

    promptTitles,
    setUser: changes => Object.assign(user, changes),
  };
};

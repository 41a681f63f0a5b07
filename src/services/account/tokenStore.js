import {SECRET_NAMES} from '../../storage/secrets';

/** The bearer token, in the keychain and in memory. */
export const openTokenStore = async ({
  platform: {keychain, clock},
  storage,
}) => {
  let token = await keychain.getSecret(SECRET_NAMES.token);
  return {
    get: () => token,
    set: async newToken => {
      await keychain.setSecret(SECRET_NAMES.token, newToken);
      token = newToken;
      await storage.transact(transaction =>
        storage.account.update(transaction, {tokenIssuedAt: clock.now()}),
      );
    },
  };
};

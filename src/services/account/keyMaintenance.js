import {ignoreTransientError} from '../../api/createApi';
import {
  getPrekeyStatus,
  refreshToken,
  uploadPrekeys,
} from '../../api/generated/sdk.gen';
import {createSerialQueue} from '../../async/serialQueue';
import {DAY_MS, HOUR_MS} from '../../durations';

export const ONE_TIME_PREKEY_COUNT = 100;
export const REPLENISH_THRESHOLD = 75;
const TOKEN_REFRESH_AGE_MS = DAY_MS;
const CHECK_INTERVAL_MS = HOUR_MS;

/** The private halves commit with `transaction`, before the public ones are uploaded. */
export const createPrekeyUpload = async (
  transaction,
  {storage, localDevice},
  oneTimePrekeyCount,
) => ({
  ...(await storage.prekeys.getSignedPrekeys(transaction, localDevice)),
  oneTimePrekeys: await storage.prekeys.addOneTimePrekeys(
    transaction,
    oneTimePrekeyCount,
  ),
});

/** Keeps the server's prekeys and this phone's bearer token fresh. */
export const startKeyMaintenance = ({
  platform,
  scope,
  storage,
  api,
  tokens,
  localDevice,
  relay,
}) => {
  const runSerially = createSerialQueue();

  const synchronizePrekeys = async () => {
    const status = await api.call(getPrekeyStatus);
    const upload = await storage.transact(async transaction => {
      const {signedPrekey} = await storage.prekeys.getSignedPrekeys(
        transaction,
        localDevice,
      );
      if (
        signedPrekey.id === status.signedPrekeyId &&
        status.oneTimePrekeyCount >= REPLENISH_THRESHOLD
      ) {
        return null;
      }
      const missingCount = Math.max(
        0,
        ONE_TIME_PREKEY_COUNT - status.oneTimePrekeyCount,
      );
      return createPrekeyUpload(
        transaction,
        {storage, localDevice},
        missingCount,
      );
    });
    if (upload) {
      await api.call(uploadPrekeys, {body: upload});
    }
  };

  const renewToken = async () => {
    if (
      platform.clock.now() - storage.account.get().tokenIssuedAt >=
      TOKEN_REFRESH_AGE_MS
    ) {
      const {token} = await api.call(refreshToken);
      if (!scope.isClosed()) {
        await tokens.set(token);
      }
    }
  };

  const runMaintenance = () =>
    runSerially(() => renewToken().then(synchronizePrekeys)).catch(
      ignoreTransientError,
    );

  relay.onConnected(runMaintenance);
  scope.setInterval(
    () => relay.isConnected() && runMaintenance(),
    CHECK_INTERVAL_MS,
  );
};

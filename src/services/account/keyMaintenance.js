import {ignoreTransientError} from '../../api/createApi';
import {
  getPrekeyStatus,
  refreshToken,
  uploadPrekeys,
} from '../../api/generated/sdk.gen';
import {createSerialQueue} from '../../async/serialQueue';
import {DAY_MS, HOUR_MS, SECOND_MS} from '../../durations';

export const ONE_TIME_PREKEY_COUNT = 100;
export const REPLENISH_THRESHOLD = 75;
const TOKEN_REFRESH_AGE_MS = DAY_MS;
const CHECK_INTERVAL_MS = HOUR_MS;
/** Joining a group brings a burst of handshakes, which share one check. */
export const HANDSHAKE_CHECK_DELAY_MS = 5 * SECOND_MS;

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
  sessions,
}) => {
  const runSerially = createSerialQueue();
  let isCheckScheduled = false;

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
    // The age is negative after the phone's clock was set back.
    const ageMs = platform.clock.now() - storage.account.get().tokenIssuedAt;
    if (Math.abs(ageMs) >= TOKEN_REFRESH_AGE_MS) {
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

  const runIfConnected = () => relay.isConnected() && runMaintenance();

  const scheduleCheck = () => {
    if (!isCheckScheduled) {
      isCheckScheduled = true;
      scope.setTimeout(() => {
        isCheckScheduled = false;
        return runIfConnected();
      }, HANDSHAKE_CHECK_DELAY_MS);
    }
  };

  relay.onConnected(runMaintenance);
  sessions.onAccepted(scheduleCheck);
  scope.setInterval(runIfConnected, CHECK_INTERVAL_MS);
};

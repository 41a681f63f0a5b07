import {ignoreTransientError} from '../api/createApi';
import {getIceServers} from '../api/generated/sdk.gen';
import {SECOND_MS} from '../durations';

// A call keeps the TURN credentials that it started with, so most of their lifetime must remain.
const CACHED_FRACTION_OF_TTL = 1 / 4;

/** Caches the operator's STUN and TURN servers. */
export const createIceServers = ({platform: {clock}, api}) => {
  let servers = [];
  let staleAt = -Infinity;
  let pendingRefresh = null;

  const refreshServers = async () => {
    const {iceServers, ttlSeconds} = await api.call(getIceServers);
    servers = iceServers;
    staleAt = clock.now() + ttlSeconds * SECOND_MS * CACHED_FRACTION_OF_TTL;
  };

  return {
    /** Resolves with the previous list, at first empty, when the server is unreachable. */
    list: async () => {
      if (clock.now() >= staleAt) {
        pendingRefresh ??= refreshServers()
          .catch(ignoreTransientError)
          .finally(() => {
            pendingRefresh = null;
          });
        await pendingRefresh;
      }
      return servers;
    },
  };
};

import {generateId} from '../../crypto/encoding';
import {openRouteLogRepository} from '../../storage/routeLogRepository';

export const MAX_ROUTE_LOG_ENTRIES = 50;

/** Keeps the newest route attempts on this phone, only while the `diagnostics` setting is on. */
export const createDiagnosticsService = async ({
  platform: {clock, sodium},
  scope,
  storage,
  dispatcher,
  direct,
}) => {
  const routeLog = await openRouteLogRepository(storage);

  const isEnabled = () => storage.settings.get().diagnostics;
  const listEntries = () => routeLog.get().entries;

  const createEntry = ({peerId, route, result, latencyMs}) => ({
    id: generateId(sodium),
    peerId,
    route,
    result,
    latencyMs: result === 'timeout' ? null : latencyMs,
    at: clock.now(),
  });

  /** The setting is read inside the transaction, so nothing is added after it is turned off. */
  const updateLog = newEntries =>
    scope.runTask(() =>
      storage.transact(transaction =>
        routeLog.update(transaction, {
          entries: isEnabled()
            ? [...newEntries, ...listEntries()].slice(0, MAX_ROUTE_LOG_ENTRIES)
            : [],
        }),
      ),
    );

  const recordAttempts = attempts => {
    if (isEnabled()) {
      updateLog(attempts.map(createEntry));
    }
  };

  const clearIfDisabled = () => {
    if (!isEnabled() && listEntries().length > 0) {
      updateLog([]);
    }
  };

  return {
    /** @returns {RouteLogEntry[]} Newest first. */
    list: listEntries,
    subscribe: routeLog.subscribe,
    start: () => {
      scope.addCleanup(dispatcher.onAttempt(recordAttempts));
      scope.addCleanup(direct.onAttempt(recordAttempts));
      scope.addCleanup(storage.settings.subscribe(clearIfDisabled));
      clearIfDisabled();
    },
  };
};

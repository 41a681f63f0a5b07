import {createEmitter} from '../../async/emitter';
import {createSerialQueue} from '../../async/serialQueue';
import {SECOND_MS} from '../../durations';
import {openLanRepository} from '../../storage/lanRepository';
import {startDiscovery} from '../../transport/lan/discovery';
import {createLanContacts} from '../../transport/lan/lanContacts';
import {createLanLinks} from '../../transport/lan/lanLinks';
import {createDemand} from './demand';
import {getLanStatus} from './lanStatus';

export const SEARCH_DURATION_MS = 5 * SECOND_MS;
export const RESTART_DELAY_MS = 15 * SECOND_MS;
const MAX_DISMISSED_NETWORKS = 32;

/** Decides when discovery runs, and reports the state of LAN mode. */
export const createLanService = async services => {
  const {platform, scope, storage, links, relay} = services;
  const {appState, lanDiscovery, network} = platform;
  const repository = await openLanRepository(storage);
  const lanContacts = createLanContacts(services);
  const lanLinks = createLanLinks(services);
  const demand = createDemand({...services, lanContacts});
  const changed = createEmitter();
  // A start finishes before the next begins, so the next finds the port free.
  const runSerially = createSerialQueue();
  let discoveryScope = null;
  let conditions = null;
  let cancelSearchTimer = null;
  let hadLinks = false;
  /** @type {'unknown'|'undetermined'|'granted'|'denied'} */
  let permission = 'unknown';

  const isEnabled = () => storage.settings.get().lanMode;
  const hasContacts = () => lanContacts.list().length > 0;
  const isSearching = () => cancelSearchTimer !== null;

  const startSearchTimer = () => {
    cancelSearchTimer?.();
    cancelSearchTimer = scope.setTimeout(() => {
      cancelSearchTimer = null;
      changed.emit();
    }, SEARCH_DURATION_MS);
  };

  const handleLinkChange = () => {
    const hasLinks = lanLinks.listContactIds().length > 0;
    if (hadLinks && !hasLinks) {
      startSearchTimer();
    }
    hadLinks = hasLinks;
    changed.emit();
  };

  const stopDiscovery = () => {
    discoveryScope?.close();
    lanLinks.closeAll();
    changed.emit();
  };

  const setPermission = value => {
    permission = value;
    if (value === 'denied' || value === 'undetermined') {
      stopDiscovery();
    } else {
      changed.emit();
    }
  };

  const runDiscovery = async runScope => {
    const needsExplanation =
      !repository.get().hasRequestedPermission &&
      (await lanDiscovery.isPromptRequired());
    if (runScope.isClosed()) {
      return;
    }
    if (needsExplanation) {
      setPermission('undetermined');
      return;
    }
    const scheduleRestart = error => {
      platform.reportError(error);
      runScope.setTimeout(restartDiscovery, RESTART_DELAY_MS);
    };
    await startDiscovery({
      ...services,
      scope: runScope,
      linkScope: scope,
      repository,
      lanContacts,
      lanLinks,
      demand,
      onPermission: setPermission,
      onError: scheduleRestart,
    }).catch(scheduleRestart);
  };

  const restartDiscovery = () => {
    startSearchTimer();
    if (!isEnabled() || !hasContacts()) {
      stopDiscovery();
      return;
    }
    discoveryScope?.close();
    const runScope = scope.createChild();
    discoveryScope = runScope;
    runScope.runTask(() => runSerially(() => runDiscovery(runScope)));
    lanLinks.probeAll();
    changed.emit();
  };

  const restartOnChange = () => {
    const {hasWifi, networkId} = network.getState();
    const current = [isEnabled(), hasContacts(), hasWifi, networkId].join();
    if (current !== conditions) {
      conditions = current;
      restartDiscovery();
    }
  };

  return {
    getState: () => {
      const {isOnline, hasWifi, networkId} = network.getState();
      const {dismissedNetworkIds, isExplanationDismissed} = repository.get();
      const contactIds = lanLinks.listContactIds();
      return {
        status: getLanStatus({
          isEnabled: isEnabled(),
          hasLinks: contactIds.length > 0,
          hasWifi,
          permission,
          isSearching: isSearching(),
        }),
        permission,
        contactIds,
        hasContacts: hasContacts(),
        // The relay reconnects at the events that start a search, and gets as long.
        isRelayUnreachable:
          !relay.isConnected() && (!isOnline || !isSearching()),
        isExplanationDismissed,
        isNoticeDismissed: dismissedNetworkIds.includes(networkId),
      };
    },
    subscribe: changed.subscribe,

    /** Lets the system show its prompt. Call it after the explanation. */
    requestPermission: async () => {
      await repository.update({hasRequestedPermission: true});
      setPermission('unknown');
      await lanDiscovery.requestPermission();
      restartDiscovery();
    },

    dismissExplanation: () => repository.update({isExplanationDismissed: true}),

    /** Hides the quiet "No contacts found" line on the current network. */
    dismissNotice: () =>
      repository.update({
        dismissedNetworkIds: [
          network.getState().networkId,
          ...repository.get().dismissedNetworkIds,
        ].slice(0, MAX_DISMISSED_NETWORKS),
      }),

    searchAgain: restartDiscovery,

    start: () => {
      for (const source of [storage.settings, lanContacts, network]) {
        scope.addCleanup(source.subscribe(restartOnChange));
      }
      // Suspension closes sockets, and the user may have changed the permission.
      scope.addCleanup(
        appState.subscribe(isForeground => isForeground && restartDiscovery()),
      );
      links.subscribe(handleLinkChange);
      relay.subscribe(() => changed.emit());
      repository.subscribe(() => changed.emit());
      restartOnChange();
    },
  };
};

import {AppError} from '../../AppError';
import {isPrivateCandidate} from './callRoute';

/**
 * Resolves with the peer connection's `configuration`, and with
 * `isCandidateAllowed(candidateLine)`, which applies in both directions.
 */
export const loadIcePolicy = async (
  {storage, router, iceServers},
  contactId,
) => {
  const {hideIpAddress} = storage.settings.get();
  // A LAN call must not wait for the server, and its peer already knows the private address.
  const isOnLan = router.getRoute(contactId) === 'lan';
  const servers = isOnLan ? [] : await iceServers.list();
  const isRelayOnly = hideIpAddress && !isOnLan;
  if (isRelayOnly && !servers.some(({credential}) => credential)) {
    throw new AppError(
      'call_relay_unavailable',
      'hideIpAddress is on and iceServers has no TURN server',
    );
  }
  return {
    configuration: {
      iceServers: servers,
      iceTransportPolicy: isRelayOnly ? 'relay' : 'all',
      bundlePolicy: 'max-bundle',
    },
    isCandidateAllowed:
      hideIpAddress && isOnLan ? isPrivateCandidate : () => true,
  };
};

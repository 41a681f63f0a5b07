// RFC 1918 and link-local IPv4; unique local and link-local IPv6.
const PRIVATE_ADDRESS =
  /^(10\.|172\.(1[6-9]|2\d|3[01])\.|192\.168\.|169\.254\.)[\d.]+$|^(f[cd][\da-f]{2}|fe80):/i;
const CANDIDATE_ADDRESS_INDEX = 4;
const IPV6_GROUP_COUNT = 8;

/** `candidateLine` is an ICE candidate attribute, as in RFC 8839. */
export const isPrivateCandidate = candidateLine =>
  PRIVATE_ADDRESS.test(candidateLine.split(' ')[CANDIDATE_ADDRESS_INDEX]);

const splitIpv6Groups = address => {
  const [head, tail = []] = address
    .split('::')
    .map(part => part.split(':').filter(Boolean));
  const zeros = Array.from(
    {length: IPV6_GROUP_COUNT - head.length - tail.length},
    () => '0',
  );
  return [...head, ...zeros, ...tail];
};

/** The /64 of an IPv6 address, or the /24 of an IPv4 address. */
const getSubnetPrefix = address =>
  address?.includes(':')
    ? splitIpv6Groups(address)
        .slice(0, IPV6_GROUP_COUNT / 2)
        .join(':')
    : address?.match(/^(\d+\.){3}/)?.[0];

const isOnLocalNetwork = (local, remote) => {
  const prefix = getSubnetPrefix(remote.address);
  return (
    // Carriers assign private addresses too.
    local.networkType !== 'cellular' &&
    (PRIVATE_ADDRESS.test(remote.address) ||
      (prefix !== undefined && prefix === getSubnetPrefix(local.address)))
  );
};

/** Returns the route of the selected candidate pair in an RTCStatsReport, or null. */
export const getSelectedRoute = report => {
  const transport = [...report.values()].find(
    stats => stats.selectedCandidatePairId,
  );
  if (!transport) {
    return null;
  }
  const pair = report.get(transport.selectedCandidatePairId);
  const local = report.get(pair.localCandidateId);
  const remote = report.get(pair.remoteCandidateId);
  // A peer-reflexive candidate behind a TURN allocation has only `relayProtocol`.
  if (
    local.relayProtocol ||
    [local, remote].some(({candidateType}) => candidateType === 'relay')
  ) {
    return 'relay';
  }
  return isOnLocalNetwork(local, remote) ? 'lan' : 'direct';
};

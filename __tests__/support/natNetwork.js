// phone 10.0.N.2 -- NAT router 203.0.113.(4N + 2) -- internet 198.51.100.1
// Each is a network namespace of this test, and none has an uplink.
import {createNamespace} from './networkNamespaces';

export const SERVER_HOST = '198.51.100.1';

// A home router. It drops unsolicited packets, which would otherwise occupy the port that hole punching needs.
const ROUTER_RULES = [
  'add table ip router',
  'add chain ip router input { type filter hook input priority 0 ; policy drop ; }',
  'add chain ip router forward { type filter hook forward priority 0 ; policy drop ; }',
  'add rule ip router forward iifname home accept',
  'add rule ip router forward ct state established accept',
  'add chain ip router postrouting { type nat hook postrouting priority 100 ; }',
  'add rule ip router postrouting oifname uplink masquerade',
];

/** Makes `gateway` the default route of `client`. */
const linkToGateway = ({gateway, gatewayHost, interfaceName, client, host}) => {
  [
    'sysctl --write net.ipv4.ip_forward=1',
    `ip link add name ${interfaceName} type veth peer name uplink netns ${client.pid}`,
    `ip address add ${gatewayHost}/30 dev ${interfaceName}`,
    `ip link set dev ${interfaceName} up`,
  ].forEach(gateway.runCommand);
  [
    `ip address add ${host}/30 dev uplink`,
    'ip link set dev uplink up',
    `ip route add default via ${gatewayHost}`,
  ].forEach(client.runCommand);
};

export const createNatNetwork = async () => {
  const internet = await createNamespace();
  const namespaces = [internet];
  let homeCount = 0;
  internet.runCommand('ip link set dev lo up');
  internet.runCommand(`ip address add ${SERVER_HOST}/32 dev lo`);

  return {
    internet,

    /** Resolves with a phone's namespace behind a NAT router of its own. */
    addHome: async () => {
      const index = homeCount;
      homeCount += 1;
      const router = await createNamespace(internet);
      const namespace = await createNamespace(internet);
      namespaces.push(router, namespace);
      const host = `10.0.${index}.2`;
      linkToGateway({
        gateway: internet,
        gatewayHost: `203.0.113.${4 * index + 1}`,
        interfaceName: `router${index}`,
        client: router,
        host: `203.0.113.${4 * index + 2}`,
      });
      linkToGateway({
        gateway: router,
        gatewayHost: `10.0.${index}.1`,
        interfaceName: 'home',
        client: namespace,
        host,
      });
      ROUTER_RULES.forEach(rule => router.runCommand(`nft ${rule}`));
      return {
        ...namespace,
        host,
        blockUdp: () =>
          router.runCommand(
            'nft insert rule ip router forward ip protocol udp drop',
          ),
      };
    },

    close: () => namespaces.forEach(namespace => namespace.close()),
  };
};

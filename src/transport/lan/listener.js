import {readInitiation} from '../../crypto/lanHandshake';
import {formatAddress} from './address';
import {createConnection} from './connection';

export const MAX_PENDING_CONNECTIONS = 64;
export const MAX_PENDING_CONNECTIONS_PER_HOST = 4;

/**
 * Accepts links until `scope` closes, and resolves with the port. It writes
 * nothing to a peer that is not an active contact. Links belong to `linkScope`.
 */
export const startListener = async ({
  platform: {sodium, tcp},
  scope,
  linkScope,
  localDevice,
  repository,
  lanContacts,
  lanLinks,
  onError,
}) => {
  /** Oldest first. */
  let pendingConnections = [];

  const answerInitiation = async (connection, handshake) => {
    const {devicePublicKey, timestamp, port} = handshake;
    const isFresh =
      lanContacts.findByDeviceKey(devicePublicKey) &&
      (await repository.acceptTimestamp(devicePublicKey, timestamp));
    // The user may have blocked the contact during the commit.
    const contact = lanContacts.findByDeviceKey(devicePublicKey);
    if (!isFresh || !contact || connection.isClosed()) {
      connection.close();
      return;
    }
    const {response, keys} = handshake.createResponse();
    connection.sendHandshake(response);
    await lanLinks.add({
      connection,
      keys,
      contact,
      direction: 'accepted',
      address: formatAddress({host: connection.remoteHost, port}),
    });
  };

  // The oldest connection goes, so that idle sockets cannot lock a contact out.
  const enforcePendingLimits = host => {
    const open = pendingConnections.filter(other => !other.isClosed());
    const fromHost = open.filter(other => other.remoteHost === host);
    if (fromHost.length > MAX_PENDING_CONNECTIONS_PER_HOST) {
      fromHost[0].close();
    } else if (open.length > MAX_PENDING_CONNECTIONS) {
      open[0].close();
    }
  };

  const acceptSocket = async socket => {
    const connection = createConnection({
      sodium,
      parentScope: linkScope,
      socket,
      onHandshake: initiation => {
        const handshake = readInitiation(sodium, {localDevice, initiation});
        scope.runTask(() => answerInitiation(connection, handshake));
      },
    });
    pendingConnections.push(connection);
    enforcePendingLimits(socket.remoteHost);
    await connection.waitForAuthentication();
    pendingConnections = pendingConnections.filter(
      other => other !== connection,
    );
  };

  const listenOnPort = port =>
    tcp.listen({port, onConnection: acceptSocket, onError});

  // Contacts store the previous port, and dial it when multicast is filtered.
  const previousPort = repository.get().port;
  const server = await listenOnPort(previousPort).catch(() => listenOnPort(0));
  scope.addCleanup(() => {
    server.close();
    pendingConnections.forEach(connection => connection.close());
  });
  if (server.port !== previousPort) {
    scope.runTask(() => repository.update({port: server.port}));
  }
  return server.port;
};

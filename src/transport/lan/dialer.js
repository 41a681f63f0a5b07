import {createSerialQueue} from '../../async/serialQueue';
import {createInitiation} from '../../crypto/lanHandshake';
import {SECOND_MS} from '../../durations';
import {getBackoffDelay} from '../backoff';
import {parseAddress} from './address';
import {createConnection} from './connection';

const REDIAL_DELAYS_MS = [1, 2, 5, 15, 30].map(seconds => seconds * SECOND_MS);
const CONNECT_TIMEOUT_MS = 3 * SECOND_MS;

/**
 * Dials contacts that have no LAN link, and repeats with backoff for as long as
 * `listAddresses(contactId)` returns any. `port` is the local listener's.
 */
export const createDialer = ({
  platform: {clock, sodium, tcp},
  scope,
  linkScope,
  localDevice,
  links,
  repository,
  lanContacts,
  lanLinks,
  port,
  listAddresses,
}) => {
  const dialStates = new Map();
  const pendingConnections = new Set();

  const getDialState = contactId => {
    if (!dialStates.has(contactId)) {
      dialStates.set(contactId, {
        pendingAddresses: new Set(),
        runSerially: createSerialQueue(),
        failureCount: 0,
        cancelRedial: null,
      });
    }
    return dialStates.get(contactId);
  };

  const needsLink = contactId =>
    !scope.isClosed() &&
    lanContacts.get(contactId) !== null &&
    links.find(contactId, 'lan') === null;

  const runHandshake = async (contact, socket, address) => {
    const timestamp = await repository.claimTimestamp(
      contact.certificate.devicePublicKey,
      clock.now(),
    );
    if (!needsLink(contact.id)) {
      return false;
    }
    const {initiation, readResponse} = createInitiation(sodium, {
      localDevice,
      peerCertificate: contact.certificate,
      timestamp,
      port,
    });
    const connection = createConnection({
      sodium,
      parentScope: linkScope,
      socket,
      onHandshake: response => {
        const keys = readResponse(response);
        scope.runTask(() =>
          lanLinks.add({
            connection,
            keys,
            contact,
            direction: 'dialed',
            address,
          }),
        );
      },
    });
    pendingConnections.add(connection);
    connection.sendHandshake(initiation);
    const isAuthenticated = await connection.waitForAuthentication();
    pendingConnections.delete(connection);
    return isAuthenticated;
  };

  // Addresses connect in parallel, so a dead one delays nothing. Handshakes run
  // one at a time, so a contact with several addresses gets one link.
  const dialAddress = async (contact, address) => {
    const {pendingAddresses, runSerially} = getDialState(contact.id);
    pendingAddresses.add(address);
    const socket = await tcp
      .connect({...parseAddress(address), timeoutMs: CONNECT_TIMEOUT_MS})
      .catch(() => null);
    let isLinked = false;
    try {
      isLinked =
        socket !== null &&
        (await runSerially(() => runHandshake(contact, socket, address)));
    } finally {
      if (!isLinked) {
        socket?.close();
      }
      pendingAddresses.delete(address);
      scheduleRedial(contact.id);
    }
  };

  const dialContact = contactId => {
    if (!needsLink(contactId)) {
      return;
    }
    for (const address of listAddresses(contactId)) {
      if (!getDialState(contactId).pendingAddresses.has(address)) {
        scope.runTask(() => dialAddress(lanContacts.get(contactId), address));
      }
    }
  };

  const scheduleRedial = contactId => {
    if (!needsLink(contactId)) {
      return;
    }
    const state = getDialState(contactId);
    state.cancelRedial ??= scope.setTimeout(
      () => {
        state.cancelRedial = null;
        state.failureCount += 1;
        dialContact(contactId);
      },
      getBackoffDelay(REDIAL_DELAYS_MS, state.failureCount),
    );
  };

  const resetBackoff = ({route, contactId}) => {
    if (route === 'lan') {
      const state = getDialState(contactId);
      state.cancelRedial?.();
      state.cancelRedial = null;
      state.failureCount = 0;
    }
  };

  scope.addCleanup(links.subscribe(scheduleRedial));
  scope.addCleanup(links.onResponsive(resetBackoff));
  scope.addCleanup(() =>
    pendingConnections.forEach(connection => connection.close()),
  );

  return {dial: dialContact};
};

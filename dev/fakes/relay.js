/**
 * An in-memory relay that holds envelopes for each device. A token is its
 * device's id. `faults` makes it delay, drop or refuse what clients send.
 */
export const createFakeRelay = () => {
  const mailboxes = new Map();
  const connections = new Map();
  const faults = {};

  const getMailbox = deviceId =>
    mailboxes.get(deviceId) ?? mailboxes.set(deviceId, new Map()).get(deviceId);

  const storeEnvelopes = (connection, envelopes) => {
    const ids = envelopes.map(({id}) => id);
    if (faults.refusalCode) {
      connection.sendEvent({
        type: 'ack',
        ids: [],
        refusals: ids.map(id => ({id, code: faults.refusalCode})),
      });
      return;
    }
    for (const {id, toDeviceId, ciphertext} of envelopes) {
      const envelope = {
        id,
        fromDeviceId: connection.deviceId,
        ciphertext,
        createdAt: new Date().toISOString(),
      };
      getMailbox(toDeviceId).set(id, envelope);
      connections
        .get(toDeviceId)
        ?.sendEvent({type: 'envelope', envelopes: [envelope]});
    }
    connection.sendEvent({type: 'ack', ids, refusals: []});
  };

  const handleEvent = (connection, event) => {
    if (event.type === 'auth') {
      connection.deviceId = event.token;
      connections.set(connection.deviceId, connection);
      connection.sendEvent({type: 'ready'});
      connection.sendEvent({
        type: 'envelope',
        envelopes: [...getMailbox(connection.deviceId).values()],
      });
    } else if (event.type === 'envelope') {
      storeEnvelopes(connection, event.envelopes);
    } else if (event.type === 'ack') {
      event.ids.forEach(id => getMailbox(connection.deviceId).delete(id));
    } else if (event.type === 'heartbeat') {
      connection.sendEvent(event);
    } else {
      connections.get(event.toDeviceId)?.sendEvent({
        type: event.type,
        fromDeviceId: connection.deviceId,
        ciphertext: event.ciphertext,
      });
    }
  };

  const createWebSocket = () => {
    const connection = {
      isSilent: false,
      sendEvent: event =>
        setTimeout(
          () =>
            connection.isSilent ||
            socket.onmessage({data: JSON.stringify(event)}),
        ),
    };
    const socket = {
      send: data => {
        const event = JSON.parse(data);
        if (!connection.isSilent && event.type !== faults.droppedEventType) {
          setTimeout(() => handleEvent(connection, event), faults.delayMs);
        }
      },
      close: () => {
        connection.isSilent = true;
        setTimeout(() => socket.onclose());
      },
    };
    setTimeout(() => socket.onopen());
    return socket;
  };

  return {
    createWebSocket,
    countEnvelopes: deviceId => getMailbox(deviceId).size,
    /** Replaces every fault; call it with no argument to clear them. */
    setFaults: ({
      delayMs = 0,
      droppedEventType = null,
      refusalCode = null,
    } = {}) => Object.assign(faults, {delayMs, droppedEventType, refusalCode}),
    /** Leaves the device's socket open while nothing passes in either direction. */
    makeHalfOpen: deviceId => {
      connections.get(deviceId).isSilent = true;
    },
  };
};

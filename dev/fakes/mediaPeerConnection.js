const HOST_ADDRESSES = ['192.168.1.20', '2001:db8::20'];
const RELAY_ADDRESS = '203.0.113.7';

const SELECTED_CANDIDATES = {
  lan: {candidateType: 'host', address: HOST_ADDRESSES[0]},
  direct: {candidateType: 'srflx', address: '198.51.100.20'},
  relay: {candidateType: 'relay', address: RELAY_ADDRESS},
};

const createStatsReport = route =>
  new Map([
    ['transport', {selectedCandidatePairId: 'pair'}],
    ['pair', {localCandidateId: 'local', remoteCandidateId: 'remote'}],
    ['local', SELECTED_CANDIDATES.lan],
    ['remote', SELECTED_CANDIDATES[route]],
  ]);

const createTransceiver = kind => {
  const sender = {
    track: null,
    replaceTrack: async track => {
      sender.track = track;
    },
  };
  const track = {id: crypto.randomUUID(), kind, stop: () => {}};
  return {sender, receiver: {track}};
};

/** Carries no media. It connects once it has both descriptions and a remote candidate. */
const createMediaPeerConnection = (configuration, route) => {
  const connection = new EventTarget();
  const transceivers = [];

  const emitEvent = (type, fields) =>
    connection.dispatchEvent(Object.assign(new Event(type), fields));

  const setConnectionState = connectionState => {
    if (connection.connectionState !== connectionState) {
      connection.connectionState = connectionState;
      emitEvent('connectionstatechange');
    }
  };

  const emitCandidates = () => {
    const isRelayOnly = connection.configuration.iceTransportPolicy === 'relay';
    for (const address of isRelayOnly ? [RELAY_ADDRESS] : HOST_ADDRESSES) {
      const candidate = `candidate:1 1 udp 1 ${address} 9 typ ${isRelayOnly ? 'relay' : 'host'}`;
      emitEvent('icecandidate', {
        candidate: {candidate, sdpMid: '0', sdpMLineIndex: 0},
      });
    }
  };

  return Object.assign(connection, {
    connectionState: 'new',
    signalingState: 'stable',
    remoteDescription: null,
    addTransceiver: kind => transceivers.push(createTransceiver(kind)),
    getTransceivers: () => transceivers,
    createOffer: async options => ({
      type: 'offer',
      sdp: options?.iceRestart ? 'restart' : 'initial',
    }),
    createAnswer: async () => ({
      ...connection.remoteDescription,
      type: 'answer',
    }),
    setLocalDescription: async ({type}) => {
      connection.signalingState =
        type === 'offer' ? 'have-local-offer' : 'stable';
      emitCandidates();
    },
    setRemoteDescription: async description => {
      if (transceivers.length === 0) {
        transceivers.push(...['audio', 'video'].map(createTransceiver));
      }
      if (!connection.remoteDescription) {
        transceivers.forEach(({receiver}) => emitEvent('track', receiver));
      }
      connection.remoteDescription = description;
      connection.signalingState =
        description.type === 'offer' ? 'have-remote-offer' : 'stable';
    },
    addIceCandidate: async ({candidate}) => {
      connection.remoteCandidates.push(candidate);
      setConnectionState('connected');
    },
    setConfiguration: nextConfiguration => {
      connection.configuration = nextConfiguration;
    },
    getStats: async () => (route ? createStatsReport(route) : new Map()),
    close: () => {
      connection.connectionState = 'closed';
    },

    configuration,
    remoteCandidates: [],
    setConnectionState,
  });
};

/** A `webrtc` capability for calls between phones in Node, whose own peer connections have no media. */
export const createFakeMediaWebrtc = () => {
  const connections = [];
  let route = null;
  return {
    createPeerConnection: configuration => {
      // The Direct route sets no policy. Refusing its connections keeps it off, as in other tests.
      if (!configuration.iceTransportPolicy) {
        throw new Error('a fake media connection has no data channels');
      }
      connections.push(createMediaPeerConnection(configuration, route));
      return connections.at(-1);
    },

    connections,
    /** Later connections report a selected candidate pair on `lan`, `direct` or `relay`. */
    setRoute: nextRoute => {
      route = nextRoute;
    },
  };
};

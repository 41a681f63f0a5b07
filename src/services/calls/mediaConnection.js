import {createSerialQueue} from '../../async/serialQueue';
import {SECOND_MS} from '../../durations';
import {getSelectedRoute} from './callRoute';
import {loadIcePolicy} from './icePolicy';

// Every call negotiates both kinds, so a camera toggle needs no new offer.
const TRACK_KINDS = ['audio', 'video'];
const RESTART_INTERVAL_MS = 8 * SECOND_MS;
const ROUTE_POLL_INTERVAL_MS = 2 * SECOND_MS;

/**
 * The peer connection of an answered call; it closes with `services.scope`.
 * Only the side that accepted creates offers, so two offers never cross.
 */
export const openMediaConnection = (
  services,
  {store, localTracks, isOfferer, sendMessage, onError},
) => {
  const {platform, scope} = services;
  const {mediaCapture} = platform;
  const {contactId} = store.get();
  const runSerially = createSerialQueue();
  let connection = null;
  let policy = null;

  const enqueueStep = step =>
    runSerially(() => !scope.isClosed() && step().catch(onError));

  const attachTracks = () =>
    Promise.all(
      connection
        .getTransceivers()
        .map(({sender, receiver}) =>
          sender.replaceTrack(localTracks[receiver.track.kind]),
        ),
    );

  const sendDescription = async ({type, sdp}) => {
    sendMessage({type, sdp});
    await connection.setLocalDescription({type, sdp});
  };

  const updateRoute = async () => {
    const route = getSelectedRoute(await connection.getStats());
    if (route && !scope.isClosed() && route !== store.get().route) {
      store.update({route});
    }
  };

  const reloadPolicy = async () => {
    policy = await loadIcePolicy(services, contactId);
    connection.setConfiguration(policy.configuration);
  };

  const restartIce = async () => {
    if (!isOfferer) {
      sendMessage({type: 'restart'});
    } else if (connection.signalingState === 'stable') {
      await reloadPolicy();
      await sendDescription(await connection.createOffer({iceRestart: true}));
    }
  };

  const handleStateChange = () => {
    if (connection.connectionState === 'connected') {
      store.dispatch('connect');
      enqueueStep(updateRoute);
    } else if (
      ['disconnected', 'failed'].includes(connection.connectionState)
    ) {
      store.dispatch('disconnect');
      enqueueStep(restartIce);
    }
  };

  const handleLocalCandidate = event => {
    const {candidate, sdpMid, sdpMLineIndex} = event.candidate ?? {};
    if (candidate && policy.isCandidateAllowed(candidate)) {
      sendMessage({type: 'candidate', candidate, sdpMid, sdpMLineIndex});
    }
  };

  const handleRemoteTrack = ({track}) => {
    if (track.kind === 'video') {
      scope.addCleanup(() => mediaCapture.releaseTrack(track));
      store.update({remoteVideoUrl: mediaCapture.createStreamUrl(track)});
    }
  };

  const addListener = (type, listener) =>
    connection.addEventListener(
      type,
      event => !scope.isClosed() && listener(event),
    );

  const messageHandlers = {
    offer: async description => {
      if (connection.remoteDescription) {
        await reloadPolicy();
      }
      await connection.setRemoteDescription(description);
      for (const transceiver of connection.getTransceivers()) {
        transceiver.direction = 'sendrecv';
      }
      await attachTracks();
      await sendDescription(await connection.createAnswer());
    },
    answer: description => connection.setRemoteDescription(description),
    candidate: async ({candidate, sdpMid, sdpMLineIndex}) => {
      if (policy.isCandidateAllowed(candidate)) {
        // A candidate from before an ICE restart is rejected, and the call continues.
        await connection
          .addIceCandidate({candidate, sdpMid, sdpMLineIndex})
          .catch(() => {});
      }
    },
    restart: restartIce,
  };

  enqueueStep(async () => {
    policy = await loadIcePolicy(services, contactId);
    connection = platform.webrtc.createPeerConnection(policy.configuration);
    scope.addCleanup(() => connection.close());
    addListener('connectionstatechange', handleStateChange);
    addListener('icecandidate', handleLocalCandidate);
    addListener('track', handleRemoteTrack);
  });
  if (isOfferer) {
    enqueueStep(async () => {
      TRACK_KINDS.forEach(kind =>
        connection.addTransceiver(kind, {direction: 'sendrecv'}),
      );
      await attachTracks();
      await sendDescription(await connection.createOffer());
    });
    scope.setInterval(
      () => store.get().state !== 'connected' && enqueueStep(restartIce),
      RESTART_INTERVAL_MS,
    );
  }
  scope.setInterval(() => enqueueStep(updateRoute), ROUTE_POLL_INTERVAL_MS);
  scope.addCleanup(platform.network.subscribe(() => enqueueStep(restartIce)));

  return {
    receiveMessage: message =>
      enqueueStep(() => messageHandlers[message.type](message)),
    /** Call it after a change of `localTracks`. */
    refreshTracks: () => enqueueStep(attachTracks),
  };
};

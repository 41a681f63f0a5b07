import {createSerialQueue} from '../../async/serialQueue';
import {DIRECT_SIGNALS} from './directSignals';
import {createFragmentChannel} from './fragmentChannel';

const isStunServer = ({urls}) => urls.every(url => url.startsWith('stun'));

/**
 * Negotiates one data channel, which lives as long as `scope`. It answers
 * `offerSdp` if that is given, and otherwise sends a probe with its own offer.
 * It calls `onRefused` if WebRTC refuses a step, and `onFailed` if ICE fails.
 */
export const startNegotiation = ({
  platform: {webrtc},
  scope,
  iceServers,
  offerSdp,
  sendSignal,
  onOpen,
  onFailed,
  onRefused,
}) => {
  const runSerially = createSerialQueue();
  // Candidates hold this phone's addresses, so they wait until the peer takes part.
  const heldCandidates = [];
  let hasRemoteDescription = false;
  let localOfferSdp = null;
  let connection = null;

  const runStep = step =>
    runSerially(() => !scope.isClosed() && step()).catch(onRefused);

  const sendDescription = async (signal, sdp) => {
    if (!(await sendSignal(signal, {sdp}))) {
      scope.close();
    }
  };

  const sendHeldCandidates = () => {
    if (hasRemoteDescription) {
      for (const candidate of heldCandidates.splice(0)) {
        scope.runTask(() => sendSignal(DIRECT_SIGNALS.candidate, candidate));
      }
    }
  };

  const createConnection = async () => {
    // A TURN server would make this a second relay.
    connection = webrtc.createPeerConnection({
      iceServers: (await iceServers.list()).filter(isStunServer),
    });
    scope.addCleanup(() => connection.close());
    connection.addEventListener('icecandidate', event => {
      if (event.candidate?.candidate) {
        const {candidate, sdpMid} = event.candidate;
        heldCandidates.push({candidate, sdpMid});
        runStep(sendHeldCandidates);
      }
    });
    connection.addEventListener('connectionstatechange', () => {
      if (!scope.isClosed() && connection.connectionState === 'failed') {
        onFailed();
      }
    });
  };

  const createChannel = () => {
    const dataChannel = connection.createDataChannel('lanyard', {
      negotiated: true,
      id: 0,
    });
    const channel = createFragmentChannel({scope, dataChannel});
    dataChannel.addEventListener('open', () =>
      scope.runTask(() => onOpen(channel)),
    );
  };

  const sendProbe = () => sendDescription(DIRECT_SIGNALS.probe, localOfferSdp);

  const createOffer = async () => {
    createChannel();
    const offer = await connection.createOffer();
    await connection.setLocalDescription(offer);
    localOfferSdp = offer.sdp;
  };

  const answerOffer = async () => {
    await connection.setRemoteDescription({type: 'offer', sdp: offerSdp});
    hasRemoteDescription = true;
    createChannel();
    const answer = await connection.createAnswer();
    await connection.setLocalDescription(answer);
    await sendDescription(DIRECT_SIGNALS.answer, answer.sdp);
  };

  runStep(createConnection);
  if (offerSdp === undefined) {
    runStep(createOffer);
    runStep(sendProbe);
  } else {
    runStep(answerOffer);
  }

  return {
    repeatProbe: () => runStep(sendProbe),
    acceptAnswer: sdp =>
      runStep(async () => {
        await connection.setRemoteDescription({type: 'answer', sdp});
        hasRemoteDescription = true;
        sendHeldCandidates();
      }),
    // The other candidates can still connect when this phone cannot use one.
    addCandidate: ({candidate, sdpMid}) =>
      runStep(() =>
        connection
          .addIceCandidate({candidate, sdpMid, sdpMLineIndex: 0})
          .catch(() => {}),
      ),
  };
};

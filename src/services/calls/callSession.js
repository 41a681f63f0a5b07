import {AppError} from '../../AppError';
import {SECOND_MS} from '../../durations';
import {createCallChannel} from './callChannel';
import {isAwaitingAnswer} from './callState';
import {startLocalMedia} from './localMedia';
import {openMediaConnection} from './mediaConnection';

const RETRANSMIT_INTERVAL_MS = 2 * SECOND_MS;

/** Everything that runs for the call in `store`, from its first ring until `close`. */
export const openCallSession = (services, {store, sendSignal}) => {
  const {platform, router, iceServers} = services;
  const {contactId} = store.get();
  const scope = services.scope.createChild();
  let connection = null;

  const handleError = error => {
    if (scope.isClosed()) {
      return;
    }
    if (error instanceof AppError) {
      store.dispatch('error', {errorCode: error.code});
    } else {
      platform.reportError(error);
      store.dispatch('error');
    }
  };

  const openConnection = ({isOfferer}) => {
    connection = openMediaConnection(
      {...services, scope},
      {
        store,
        localTracks,
        isOfferer,
        sendMessage: channel.send,
        onError: handleError,
      },
    );
  };

  const handleMessage = message => {
    if (message.type === 'mediaState') {
      store.update({
        isRemoteMuted: message.isMuted,
        isRemoteCameraOn: message.isCameraOn,
      });
    } else if (message.type !== 'accept') {
      connection?.receiveMessage(message);
    } else if (isAwaitingAnswer(store.get(), 'out')) {
      // The direction check stops a caller from answering on the callee's behalf.
      store.dispatch('accept');
      openConnection({isOfferer: false});
      sendMediaState();
    }
  };

  const channel = createCallChannel({
    sendFrame: frame =>
      !scope.isClosed() &&
      sendSignal(contactId, 'callFrame', {callId: store.get().id, ...frame}),
    onMessage: handleMessage,
  });

  const localTracks = startLocalMedia(
    {platform, scope},
    {store, onTracksChanged: () => connection?.refreshTracks()},
  );

  const sendMediaState = () => {
    const {isMuted, localVideoUrl} = store.get();
    channel.send({
      type: 'mediaState',
      isMuted,
      isCameraOn: localVideoUrl !== null,
    });
  };

  // Signals are not stored, so the invitation repeats for a callee who connects late.
  const transmitPending = () => {
    const call = store.get();
    if (isAwaitingAnswer(call, 'out')) {
      sendSignal(contactId, 'callInvite', {callId: call.id, media: call.media});
    }
    channel.retransmit();
  };

  scope.addCleanup(
    store.subscribe((call, previous) => {
      if (
        connection &&
        (call.isMuted !== previous.isMuted ||
          call.localVideoUrl !== previous.localVideoUrl)
      ) {
        sendMediaState();
      }
    }),
  );
  scope.addCleanup(router.subscribe(transmitPending));
  scope.setInterval(transmitPending, RETRANSMIT_INTERVAL_MS);
  transmitPending();
  if (router.getRoute(contactId) !== 'lan') {
    // Fills the cache during the ringing, so that Accept does not wait for it.
    scope.runTask(iceServers.list);
  }

  return {
    /** `changes` are merged into the call. */
    accept: changes => {
      store.dispatch('accept', changes);
      channel.send({type: 'accept'});
      openConnection({isOfferer: true});
      sendMediaState();
    },
    receiveFrame: channel.receiveFrame,
    close: scope.close,
  };
};

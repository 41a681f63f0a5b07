import {createSerialQueue} from '../../async/serialQueue';
import {isCapturing} from './callState';

/**
 * Synchronizes the microphone and camera with the call, and releases them when
 * `scope` closes. Returns `{audio, video}`, which always holds the current tracks.
 */
export const startLocalMedia = (
  {platform, scope},
  {store, onTracksChanged},
) => {
  const {appState, mediaCapture} = platform;
  const runSerially = createSerialQueue();
  const tracks = {audio: null, video: null};
  const releasers = {};
  let isFrontCamera = true;

  /** Resolves with false when the device is unavailable. */
  const openTrack = async (kind, openDevice) => {
    const track = await openDevice().catch(() => null);
    if (track) {
      tracks[kind] = track;
      // If the call ended meanwhile, the closed scope releases the track at once.
      releasers[kind] = scope.addCleanup(() => {
        tracks[kind] = null;
        mediaCapture.releaseTrack(track);
      });
      onTracksChanged();
    }
    return track !== null;
  };

  const syncMicrophone = async () => {
    if (!tracks.audio && isCapturing(store.get())) {
      const isOpen = await openTrack('audio', mediaCapture.openMicrophone);
      if (!isOpen && !scope.isClosed()) {
        store.dispatch('error', {errorCode: 'microphone_unavailable'});
      }
    }
    applyMute();
  };

  const applyMute = () => {
    if (tracks.audio) {
      tracks.audio.enabled = !store.get().isMuted;
    }
  };

  const openCamera = async () => {
    isFrontCamera = store.get().isFrontCamera;
    const isOpen = await openTrack('video', () =>
      mediaCapture.openCamera({isFrontCamera}),
    );
    if (!scope.isClosed()) {
      store.update(
        isOpen
          ? {localVideoUrl: mediaCapture.createStreamUrl(tracks.video)}
          : {isCameraOn: false, errorCode: 'camera_unavailable'},
      );
    }
  };

  const switchCamera = async isFront => {
    try {
      await mediaCapture.switchCamera(tracks.video, {isFrontCamera: isFront});
      isFrontCamera = isFront;
    } catch {
      store.update({isFrontCamera, errorCode: 'camera_unavailable'});
    }
  };

  const syncCamera = async () => {
    const call = store.get();
    // The system stops a background app's camera, which would freeze the peer's picture.
    const isCameraRequired = call.isCameraOn && appState.isForeground();
    if (isCameraRequired && !tracks.video) {
      await openCamera();
    } else if (!isCameraRequired && tracks.video) {
      releasers.video();
      onTracksChanged();
      store.update({localVideoUrl: null});
    } else if (tracks.video && call.isFrontCamera !== isFrontCamera) {
      await switchCamera(call.isFrontCamera);
    }
  };

  const syncDevices = () => {
    // Mute does not wait behind a camera that is starting.
    applyMute();
    runSerially(() => scope.runTask(syncMicrophone));
    runSerially(() => scope.runTask(syncCamera));
  };

  scope.addCleanup(store.subscribe(syncDevices));
  scope.addCleanup(appState.subscribe(syncDevices));
  syncDevices();
  return tracks;
};

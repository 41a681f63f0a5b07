import {MediaStream, mediaDevices} from 'react-native-webrtc';

/**
 * @typedef {object} MediaCapture An `open` method rejects when its device is unavailable.
 * @property {() => Promise<MediaStreamTrack>} openMicrophone
 * @property {(options: {isFrontCamera: boolean}) => Promise<MediaStreamTrack>} openCamera
 * @property {(track: MediaStreamTrack, options: {isFrontCamera: boolean}) => Promise<void>} switchCamera
 * @property {(track: MediaStreamTrack) => string} createStreamUrl For the CallVideo view, of a
 *   local or remote video track. It is valid until `releaseTrack`.
 * @property {(track: MediaStreamTrack) => void} releaseTrack
 */

const SHOULD_RELEASE_TRACKS = false;

const getCameraConstraints = ({isFrontCamera}) => ({
  facingMode: isFrontCamera ? 'user' : 'environment',
  width: 1280,
  height: 720,
  frameRate: 30,
});

const openTrack = async constraints => {
  const stream = await mediaDevices.getUserMedia(constraints);
  const [track] = stream.getTracks();
  stream.release(SHOULD_RELEASE_TRACKS);
  return track;
};

/** @returns {MediaCapture} */
export const createMediaCapture = () => {
  const streamsByTrack = new Map();
  return {
    openMicrophone: () => openTrack({audio: true}),
    openCamera: options => openTrack({video: getCameraConstraints(options)}),
    switchCamera: (track, options) =>
      track.applyConstraints(getCameraConstraints(options)),
    createStreamUrl: track => {
      streamsByTrack.set(track, new MediaStream([track]));
      return streamsByTrack.get(track).toURL();
    },
    releaseTrack: track => {
      // The stream goes first: Android can remove only a live track from it.
      streamsByTrack.get(track)?.release(SHOULD_RELEASE_TRACKS);
      streamsByTrack.delete(track);
      // `stop` only disables the track; `release` frees the device.
      track.stop();
      track.release();
    },
  };
};

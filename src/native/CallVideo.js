import {RTCView} from 'react-native-webrtc';

/** Fills its frame with the video at `streamUrl`. `isOverlay` draws it above another CallVideo. */
const CallVideo = ({streamUrl, isMirrored, isOverlay, style}) => (
  <RTCView
    streamURL={streamUrl}
    objectFit="cover"
    mirror={isMirrored}
    zOrder={isOverlay ? 1 : 0}
    style={style}
  />
);

export default CallVideo;

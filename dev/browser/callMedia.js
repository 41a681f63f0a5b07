import {useEffect, useRef} from 'react';
import {View} from 'react-native';

import {createFakeMediaCapture} from '../fakes/mediaCapture';

const VIDEO_STYLE = {width: '100%', height: '100%', objectFit: 'cover'};
const MIRRORED_STYLE = {...VIDEO_STYLE, transform: 'scaleX(-1)'};

/** A phone plays a received audio track by itself; a browser needs an element. */
export const createAudiblePeerConnection = configuration => {
  const connection = new RTCPeerConnection(configuration);
  const audio = Object.assign(new Audio(), {autoplay: true});
  connection.addEventListener('track', ({track}) => {
    if (track.kind === 'audio') {
      audio.srcObject = new MediaStream([track]);
    }
  });
  return connection;
};

/** The browser's microphone and camera, and the view that shows a call's video. */
export const createBrowserCallMedia = () => {
  const mediaCapture = createFakeMediaCapture(async kind => {
    const stream = await navigator.mediaDevices.getUserMedia({[kind]: true});
    return stream.getTracks()[0];
  });

  const CallVideo = ({streamUrl, isMirrored, style}) => {
    const video = useRef(null);
    useEffect(() => {
      const track = mediaCapture.findTrack(streamUrl);
      video.current.srcObject = track ? new MediaStream([track]) : null;
    }, [streamUrl]);
    return (
      <View style={style}>
        <video
          ref={video}
          autoPlay
          muted
          playsInline
          style={isMirrored ? MIRRORED_STYLE : VIDEO_STYLE}
        />
      </View>
    );
  };

  return {mediaCapture, CallVideo};
};

import Video from 'react-native-video';

/** Plays the video at `uri` at once, with the system's controls. */
const VideoPlayer = ({uri, label, style, onError}) => (
  <Video
    controls
    aria-label={label}
    source={{uri}}
    resizeMode="contain"
    ignoreSilentSwitch="ignore"
    style={style}
    onError={onError}
  />
);

export default VideoPlayer;

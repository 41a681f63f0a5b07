import {View} from 'react-native';

const VIDEO_STYLE = {position: 'absolute', width: '100%', height: '100%'};

const VideoPlayer = ({uri, label, style, onError}) => (
  <View style={style}>
    <video
      autoPlay
      controls
      aria-label={label}
      src={uri}
      style={VIDEO_STYLE}
      onError={onError}
    />
  </View>
);

export default VideoPlayer;

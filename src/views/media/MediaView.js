import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {selectIsCallActive} from '../../redux/callsSlice';
import EmptyState from '../components/EmptyState';
import {usePlatform} from '../hooks/usePlatform';
import {useColor} from '../theme/themeContext';
import ZoomableImage from './ZoomableImage';

/** Fills a ViewerFrame with an `image` or a `video`, or with a spinner until `uri` is known. Key it by what it shows. */
const MediaView = ({kind, uri, hasFailed, onSwipe}) => {
  const navigation = useNavigation();
  const {VideoPlayer} = usePlatform().views;
  const isCallActive = useSelector(selectIsCallActive);
  const spinnerColor = useColor('text');
  const [isUndecodable, setIsUndecodable] = useState(false);
  const handleError = () => setIsUndecodable(true);

  if (hasFailed || isUndecodable) {
    return (
      <EmptyState
        icon="image-broken-variant"
        tone="neutral"
        title={
          kind === 'video' ? "Can't play this video" : "Can't show this photo"
        }
        message="It is damaged, or in a format that this phone doesn't support."
      />
    );
  }
  // On iOS, a mounted player takes the audio session and cuts the call's microphone.
  if (kind === 'video' && isCallActive) {
    return (
      <EmptyState
        icon="phone-in-talk"
        tone="neutral"
        title="You're on a call"
        message="This video will play when the call ends."
      />
    );
  }
  if (!uri) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={spinnerColor}
        style={styles.fill}
      />
    );
  }
  return kind === 'video' ? (
    <VideoPlayer
      uri={uri}
      label="Video"
      style={styles.fill}
      onError={handleError}
    />
  ) : (
    <ZoomableImage
      uri={uri}
      label="Photo"
      onSwipe={onSwipe}
      onDismiss={() => navigation.goBack()}
      onError={handleError}
    />
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default MediaView;

import {useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import EmptyState from '../components/EmptyState';
import {usePlatform} from '../hooks/usePlatform';
import {useColor} from '../theme/themeContext';
import ZoomableImage from './ZoomableImage';

/** Fills a ViewerFrame with an `image` or a `video`, or with a spinner until `uri` is known. Key it by what it shows. */
const MediaView = ({kind, uri, hasFailed, onSwipe}) => {
  const {VideoPlayer} = usePlatform().views;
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
      onError={handleError}
    />
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default MediaView;

import {StyleSheet, View} from 'react-native';

import {CALL_COLORS} from '../../assets/callPalette';
import {RADII} from '../../assets/spacing';
import {usePlatform} from '../hooks/usePlatform';

const LocalPreview = ({call}) => {
  const {CallVideo} = usePlatform().views;
  return (
    <View accessible role="img" aria-label="Your camera" style={styles.preview}>
      <CallVideo
        isOverlay
        streamUrl={call.localVideoUrl}
        isMirrored={call.isFrontCamera}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    end: 4,
    bottom: 4,
    width: '28%',
    aspectRatio: 2 / 3,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: CALL_COLORS.control,
    borderRadius: RADII.card,
    backgroundColor: CALL_COLORS.gradientEnd,
  },
});

export default LocalPreview;

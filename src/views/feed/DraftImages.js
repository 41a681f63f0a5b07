import {Image, StyleSheet, View} from 'react-native';

import {RADII, TOUCH_TARGET} from '../../assets/spacing';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {usePlatform} from '../hooks/usePlatform';
import {createThemedStyles} from '../theme/themeContext';

/** A removable tile for each PreparedMedia of the composer. */
const DraftImages = ({images, onRemove}) => {
  const styles = useStyles();
  const {fileSystem} = usePlatform();
  return (
    <View style={styles.row}>
      {images.map((image, index) => (
        <View key={image.path} style={styles.tile}>
          <Image
            source={{uri: fileSystem.getUri(image.path)}}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
          <Touchable
            label={`Remove photo ${index + 1}`}
            style={styles.button}
            onPress={() => onRemove(image)}>
            <View style={styles.iconFrame}>
              <Icon name="close" size={16} color="white" />
            </View>
          </Touchable>
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 8},
  tile: {
    flex: 1,
    alignItems: 'flex-end',
    maxWidth: 112,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADII.tile,
    backgroundColor: colors.divider,
  },
  button: {
    alignItems: 'flex-end',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 4,
  },
  iconFrame: {
    padding: 4,
    borderRadius: RADII.round,
    backgroundColor: colors.scrim,
  },
}));

export default DraftImages;

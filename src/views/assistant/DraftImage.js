import {Image, View} from 'react-native';

import {RADII} from '../../assets/spacing';
import AppText from '../components/AppText';
import IconButton from '../components/IconButton';
import {usePlatform} from '../hooks/usePlatform';
import {createThemedStyles} from '../theme/themeContext';

const DraftImage = ({image, onRemove}) => {
  const styles = useStyles();
  const {fileSystem} = usePlatform();
  return (
    <View style={styles.card}>
      <Image
        aria-hidden
        source={{uri: fileSystem.getUri(image.path)}}
        resizeMethod="resize"
        style={styles.thumbnail}
      />
      <View style={styles.text}>
        <AppText variant="secondaryStrong">Photo</AppText>
        <AppText variant="caption" color="textSecondary">
          Its location isn't sent
        </AppText>
      </View>
      <IconButton
        icon="close"
        size={20}
        label="Remove photo"
        onPress={onRemove}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  thumbnail: {width: 56, height: 56, borderRadius: RADII.tile},
  text: {flex: 1},
}));

export default DraftImage;

import {Image, ScrollView} from 'react-native';

import {RADII} from '../../assets/spacing';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {usePlatform} from '../hooks/usePlatform';
import {createThemedStyles} from '../theme/themeContext';
import {getFileIcon, getThumbnailUri} from './attachmentFormat';

/** A tile for each PreparedMedia that is about to be sent. */
const PreviewStrip = ({items, selectedItem, onSelect}) => {
  const styles = useStyles();
  const {fileSystem} = usePlatform();
  const getImageUri = item =>
    item.kind === 'image'
      ? fileSystem.getUri(item.path)
      : getThumbnailUri(item.thumbnail);
  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.tiles}>
      {items.map((item, index) => (
        <Touchable
          key={item.path}
          role="tab"
          label={item.name}
          aria-selected={item === selectedItem}
          style={[styles.tile, item === selectedItem && styles.selectedTile]}
          onPress={() => onSelect(index)}>
          {item.thumbnail ? (
            <Image
              source={{uri: getImageUri(item)}}
              resizeMethod="resize"
              style={styles.image}
            />
          ) : (
            <Icon name={getFileIcon(item.mime)} color="onAccentContainer" />
          )}
          {item.kind === 'video' && <Icon name="play-circle" color="white" />}
        </Touchable>
      ))}
    </ScrollView>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  strip: {flexGrow: 0, flexShrink: 0},
  tiles: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingTop: 12,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.black,
    borderRadius: RADII.tile,
    backgroundColor: colors.surface,
  },
  selectedTile: {borderColor: colors.accent},
  image: {position: 'absolute', inset: 0},
}));

export default PreviewStrip;

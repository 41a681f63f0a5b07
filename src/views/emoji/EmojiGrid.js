import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';

import {
  LIST_WINDOW_SIZE,
  SCREEN_MARGIN,
  TOUCH_TARGET,
} from '../../assets/spacing';
import AppText from '../components/AppText';
import EmojiButton from './EmojiButton';

const EmojiGrid = ({entries, onPick, onOpenSkinTones}) => {
  const {width} = useWindowDimensions();
  const columnCount = Math.floor((width - 2 * SCREEN_MARGIN) / TOUCH_TARGET);
  return (
    <FlatList
      key={columnCount}
      data={entries}
      numColumns={columnCount}
      keyExtractor={({hexcode}) => hexcode}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={7}
      maxToRenderPerBatch={3}
      windowSize={LIST_WINDOW_SIZE}
      ListEmptyComponent={
        <AppText color="textSecondary" isCentered style={styles.empty}>
          No emoji found
        </AppText>
      }
      renderItem={({item}) => (
        <EmojiButton
          emoji={item.emoji}
          label={item.label}
          style={{width: `${100 / columnCount}%`}}
          onPress={() => onPick(item.emoji)}
          onLongPress={item.skins && (() => onOpenSkinTones(item))}
        />
      )}
    />
  );
};

const styles = StyleSheet.create({
  empty: {paddingTop: 48},
});

export default EmojiGrid;

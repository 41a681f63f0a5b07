import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import IconButton from '../components/IconButton';
import {createThemedStyles} from '../theme/themeContext';
import EmojiButton from './EmojiButton';

const QUICK_EMOJI = ['👍', '❤️', '😂', '😮', '😢', '🙏'];

/** The common reactions. A `selectedEmoji` that is not among them replaces the last, so it can be removed. */
const ReactionBar = ({selectedEmoji, onPick, onMore}) => {
  const styles = useStyles();
  const choices =
    !selectedEmoji || QUICK_EMOJI.includes(selectedEmoji)
      ? QUICK_EMOJI
      : [...QUICK_EMOJI.slice(0, -1), selectedEmoji];
  return (
    <View style={styles.bar}>
      {choices.map(emoji => (
        <EmojiButton
          key={emoji}
          emoji={emoji}
          label={`${emoji === selectedEmoji ? 'Remove' : 'React with'} ${emoji}`}
          isSelected={emoji === selectedEmoji}
          onPress={() => onPick(emoji)}
        />
      ))}
      <IconButton
        icon="plus-circle-outline"
        size={28}
        label="More emoji"
        onPress={onMore}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    gap: 2,
    maxWidth: '100%',
    padding: 6,
    borderRadius: RADII.round,
    backgroundColor: colors.surface,
  },
}));

export default ReactionBar;

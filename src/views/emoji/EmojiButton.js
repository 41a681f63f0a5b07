import {RADII, TOUCH_TARGET} from '../../assets/spacing';
import AppText from '../components/AppText';
import Touchable from '../components/Touchable';
import {createThemedStyles} from '../theme/themeContext';

const EmojiButton = ({emoji, isSelected, style, ...touchableProps}) => {
  const styles = useStyles();
  return (
    <Touchable
      feedback="highlight"
      style={[styles.button, isSelected && styles.selected, style]}
      {...touchableProps}>
      <AppText allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.round,
  },
  selected: {backgroundColor: colors.accentContainer},
  emoji: {fontSize: 26, lineHeight: 34},
}));

export default EmojiButton;

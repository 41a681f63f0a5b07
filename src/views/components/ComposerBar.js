import {View} from 'react-native';

import {RADII, TOUCH_TARGET} from '../../assets/spacing';
import {MAX_MESSAGE_LENGTH} from '../../limits';
import {createThemedStyles} from '../theme/themeContext';
import CharacterCounter from './CharacterCounter';
import Input from './Input';

/** A growing text field with `leading` and `trailing` buttons inside it, and `action` beside it. */
const ComposerBar = ({leading, trailing, action, ...inputProps}) => {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={[styles.field, !leading && styles.withoutButtons]}>
        {leading}
        <View style={styles.inputFrame}>
          <Input multiline style={styles.input} {...inputProps} />
          <CharacterCounter
            text={inputProps.value}
            maxLength={MAX_MESSAGE_LENGTH}
            style={styles.counter}
          />
        </View>
        {trailing}
      </View>
      {action}
    </View>
  );
};

const useStyles = createThemedStyles(({colors, textScale}) => ({
  bar: {flexDirection: 'row', alignItems: 'flex-end', gap: 8},
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  withoutButtons: {paddingHorizontal: 12},
  inputFrame: {flex: 1},
  input: {
    minHeight: TOUCH_TARGET,
    maxHeight: 140,
    paddingHorizontal: 4,
    // One line is as tall as the buttons at every textScale.
    paddingTop: 12 / textScale,
    paddingBottom: 12 / textScale,
  },
  counter: {alignSelf: 'flex-end', paddingEnd: 12, paddingBottom: 8},
}));

export default ComposerBar;

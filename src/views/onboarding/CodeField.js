import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {CODE_LENGTH, extractCode} from '../../text/signInCode';
import AppText from '../components/AppText';
import Input from '../components/Input';
import {createThemedStyles} from '../theme/themeContext';

/** One invisible input over six boxes, so that paste and autofill work. */
const CodeField = ({value, isInvalid, onChange}) => {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === value.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}>
            <AppText
              variant="title"
              maxFontSizeMultiplier={1.2}
              style={styles.digit}>
              {value[index]}
            </AppText>
          </View>
        ))}
      </View>
      <Input
        autoFocus
        caretHidden
        label="6-digit code"
        autoComplete="one-time-code"
        inputMode="numeric"
        value={value}
        style={styles.input}
        onChangeText={text => onChange(extractCode(text))}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({colors, tones}) => ({
  boxes: {flexDirection: 'row', gap: 8},
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.button,
  },
  activeBox: {borderWidth: 2, borderColor: colors.accent},
  invalidBox: {borderColor: colors.error, backgroundColor: tones.error.fill},
  digit: {fontWeight: '400'},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: colors.listBackground,
  },
}));

export default CodeField;

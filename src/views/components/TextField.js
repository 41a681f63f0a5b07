import {useState} from 'react';
import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';
import AppText from './AppText';
import CharacterCounter from './CharacterCounter';
import ErrorText from './ErrorText';
import Input from './Input';

/** A labelled field. `maxLength` shows a counter and never cuts the text. */
const TextField = ({
  label,
  value,
  hint,
  error,
  maxLength,
  style,
  ...inputProps
}) => {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="secondaryStrong">{label}</AppText>
        {maxLength && <CharacterCounter text={value} maxLength={maxLength} />}
      </View>
      <Input
        label={label}
        value={value}
        style={[
          styles.input,
          isFocused && styles.focused,
          error && styles.invalid,
          style,
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {Boolean(error) && <ErrorText>{error}</ErrorText>}
      {!error && hint && (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({colors, tones}) => ({
  field: {gap: 6},
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  input: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.accent},
  // The fill tells it from a focused field, whose accent can be red too.
  invalid: {borderColor: colors.error, backgroundColor: tones.error.fill},
}));

export default TextField;

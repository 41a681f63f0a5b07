import {TextInput} from 'react-native';

import {useTheme} from '../theme/themeContext';

/** A TextInput in the theme's type and colours, with no frame. */
const Input = ({label, style, ...props}) => {
  const {colors, typography, isDark, maxFontSizeMultiplier} = useTheme();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[{fontSize: typography.body.fontSize, color: colors.text}, style]}
      {...props}
    />
  );
};

export default Input;

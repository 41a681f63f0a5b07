import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';

import {useColor, useTheme} from '../theme/themeContext';

/**
 * Decorative: the control or row around it carries the accessibility label.
 * `isInline` is for an icon beside text, and scales it with that text.
 */
const Icon = ({name, size = 24, color = 'text', isInline = false, style}) => {
  const {textScale, maxFontSizeMultiplier} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={isInline ? size * textScale : size}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      color={useColor(color)}
      style={style}
    />
  );
};

export default Icon;

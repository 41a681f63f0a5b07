import {StyleSheet, Text} from 'react-native';

import {useColor, useTheme} from '../theme/themeContext';

const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}) => {
  const {typography, maxFontSizeMultiplier} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        typography[variant],
        {color: useColor(color)},
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});

export default AppText;

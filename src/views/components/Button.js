import {ActivityIndicator, StyleSheet} from 'react-native';

import {RADII, TOUCH_TARGET} from '../../assets/spacing';
import {useTheme} from '../theme/themeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const getVariantTone = ({colors, tones}, variant) =>
  ({
    filled: {text: colors.onAccent, fill: colors.accent},
    tonal: tones.accent,
    destructive: {text: colors.surface, fill: colors.error},
    text: {text: colors.accent},
  })[variant];

const Button = ({
  label,
  icon,
  variant = 'filled',
  isBusy,
  disabled,
  style,
  onPress,
}) => {
  const tone = getVariantTone(useTheme(), variant);
  const isText = variant === 'text';
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        icon && styles.withIcon,
        isText && styles.textButton,
        {backgroundColor: tone.fill},
        style,
      ]}
      onPress={onPress}>
      {isBusy && <ActivityIndicator aria-hidden color={tone.text} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={tone.text} />}
      <AppText
        variant={isText ? 'secondaryStrong' : 'bodyStrong'}
        color={tone.text}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  withIcon: {paddingHorizontal: 12},
  textButton: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 0,
  },
  label: {flexShrink: 1},
});

export default Button;

import {RADII, TOUCH_TARGET} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({
  icon,
  label,
  color = 'textSecondary',
  size,
  isFilled,
  style,
  ...props
}) => {
  const styles = useIconButtonStyles();
  return (
    <Touchable
      label={label}
      style={[styles.button, isFilled && styles.filled, style]}
      {...props}>
      <Icon name={icon} size={size} color={isFilled ? 'onAccent' : color} />
    </Touchable>
  );
};

export const useIconButtonStyles = createThemedStyles(({colors}) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.round,
  },
  filled: {backgroundColor: colors.accent},
}));

export default IconButton;

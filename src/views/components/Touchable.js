import {Pressable} from 'react-native';

import {createThemedStyles} from '../theme/themeContext';

/** A Pressable with a pressed state: `dim` for controls, `highlight` for rows. */
const Touchable = ({
  feedback = 'dim',
  role = 'button',
  label,
  disabled,
  style,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && styles[feedback],
        disabled && !props['aria-busy'] && styles.disabled,
      ]}
      {...props}
    />
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  dim: {opacity: 0.65},
  highlight: {backgroundColor: colors.pressed},
  disabled: {opacity: 0.45},
}));

export default Touchable;

import {StyleSheet} from 'react-native';

import {RADII, SCREEN_MARGIN} from '../../assets/spacing';
import IconButton from './IconButton';

const SIZE = 56;

/** Bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + 2 * SCREEN_MARGIN;

const FloatingButton = props => (
  <IconButton isFilled style={styles.button} {...props} />
);

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    width: SIZE,
    height: SIZE,
    borderRadius: RADII.bubble,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.22)',
  },
});

export default FloatingButton;

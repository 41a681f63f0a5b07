import {ActivityIndicator, StyleSheet} from 'react-native';

import {TOUCH_TARGET} from '../../assets/spacing';
import IconButton from '../components/IconButton';
import {useColor} from '../theme/themeContext';

/** An IconButton that a spinner replaces while its files are being prepared. */
const BusyIconButton = ({isBusy, ...buttonProps}) => {
  const color = useColor('accent');
  return isBusy ? (
    <ActivityIndicator
      aria-label="Preparing"
      color={color}
      style={styles.spinner}
    />
  ) : (
    <IconButton {...buttonProps} />
  );
};

const styles = StyleSheet.create({
  spinner: {width: TOUCH_TARGET, height: TOUCH_TARGET},
});

export default BusyIconButton;

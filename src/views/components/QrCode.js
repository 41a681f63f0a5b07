import {View, useWindowDimensions} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {RADII} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';

/** Four modules on each side of the smallest code that the app shows, which has 37. */
const QUIET_ZONE_RATIO = 4 / (4 + 37 + 4);
const SURROUNDING_MARGINS = 64;

/** Black on white in both themes, so that every scanner reads it. `maxSize` includes the quiet zone. */
const QrCode = ({value, label, maxSize}) => {
  const styles = useStyles();
  const size = Math.min(
    maxSize,
    useWindowDimensions().width - SURROUNDING_MARGINS,
  );
  const padding = Math.ceil(size * QUIET_ZONE_RATIO);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, {padding}]}>
      <QRCode value={value} size={size - 2 * padding} ecl="L" />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    alignSelf: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.white,
  },
}));

export default QrCode;

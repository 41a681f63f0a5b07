import {View, useWindowDimensions} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {RADII} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';

const MAX_SIZE = 228;
/** Four modules of the smallest code that the app shows, which has 37 a side. */
const QUIET_ZONE = 25;
const SURROUNDING_MARGINS = 64;

/** Black on white in both themes, so that every scanner reads it. */
const QrCode = ({value, label}) => {
  const size = Math.min(
    MAX_SIZE,
    useWindowDimensions().width - SURROUNDING_MARGINS - 2 * QUIET_ZONE,
  );
  return (
    <View accessible role="img" aria-label={label} style={useStyles().frame}>
      <QRCode value={value} size={size} ecl="L" />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    alignSelf: 'center',
    padding: QUIET_ZONE,
    borderRadius: RADII.card,
    backgroundColor: colors.white,
  },
}));

export default QrCode;

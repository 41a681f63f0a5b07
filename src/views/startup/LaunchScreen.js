import {View} from 'react-native';

import Logo from '../components/Logo';
import {createThemedStyles} from '../theme/themeContext';

/** Continues the native launch screen while the store opens. */
const LaunchScreen = () => (
  <View
    accessible
    role="progressbar"
    aria-label="Opening Lanyard"
    style={useStyles().screen}>
    <Logo size={104} color="onHeader" />
  </View>
);

const useStyles = createThemedStyles(({colors}) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));

export default LaunchScreen;

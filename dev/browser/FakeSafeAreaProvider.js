import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

/** A phone with a notch and a home indicator. */
const INSETS = {top: 47, right: 0, bottom: 24, left: 0};

const FakeSafeAreaProvider = ({children}) => {
  const {width, height} = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{x: 0, y: 0, width, height}}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
};

export default FakeSafeAreaProvider;

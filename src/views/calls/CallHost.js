import {StyleSheet, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {CALL_COLORS} from '../../assets/callPalette';
import {selectCall, selectIsCallScreenVisible} from '../../redux/callsSlice';
import CallScreen from './CallScreen';
import CallWindow from './CallWindow';
import ReturnToCallBar from './ReturnToCallBar';

/** Shows the call over `children`, which are the app's screens, or as a bar above them. */
const CallHost = ({children}) => {
  const call = useSelector(selectCall);
  const isCovered = useSelector(selectIsCallScreenVisible);
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.fill}>
      {call?.isMinimized && <ReturnToCallBar call={call} />}
      <SafeAreaInsetsContext
        value={call?.isMinimized ? {...insets, top: 0} : insets}>
        <View aria-hidden={isCovered} style={styles.fill}>
          {children}
        </View>
      </SafeAreaInsetsContext>
      {isCovered && (
        // Opaque, so that no chat shows above the lock screen before the window opens.
        <View style={styles.cover}>
          <CallWindow>
            <CallScreen call={call} />
          </CallWindow>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  cover: {
    position: 'absolute',
    inset: 0,
    backgroundColor: CALL_COLORS.gradientEnd,
  },
});

export default CallHost;

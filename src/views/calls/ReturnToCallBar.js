import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CALL_COLORS} from '../../assets/callPalette';
import {SCREEN_MARGIN, TOUCH_TARGET} from '../../assets/spacing';
import {setCallMinimized} from '../../redux/callsSlice';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {usePeople} from '../hooks/usePeople';
import {useRunAction} from '../hooks/useRunAction';
import CallStatus from './CallStatus';

const ReturnToCallBar = ({call}) => {
  const runAction = useRunAction();
  const insets = useSafeAreaInsets();
  const name = usePeople().getName(call.contactId);
  return (
    <View style={[styles.bar, {paddingTop: insets.top}]}>
      <Touchable
        label={`Return to call with ${name}`}
        style={styles.content}
        onPress={() => runAction(setCallMinimized(false))}>
        <Icon
          name={call.isCameraOn ? 'video' : 'phone-in-talk'}
          size={18}
          color="white"
        />
        <AppText
          variant="secondaryStrong"
          color="white"
          numberOfLines={1}
          style={styles.label}>
          Return to call · {name}
        </AppText>
        {call.isMuted && <Icon name="microphone-off" size={18} color="white" />}
        <CallStatus call={call} variant="secondaryStrong" color="white" />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {backgroundColor: CALL_COLORS.accept},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SCREEN_MARGIN,
  },
  label: {flex: 1},
});

export default ReturnToCallBar;

import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {RADII} from '../../assets/spacing';
import {clearCallError} from '../../redux/callsSlice';
import {isCallActive} from '../../services/calls/callState';
import Banner from '../components/Banner';
import {getErrorText} from '../format/errorText';
import {usePlatform} from '../hooks/usePlatform';
import {CALL_ERROR_TEXTS} from './callText';

const DENIAL_ICONS = {
  microphone_denied: 'microphone-off',
  camera_denied: 'video-off',
};

const CallErrorNotice = ({call}) => {
  const dispatch = useDispatch();
  const {permissions} = usePlatform();
  const denialIcon = DENIAL_ICONS[call.errorCode];
  return (
    <View style={styles.notice}>
      <Banner
        icon={denialIcon ?? 'alert-circle-outline'}
        message={getErrorText({code: call.errorCode}, CALL_ERROR_TEXTS)}
        action={
          denialIcon && {
            label: 'Open settings',
            onPress: () => permissions.openSettings(),
          }
        }
        onDismiss={isCallActive(call) && (() => dispatch(clearCallError()))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {overflow: 'hidden', borderRadius: RADII.card},
});

export default CallErrorNotice;

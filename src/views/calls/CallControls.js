import {View} from 'react-native';

import {CALL_COLORS} from '../../assets/callPalette';
import {RADII} from '../../assets/spacing';
import {
  hangUpCall,
  setCallMuted,
  setCameraOn,
  setFrontCamera,
  setSpeakerOn,
} from '../../redux/callsSlice';
import IconButton from '../components/IconButton';
import {useRunAction} from '../hooks/useRunAction';
import {createThemedStyles} from '../theme/themeContext';

const CallControls = ({call}) => {
  const styles = useStyles();
  const runAction = useRunAction();

  const getSwitchProps = (isOn, setValue) => ({
    role: 'switch',
    'aria-checked': isOn,
    color: isOn ? 'black' : 'white',
    style: [styles.control, isOn && styles.activeControl],
    onPress: () => runAction(setValue(!isOn)),
  });

  return (
    <View style={styles.bar}>
      <IconButton
        icon="volume-high"
        label="Speaker"
        {...getSwitchProps(call.isSpeakerOn, setSpeakerOn)}
      />
      <IconButton
        icon="camera-flip-outline"
        label="Flip camera"
        color="white"
        disabled={!call.isCameraOn}
        style={styles.control}
        onPress={() => runAction(setFrontCamera(!call.isFrontCamera))}
      />
      <IconButton
        icon={call.isCameraOn ? 'video' : 'video-off'}
        label="Camera"
        {...getSwitchProps(call.isCameraOn, setCameraOn)}
      />
      <IconButton
        icon={call.isMuted ? 'microphone-off' : 'microphone'}
        label="Mute"
        {...getSwitchProps(call.isMuted, setCallMuted)}
      />
      <IconButton
        icon="phone-hangup"
        label="End call"
        color="white"
        style={[styles.control, styles.endControl]}
        onPress={() => runAction(hangUpCall())}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: 10,
    width: '100%',
    maxWidth: 400,
    padding: 12,
    borderRadius: RADII.round,
    backgroundColor: CALL_COLORS.controlBar,
  },
  control: {
    flex: 1,
    height: 'auto',
    aspectRatio: 1,
    backgroundColor: CALL_COLORS.control,
  },
  activeControl: {backgroundColor: colors.white},
  endControl: {backgroundColor: CALL_COLORS.decline},
}));

export default CallControls;

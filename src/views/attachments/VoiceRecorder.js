import {useEffect, useRef} from 'react';
import {Keyboard, View} from 'react-native';

import {RADII} from '../../assets/spacing';
import Icon from '../components/Icon';
import {useIconButtonStyles} from '../components/IconButton';
import {usePlatform} from '../hooks/usePlatform';
import {useDiscardGuard} from '../media/useDiscardGuard';
import {usePermissionGate} from '../media/usePermissionGate';
import {createThemedStyles} from '../theme/themeContext';
import BusyIconButton from './BusyIconButton';
import RecordingBar from './RecordingBar';

const CANCEL_DISTANCE = 100;
const LOCK_DISTANCE = 64;
const TAP_DURATION_MS = 300;

const MICROPHONE_DIALOG = {
  icon: 'microphone',
  title: 'Allow the microphone',
  deniedTitle: 'Microphone access is off',
  message: 'Lanyard needs the microphone to record voice messages.',
};

/**
 * The last child of the composer's row. Hold to record and release to send; slide
 * sideways to cancel. Sliding up, or a tap, records hands-free. `recorder` is a
 * result of `useVoiceRecording`.
 */
const VoiceRecorder = ({recorder}) => {
  const styles = useStyles();
  const buttonStyles = useIconButtonStyles();
  const {clock} = usePlatform();
  const microphone = usePermissionGate('microphone', MICROPHONE_DIALOG);
  const {
    phase,
    recording,
    beginRecording,
    lockRecording,
    discardRecording,
    sendRecording,
  } = recorder;
  const touchStart = useRef(null);
  const isHolding = phase === 'holding';
  useDiscardGuard(phase === 'locked', 'Discard this recording?');
  useEffect(() => {
    if (phase === 'locked') {
      Keyboard.dismiss();
    }
  }, [phase]);

  const recordHandsFree = () =>
    microphone.runWithPermission(() => beginRecording('locked'));

  const handleTouchStart = ({nativeEvent: {pageX, pageY}}) => {
    touchStart.current = {pageX, pageY, time: clock.now()};
    if (microphone.isGranted) {
      beginRecording('holding');
    }
  };

  const handleTouchMove = ({nativeEvent: {pageX, pageY}}) => {
    if (
      isHolding &&
      Math.abs(pageX - touchStart.current.pageX) > CANCEL_DISTANCE
    ) {
      discardRecording();
    } else if (touchStart.current.pageY - pageY > LOCK_DISTANCE) {
      lockRecording();
    }
  };

  const handleTouchEnd = () => {
    if (!microphone.isGranted) {
      recordHandsFree();
    } else if (clock.now() - touchStart.current.time < TAP_DURATION_MS) {
      lockRecording();
    } else if (isHolding) {
      sendRecording();
    }
  };

  return (
    <>
      {phase !== 'idle' && (
        <RecordingBar
          recording={recording}
          isHolding={isHolding}
          onDiscard={phase === 'locked' ? discardRecording : null}
        />
      )}
      {isHolding && (
        <View style={styles.lockHint}>
          <Icon name="lock-outline" size={20} color="textSecondary" />
          <Icon name="chevron-up" size={20} color="textSecondary" />
        </View>
      )}
      {phase === 'idle' || isHolding ? (
        <View
          accessible
          role="button"
          aria-label="Record voice message"
          accessibilityActions={[{name: 'activate'}]}
          style={[
            buttonStyles.button,
            buttonStyles.filled,
            styles.button,
            isHolding && styles.heldButton,
          ]}
          onAccessibilityAction={recordHandsFree}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={handleTouchStart}
          onResponderMove={handleTouchMove}
          onResponderRelease={handleTouchEnd}
          onResponderTerminate={lockRecording}>
          <Icon name="microphone" color="onAccent" />
        </View>
      ) : (
        <BusyIconButton
          isFilled
          icon="arrow-up"
          label="Send voice message"
          isBusy={phase === 'sending'}
          onPress={sendRecording}
        />
      )}
      {microphone.dialog}
    </>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  button: {userSelect: 'none'},
  heldButton: {transform: [{scale: 1.3}]},
  lockHint: {
    position: 'absolute',
    end: 2,
    bottom: LOCK_DISTANCE,
    paddingHorizontal: 9,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.round,
    backgroundColor: colors.surface,
  },
}));

export default VoiceRecorder;

import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {RADII, TOUCH_TARGET} from '../../assets/spacing';
import {
  cycleVoiceSpeed,
  pauseVoice,
  playVoice,
  seekVoice,
  selectPlayback,
} from '../../redux/attachmentsSlice';
import {formatDuration} from '../../text/duration';
import AppText from '../components/AppText';
import IconButton from '../components/IconButton';
import Touchable from '../components/Touchable';
import {getDetailColor} from '../conversation/bubbleStyle';
import {useRunAction} from '../hooks/useRunAction';
import {MEDIA_ERROR_TEXTS} from '../media/mediaErrorTexts';
import {createThemedStyles} from '../theme/themeContext';
import SeekBar from './SeekBar';
import TransferButton from './TransferButton';
import {useTransfer} from './useTransfer';

const CONTROL_GAP = 10;

const VoiceAttachment = ({message, meta, onLongPress}) => {
  const styles = useStyles();
  const runAction = useRunAction();
  const transfer = useTransfer(message);
  const playback = useSelector(state => selectPlayback(state, message.id));
  const {status, waveform, durationSeconds = 0} = message.attachment;
  const isReady = status === 'ready';
  const times = playback
    ? [playback.positionSeconds, durationSeconds]
    : [durationSeconds];

  return (
    <View style={styles.content}>
      <View style={styles.controls}>
        {!isReady && transfer.action ? (
          <TransferButton transfer={transfer} color="onAccent" fill="accent" />
        ) : (
          <IconButton
            isFilled
            icon={playback?.isPlaying ? 'pause' : 'play'}
            label={playback?.isPlaying ? 'Pause' : 'Play voice message'}
            disabled={!isReady}
            onPress={() =>
              runAction(
                playback?.isPlaying ? pauseVoice() : playVoice(message),
                MEDIA_ERROR_TEXTS,
              )
            }
            onLongPress={onLongPress}
          />
        )}
        <SeekBar
          waveform={waveform}
          position={
            playback && durationSeconds
              ? playback.positionSeconds / durationSeconds
              : 0
          }
          onSeek={fraction =>
            isReady && runAction(seekVoice(message, fraction * durationSeconds))
          }
        />
        {playback && (
          <Touchable
            label={`Speed ${playback.speed}×`}
            style={styles.speedButton}
            onPress={() => runAction(cycleVoiceSpeed())}>
            <View
              style={[
                styles.speed,
                message.isOutgoing && styles.outgoingSpeed,
              ]}>
              <AppText
                variant="captionStrong"
                color="onAccentContainer">{`${playback.speed}×`}</AppText>
            </View>
          </Touchable>
        )}
      </View>
      <View style={styles.details}>
        <AppText
          variant="caption"
          color={getDetailColor(message, transfer)}
          style={styles.time}>
          {isReady ? times.map(formatDuration).join(' / ') : transfer.text}
        </AppText>
        {meta}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  content: {paddingHorizontal: 12, paddingTop: 10, paddingBottom: 8},
  controls: {flexDirection: 'row', alignItems: 'center', gap: CONTROL_GAP},
  speedButton: {
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
  },
  speed: {
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.round,
    backgroundColor: colors.accentContainer,
  },
  outgoingSpeed: {backgroundColor: colors.surface},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    paddingStart: TOUCH_TARGET + CONTROL_GAP,
  },
  time: {flexShrink: 1, fontVariant: ['tabular-nums']},
}));

export default VoiceAttachment;

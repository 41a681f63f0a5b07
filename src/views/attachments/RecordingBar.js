import {useEffect, useReducer, useState} from 'react';
import {I18nManager, View} from 'react-native';

import {RADII, TOUCH_TARGET} from '../../assets/spacing';
import {MAX_VOICE_SECONDS} from '../../limits';
import {formatDuration} from '../../text/duration';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import IconButton from '../components/IconButton';
import {createThemedStyles} from '../theme/themeContext';
import Waveform, {countBars} from './Waveform';

const REFRESH_INTERVAL_MS = 100;
const LIMIT_WARNING_SECONDS = MAX_VOICE_SECONDS - 60;

/** Returns the last `count` levels, after silence if there are fewer. */
const getRecentLevels = (levels, count) =>
  Array.from({length: count}, (_, index) => levels.at(index - count) ?? 0);

/** Covers the composer's field with the time and live level. `recording` is null until the microphone starts. */
const RecordingBar = ({recording, isHolding, onDiscard}) => {
  const styles = useStyles();
  const [, refreshBar] = useReducer(count => count + 1, 0);
  const [width, setWidth] = useState(0);
  useEffect(() => {
    const timer = setInterval(refreshBar, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const seconds = Math.floor(recording?.getDurationSeconds() ?? 0);
  const isNearLimit = seconds >= LIMIT_WARNING_SECONDS;
  const isStopped = recording?.isStopped();
  const levels = getRecentLevels(
    recording?.getLevels() ?? [],
    countBars(width),
  );

  return (
    <View style={styles.bar}>
      <View
        accessible
        role="img"
        aria-label={isStopped ? 'Recording stopped' : 'Recording'}>
        <Icon
          name={isStopped ? 'stop' : 'record'}
          size={18}
          color={isStopped ? 'textSecondary' : 'error'}
        />
      </View>
      <AppText
        variant="bodyStrong"
        color={isNearLimit ? 'error' : 'text'}
        style={styles.time}>
        {formatDuration(seconds)}
        {isNearLimit && ` / ${formatDuration(MAX_VOICE_SECONDS)}`}
      </AppText>
      <View
        style={styles.levels}
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
        <Waveform levels={levels} activeCount={isStopped ? 0 : levels.length} />
      </View>
      {isHolding ? (
        <View style={styles.hint}>
          <Icon
            name={I18nManager.isRTL ? 'chevron-right' : 'chevron-left'}
            size={18}
            color="textSecondary"
          />
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            Slide to cancel
          </AppText>
        </View>
      ) : (
        <IconButton
          icon="delete-outline"
          label="Discard recording"
          disabled={!onDiscard}
          onPress={onDiscard}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    end: TOUCH_TARGET + 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingStart: 12,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  time: {fontVariant: ['tabular-nums']},
  levels: {flex: 1, marginStart: 6},
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    paddingEnd: 16,
  },
}));

export default RecordingBar;

import {useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSelector} from 'react-redux';

import {groupItems} from '../../arrays';
import {RADII, TRANSITION_MS} from '../../assets/spacing';
import {selectSelfId} from '../../redux/accountSlice';
import AppText from '../components/AppText';
import Touchable from '../components/Touchable';
import {createThemedStyles} from '../theme/themeContext';

const MAX_VISIBLE_EMOJI = 4;

/** A pill with the most frequent emoji of `reactions`, and their total. */
const Reactions = ({reactions, onPress}) => {
  const styles = useStyles();
  const hasOwnReaction = useSelector(state => selectSelfId(state) in reactions);
  const scale = useSharedValue(0.4);
  const zoom = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  useEffect(() => scale.set(withTiming(1, {duration: TRANSITION_MS})), [scale]);

  const allEmoji = Object.values(reactions);
  const counts = [...groupItems(allEmoji, emoji => emoji)]
    .map(([emoji, group]) => ({emoji, count: group.length}))
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_VISIBLE_EMOJI);
  const summary = counts
    .map(({emoji, count}) => `${emoji} ${count}`)
    .join(', ');

  return (
    <Animated.View style={[styles.frame, zoom]}>
      <Touchable
        label={`Reactions: ${summary}`}
        hitSlop={8}
        style={[styles.pill, hasOwnReaction && styles.ownPill]}
        onPress={onPress}>
        <AppText variant="secondary">
          {counts.map(({emoji}) => emoji).join(' ')}
        </AppText>
        {allEmoji.length > 1 && (
          <AppText variant="captionStrong" color="outgoingTextSecondary">
            {allEmoji.length}
          </AppText>
        )}
      </Touchable>
    </Animated.View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  frame: {marginTop: -7, marginHorizontal: 8},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADII.round,
    backgroundColor: colors.surface,
  },
  ownPill: {backgroundColor: colors.accentContainer},
}));

export default Reactions;

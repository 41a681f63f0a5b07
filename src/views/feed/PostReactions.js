import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {reactToPost} from '../../redux/feedSlice';
import {applyReaction} from '../../services/feed/posts';
import {formatCount} from '../../text/counts';
import AppText from '../components/AppText';
import IconButton from '../components/IconButton';
import Touchable from '../components/Touchable';
import {useRunAction} from '../hooks/useRunAction';
import {createThemedStyles} from '../theme/themeContext';
import {POST_ERROR_TEXTS} from './feedText';
import ReactionSheet from './ReactionSheet';

const MAX_VISIBLE_EMOJI = 8;

const PostReactions = ({post}) => {
  const styles = useStyles();
  const runAction = useRunAction();
  const [isPicking, setIsPicking] = useState(false);
  const mutation = useMutation({
    // A shared scope sends quick changes in order.
    scope: {id: post.id},
    mutationFn: emoji => runAction(reactToPost(post, emoji), POST_ERROR_TEXTS),
  });
  const {reactionCounts, ownReaction} = mutation.isPending
    ? applyReaction(post, mutation.variables)
    : post;
  const toggleReaction = emoji =>
    mutation.mutate(emoji === ownReaction ? null : emoji);
  const visibleCounts = Object.entries(reactionCounts)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .filter(
      ([emoji], index) => index < MAX_VISIBLE_EMOJI || emoji === ownReaction,
    );

  return (
    <View style={styles.row}>
      {visibleCounts.map(([emoji, count]) => {
        const isOwn = emoji === ownReaction;
        return (
          <Touchable
            key={emoji}
            label={`${emoji}, ${formatCount(count, 'reaction')}${isOwn ? ', including yours' : ''}`}
            hitSlop={6}
            style={[styles.pill, isOwn && styles.ownPill]}
            onPress={() => toggleReaction(emoji)}>
            <AppText
              variant="secondaryStrong"
              color={isOwn ? 'onAccentContainer' : 'text'}>
              {`${emoji} ${count.toLocaleString()}`}
            </AppText>
          </Touchable>
        );
      })}
      <IconButton
        icon="emoticon-plus-outline"
        label="React"
        style={styles.button}
        onPress={() => setIsPicking(true)}
      />
      <ReactionSheet
        isVisible={isPicking}
        selectedEmoji={ownReaction}
        onPick={toggleReaction}
        onClose={() => setIsPicking(false)}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    marginTop: 4,
  },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: colors.background,
    borderRadius: RADII.round,
    backgroundColor: colors.background,
  },
  ownPill: {
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
  button: {marginVertical: -6, marginHorizontal: -8},
}));

export default PostReactions;

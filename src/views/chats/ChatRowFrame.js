import {StyleSheet, View} from 'react-native';

import {SCREEN_MARGIN} from '../../assets/spacing';
import AppText from '../components/AppText';
import IdentityAvatar from '../components/IdentityAvatar';
import Touchable from '../components/Touchable';

/** A pressable row with a chat's avatar, `title`, `badge` and `time` above `children`. */
const ChatRowFrame = ({
  conversationId,
  title,
  badge,
  time,
  children,
  ...touchableProps
}) => (
  <Touchable feedback="highlight" style={styles.row} {...touchableProps}>
    <IdentityAvatar id={conversationId} />
    <View style={styles.lines}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {badge}
        <AppText variant="caption" color="textSecondary" style={styles.time}>
          {time}
        </AppText>
      </View>
      {children}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 11,
  },
  lines: {flex: 1, gap: 2},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 6},
  title: {flexShrink: 1},
  time: {marginStart: 'auto'},
});

export default ChatRowFrame;

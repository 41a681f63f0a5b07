import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import AppText from '../components/AppText';
import RouteBadge from '../components/RouteBadge';
import StatusIcon from '../components/StatusIcon';
import {createThemedStyles} from '../theme/themeContext';

const AppearancePreview = () => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label="Preview of a chat"
      style={styles.frame}>
      <View style={styles.header}>
        <AppText variant="heading" color="onHeader">
          Preview
        </AppText>
        <RouteBadge route="lan" />
      </View>
      <View style={styles.sheet}>
        <View style={[styles.bubble, styles.incoming]}>
          <AppText style={styles.text}>How do your chats look now?</AppText>
        </View>
        <View style={[styles.bubble, styles.outgoing]}>
          <AppText style={styles.text}>Just like this 🙌</AppText>
          <StatusIcon status="read" size={14} />
        </View>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.card,
    backgroundColor: colors.header,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  sheet: {
    gap: 8,
    padding: 16,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.background,
  },
  bubble: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    maxWidth: '86%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.bubble,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: RADII.bubbleTail,
    backgroundColor: colors.surface,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomEndRadius: RADII.bubbleTail,
    backgroundColor: colors.outgoingBubble,
  },
  text: {flexShrink: 1},
}));

export default AppearancePreview;

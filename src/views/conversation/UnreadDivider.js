import {View} from 'react-native';

import {formatCount} from '../../text/counts';
import AppText from '../components/AppText';
import {createThemedStyles} from '../theme/themeContext';

const UnreadDivider = ({count}) => {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <AppText role="heading" variant="captionStrong" color="onAccentContainer">
        {formatCount(count, 'unread message')}
      </AppText>
      <View style={styles.line} />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  divider: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12},
  line: {flex: 1, height: 1, opacity: 0.4, backgroundColor: colors.accent},
}));

export default UnreadDivider;

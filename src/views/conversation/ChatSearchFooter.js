import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import AppText from '../components/AppText';
import IconButton from '../components/IconButton';
import {createThemedStyles} from '../theme/themeContext';

const getStatusText = ({query, results, index, status, hasMore}) => {
  if (results.length > 0) {
    return `${index + 1} of ${results.length}${hasMore ? '+' : ''}`;
  }
  if (query.trim() === '') {
    return 'Type a word to find';
  }
  return {
    pending: 'Searching…',
    complete: 'No results',
    failed: "Couldn't search this chat",
  }[status];
};

const ChatSearchFooter = ({search}) => {
  const styles = useStyles();
  const {index, results, selectResult} = search;
  return (
    <View style={styles.footer}>
      <AppText aria-live="polite" color="textSecondary" style={styles.status}>
        {getStatusText(search)}
      </AppText>
      <IconButton
        icon="chevron-up"
        label="Older result"
        color="accent"
        disabled={index >= results.length - 1}
        onPress={() => selectResult(index + 1)}
      />
      <IconButton
        icon="chevron-down"
        label="Newer result"
        color="accent"
        disabled={index <= 0}
        onPress={() => selectResult(index - 1)}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 16,
    paddingEnd: 4,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  status: {flex: 1},
}));

export default ChatSearchFooter;

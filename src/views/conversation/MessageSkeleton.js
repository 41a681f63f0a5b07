import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';

const BUBBLES = [
  {width: '55%', alignSelf: 'flex-start'},
  {width: '40%', alignSelf: 'flex-end'},
  {width: '70%', alignSelf: 'flex-start'},
  {width: '60%', alignSelf: 'flex-end'},
];

const MessageSkeleton = () => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.list}>
      {BUBBLES.map(layout => (
        <View key={layout.width} style={[styles.bubble, layout]} />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  list: {flex: 1, justifyContent: 'flex-end', gap: 8, padding: 12},
  bubble: {
    height: 38,
    borderRadius: RADII.bubble,
    backgroundColor: colors.divider,
  },
}));

export default MessageSkeleton;

import {View} from 'react-native';

import {RADII, SCREEN_MARGIN} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';

const LINE_WIDTHS = ['72%', '54%', '84%', '62%', '46%'];

const ListSkeleton = () => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.list}>
      {LINE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <View style={styles.avatar} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, {width}]} />
          </View>
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  list: {flex: 1, gap: 20, padding: SCREEN_MARGIN, overflow: 'hidden'},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  avatar: {
    width: 52,
    height: 52,
    borderRadius: RADII.round,
    backgroundColor: colors.divider,
  },
  lines: {flex: 1, gap: 10},
  line: {
    width: '36%',
    height: 12,
    borderRadius: RADII.round,
    backgroundColor: colors.divider,
  },
}));

export default ListSkeleton;

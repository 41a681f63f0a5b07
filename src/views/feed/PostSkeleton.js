import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import Card from '../components/Card';
import {createThemedStyles} from '../theme/themeContext';

const CONTENT_HEIGHTS = [180, 48];

const PostSkeleton = () => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.list}>
      {CONTENT_HEIGHTS.map(height => (
        <Card key={height}>
          <View style={styles.header}>
            <View style={[styles.shape, styles.avatar]} />
            <View style={[styles.shape, styles.name]} />
          </View>
          <View style={[styles.shape, {height}]} />
        </Card>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  list: {gap: 12},
  header: {flexDirection: 'row', alignItems: 'center', gap: 12},
  shape: {borderRadius: RADII.tile, backgroundColor: colors.divider},
  avatar: {width: 40, height: 40, borderRadius: RADII.round},
  name: {width: '40%', height: 12},
}));

export default PostSkeleton;

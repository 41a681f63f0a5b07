import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {createThemedStyles} from '../theme/themeContext';
import {getImageQuery} from './postQueries';

const PostImage = ({post, index}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const query = useQuery(
    getImageQuery(useDispatch(), post, post.images[index]),
  );
  const [isUndecodable, setIsUndecodable] = useState(false);
  const name = `Photo ${index + 1} of ${post.images.length}`;

  if (query.isLoadingError) {
    return (
      <Touchable
        label={`${name} didn't load. Try again`}
        style={styles.tile}
        onPress={() => query.refetch()}>
        <Icon name="image-refresh-outline" size={28} color="textSecondary" />
        <AppText variant="caption">Tap to retry</AppText>
      </Touchable>
    );
  }
  return (
    <Touchable
      label={name}
      style={styles.tile}
      onPress={() => navigation.navigate('PostViewer', {post, index})}>
      {query.data && !isUndecodable ? (
        <Image
          source={{uri: query.data}}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
          onError={() => setIsUndecodable(true)}
        />
      ) : (
        <Icon
          name={isUndecodable ? 'image-broken-variant' : 'image-outline'}
          size={28}
          color="outline"
        />
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: colors.divider,
  },
}));

export default PostImage;

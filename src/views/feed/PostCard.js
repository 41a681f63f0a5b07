import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {retryPost} from '../../redux/feedSlice';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import {useRunAction} from '../hooks/useRunAction';
import PostHeader from './PostHeader';
import PostImageGrid from './PostImageGrid';
import PostReactions from './PostReactions';
import PostText from './PostText';

const PostCard = ({post, hasProfileLink}) => {
  const runAction = useRunAction();
  const isReadable = post.text !== null;
  return (
    <View testID="post" style={styles.post}>
      <Card style={styles.card}>
        <PostHeader post={post} hasProfileLink={hasProfileLink} />
        {Boolean(post.text) && <PostText text={post.text} />}
        {!isReadable && (
          <AppText variant="secondary" color="textSecondary">
            This phone doesn't have the key to this private post. You can still
            delete it.
          </AppText>
        )}
        {post.images.length > 0 && <PostImageGrid post={post} />}
        {post.status === 'failed' && (
          <Button
            variant="tonal"
            icon="refresh"
            label="Try again"
            onPress={() => runAction(retryPost(post))}
          />
        )}
        {isReadable && !post.status && <PostReactions post={post} />}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  post: {marginBottom: 12},
  card: {gap: 8, paddingTop: 8, paddingBottom: 12},
});

export default memo(PostCard);

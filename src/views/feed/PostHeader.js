import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {TOUCH_TARGET} from '../../assets/spacing';
import {MINUTE_MS} from '../../durations';
import {selectIsRelayConnected} from '../../redux/connectionSlice';
import AppText from '../components/AppText';
import Badge from '../components/Badge';
import Icon from '../components/Icon';
import IdentityAvatar from '../components/IdentityAvatar';
import Touchable from '../components/Touchable';
import {useNow} from '../hooks/useNow';
import {describeUnpublishedPost, formatPostAge} from './feedText';
import PostMenuButton from './PostMenuButton';
import {useAuthorName} from './useAuthorName';

const AUDIENCES = {
  private: {icon: 'lock', label: 'Contacts'},
  public: {icon: 'earth', label: 'Everyone'},
};

const PostHeader = ({post, hasProfileLink}) => {
  const navigation = useNavigation();
  const name = useAuthorName(post);
  const age = formatPostAge(post.createdAt, useNow(MINUTE_MS));
  const isOnline = useSelector(selectIsRelayConnected);
  const progress = post.status && describeUnpublishedPost(post, isOnline);
  const audience = AUDIENCES[post.visibility];

  const author = (
    <>
      <IdentityAvatar
        id={post.authorId}
        fallbackName={post.authorName}
        size={40}
      />
      <View style={styles.lines}>
        <View style={styles.nameRow}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          {progress && <Badge {...progress.badge} />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {progress?.text ?? (
            <>
              {age} ·{' '}
              <Icon
                isInline
                name={audience.icon}
                size={12}
                color="textSecondary"
              />{' '}
              {audience.label}
            </>
          )}
        </AppText>
      </View>
    </>
  );

  return (
    <View style={styles.header}>
      {hasProfileLink ? (
        <Touchable
          label={`${name}, ${progress?.text ?? `${age}, ${audience.label}`}`}
          style={styles.author}
          onPress={() =>
            navigation.navigate('Profile', {
              identityId: post.authorId,
              displayName: post.authorName,
            })
          }>
          {author}
        </Touchable>
      ) : (
        <View style={styles.author}>{author}</View>
      )}
      <PostMenuButton post={post} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', marginEnd: -12},
  author: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET,
  },
  lines: {flex: 1},
  nameRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
  name: {flexShrink: 1},
});

export default PostHeader;

import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {SCREEN_MARGIN} from '../../assets/spacing';
import {selectSelfId} from '../../redux/accountSlice';
import FloatingButton from '../components/FloatingButton';
import Screen from '../components/Screen';
import SegmentedControl from '../components/SegmentedControl';
import {VISIBILITY_OPTIONS} from './feedText';
import PostList from './PostList';

const EMPTY_MESSAGES = {
  private:
    'Posts from you and your contacts appear here, end-to-end encrypted.',
  public: 'Posts that members share with everyone appear here.',
};

const FeedScreen = ({navigation, route}) => {
  const visibility = route.params?.visibility ?? 'private';
  const selfId = useSelector(selectSelfId);
  const openComposer = () => navigation.navigate('NewPost');
  return (
    <Screen
      isTab
      title="Feed"
      actions={[
        {
          icon: 'account-circle-outline',
          label: 'Your profile',
          onPress: () => navigation.navigate('Profile', {identityId: selfId}),
        },
      ]}>
      <SegmentedControl
        label="Feed"
        options={VISIBILITY_OPTIONS}
        value={visibility}
        style={styles.tabs}
        onChange={value => navigation.setParams({visibility: value})}
      />
      <PostList
        key={visibility}
        filter={{visibility}}
        emptyMessage={EMPTY_MESSAGES[visibility]}
        emptyAction={{
          label: 'Write a post',
          icon: 'pencil',
          onPress: openComposer,
        }}
      />
      <FloatingButton icon="plus" label="New post" onPress={openComposer} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  tabs: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: SCREEN_MARGIN,
    marginBottom: 8,
  },
});

export default FeedScreen;

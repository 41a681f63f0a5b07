import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {
  ActivityIndicator,
  FlatList,
  RefreshControl,
  StyleSheet,
} from 'react-native';
import {useSelector} from 'react-redux';

import {LIST_WINDOW_SIZE, SCREEN_MARGIN} from '../../assets/spacing';
import {selectConnection} from '../../redux/connectionSlice';
import Banner from '../components/Banner';
import EmptyState from '../components/EmptyState';
import {FLOATING_BUTTON_CLEARANCE} from '../components/FloatingButton';
import {getErrorText} from '../format/errorText';
import {useTheme} from '../theme/themeContext';
import PostCard from './PostCard';
import PostSkeleton from './PostSkeleton';
import {usePosts} from './usePosts';

/** The posts of a PostFilter below an optional `header`, with every state of their loading. */
const PostList = ({filter, header, emptyMessage, emptyAction}) => {
  const {colors} = useTheme();
  const isOnline = useSelector(state => selectConnection(state).isOnline);
  const {
    posts,
    error,
    isLoading,
    isLoadingMore,
    isRefreshing,
    refreshPosts,
    loadMorePosts,
  } = usePosts(filter);
  const retryAction = {label: 'Try again', onPress: refreshPosts};
  const listRef = useRef(null);
  useScrollToTop(listRef);

  // A post that the user has just written is at the top.
  const queuedPostId = posts[0]?.status === 'queued' ? posts[0].id : null;
  useEffect(() => {
    if (queuedPostId) {
      listRef.current.scrollToOffset({offset: 0, animated: false});
    }
  }, [queuedPostId]);

  const renderEmptyState = () => {
    if (isLoading) {
      return <PostSkeleton />;
    }
    return error ? (
      <EmptyState
        icon={isOnline ? 'alert-circle-outline' : 'cloud-off-outline'}
        tone={isOnline ? 'error' : 'warning'}
        title={isOnline ? "Couldn't load posts" : "You're offline"}
        message={
          isOnline ? getErrorText(error) : "Posts load when you're back online."
        }
        action={retryAction}
      />
    ) : (
      <EmptyState
        icon="view-agenda-outline"
        title="Nothing here yet"
        message={emptyMessage}
        action={emptyAction}
      />
    );
  };

  return (
    <>
      {posts.length > 0 && !isOnline && (
        <Banner
          icon="cloud-off-outline"
          message="You're offline. These posts are saved on this phone."
        />
      )}
      {posts.length > 0 && isOnline && error && (
        <Banner
          icon="alert-circle-outline"
          message="Couldn't load new posts."
          action={retryAction}
        />
      )}
      <FlatList
        ref={listRef}
        data={posts}
        renderItem={({item}) => (
          <PostCard post={item} hasProfileLink={!filter.authorId} />
        )}
        initialNumToRender={4}
        windowSize={LIST_WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            colors={[colors.accent]}
            tintColor={colors.accent}
            progressBackgroundColor={colors.surface}
            onRefresh={refreshPosts}
          />
        }
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          isLoadingMore ? (
            <ActivityIndicator
              aria-label="Loading more posts"
              color={colors.accent}
            />
          ) : null
        }
        onEndReached={loadMorePosts}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingTop: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});

export default PostList;

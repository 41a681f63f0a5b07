import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import EmptyState from '../components/EmptyState';
import {getErrorText} from '../format/errorText';
import {formatDayAndTime} from '../format/time';
import {usePlatform} from '../hooks/usePlatform';
import MediaView from '../media/MediaView';
import Pager from '../media/Pager';
import ViewerFrame from '../media/ViewerFrame';
import {POST_ERROR_TEXTS} from './feedText';
import {getImageQuery} from './postQueries';
import {useAuthorName} from './useAuthorName';

const PostViewerScreen = ({route}) => {
  const {post} = route.params;
  const {clock} = usePlatform();
  const name = useAuthorName(post);
  const [index, setIndex] = useState(route.params.index);
  const query = useQuery(
    getImageQuery(useDispatch(), post, post.images[index]),
  );
  // The grid's cached URI is invalid once Settings has removed the decrypted copies.
  const uri = query.isFetchedAfterMount ? query.data : undefined;
  const changePage = step =>
    post.images[index + step] && setIndex(index + step);

  return (
    <ViewerFrame
      title={name}
      subtitle={formatDayAndTime(post.createdAt, clock.now())}>
      {query.isLoadingError ? (
        <EmptyState
          icon="image-off-outline"
          tone="neutral"
          title="Couldn't load this photo"
          message={getErrorText(query.error, POST_ERROR_TEXTS)}
          action={{label: 'Try again', onPress: () => query.refetch()}}
        />
      ) : (
        <MediaView key={index} kind="image" uri={uri} onSwipe={changePage} />
      )}
      {post.images.length > 1 && (
        <Pager index={index} count={post.images.length} onStep={changePage} />
      )}
    </ViewerFrame>
  );
};

export default PostViewerScreen;

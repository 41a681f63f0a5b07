import {loadStorageUsage} from '../../redux/attachmentsSlice';
import EmptyState from '../components/EmptyState';
import ListSkeleton from '../components/ListSkeleton';
import Screen from '../components/Screen';
import ReadErrorState from '../media/ReadErrorState';
import {useThunkResult} from '../media/useThunkResult';
import StorageUsage from './StorageUsage';

const StorageScreen = ({route}) => {
  const {value: usage, error} = useThunkResult(loadStorageUsage, route.key);
  const hasFiles = usage?.storedBytes > 0;
  return (
    <Screen title="Storage" isScrollable={hasFiles}>
      {!usage && !error && <ListSkeleton />}
      {error && <ReadErrorState />}
      {usage && !hasFiles && (
        <EmptyState
          icon="chart-donut"
          title="No files yet"
          message="Once you send or receive photos, videos or files, you'll see how much space they take."
        />
      )}
      {hasFiles && <StorageUsage usage={usage} />}
    </Screen>
  );
};

export default StorageScreen;

import {loadAttachmentUri} from '../../redux/attachmentsSlice';
import EmptyState from '../components/EmptyState';
import MediaView from '../media/MediaView';
import {useThunkResult} from '../media/useThunkResult';
import {useTransfer} from './useTransfer';

/** A message's photo or video at full size, or the reason that it is not on this phone. */
const ViewerContent = ({message, onSwipe}) => {
  const {kind, attachment} = message;
  const isReady = attachment.status === 'ready';
  const transfer = useTransfer(message);
  const {value: uri, error} = useThunkResult(
    loadAttachmentUri,
    isReady && attachment.id,
  );
  return isReady ? (
    <MediaView
      kind={kind}
      uri={uri}
      hasFailed={Boolean(error)}
      onSwipe={onSwipe}
    />
  ) : (
    <EmptyState
      icon={
        transfer.isError ? 'image-broken-variant' : 'cloud-download-outline'
      }
      tone="neutral"
      title="Not on this phone"
      message={transfer.text}
      action={transfer.action}
    />
  );
};

export default ViewerContent;

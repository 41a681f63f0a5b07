import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {sumItems} from '../../arrays';
import {sendAttachments} from '../../redux/attachmentsSlice';
import {selectConversationTitle} from '../../redux/conversationsSlice';
import {discardMedia} from '../../redux/mediaThunks';
import EmptyState from '../components/EmptyState';
import {formatFileSize} from '../format/fileSize';
import {usePlatform} from '../hooks/usePlatform';
import {useRunAction} from '../hooks/useRunAction';
import MediaView from '../media/MediaView';
import {useDiscardGuard} from '../media/useDiscardGuard';
import ViewerFrame from '../media/ViewerFrame';
import {getFileIcon, isPicture} from './attachmentFormat';
import CaptionBar from './CaptionBar';
import PreviewStrip from './PreviewStrip';

const describeItems = items => {
  const size = formatFileSize(sumItems(items, item => item.sizeBytes));
  return items.length > 1 ? `${items.length} attachments · ${size}` : size;
};

const SendPreviewScreen = ({navigation, route}) => {
  const {conversationId, replyToId, items: pickedItems} = route.params;
  const dispatch = useDispatch();
  const runAction = useRunAction();
  const {fileSystem} = usePlatform();
  const title = useSelector(state =>
    selectConversationTitle(state, conversationId),
  );
  const [items, setItems] = useState(pickedItems);
  const [index, setIndex] = useState(0);
  const [caption, setCaption] = useState('');
  const [phase, setPhase] = useState('editing');
  const item = items[index];

  // A photo or video from the camera has no other copy.
  useDiscardGuard(phase === 'editing', 'Discard this message?');
  // Leaving removes the picked files, which are still being encrypted.
  usePreventRemove(phase === 'sending', () => {});
  useEffect(
    () => () => {
      dispatch(discardMedia(pickedItems));
    },
    [dispatch, pickedItems],
  );
  useEffect(() => {
    if (phase === 'sent') {
      navigation.goBack();
    }
  }, [phase, navigation]);

  const sendItems = async () => {
    setPhase('sending');
    const isSent = await runAction(
      sendAttachments(conversationId, items, {caption, replyToId}),
    );
    setPhase(isSent ? 'sent' : 'editing');
  };

  const removeItem = () => {
    setItems(items.filter(other => other !== item));
    setIndex(Math.max(0, index - 1));
  };
  const removeAction = {
    icon: 'delete-outline',
    label: 'Remove',
    disabled: phase !== 'editing',
    onPress: removeItem,
  };

  return (
    <ViewerFrame
      title={`To ${title}`}
      subtitle={describeItems(items)}
      actions={items.length > 1 ? [removeAction] : []}>
      {isPicture(item) ? (
        <MediaView
          key={item.path}
          kind={item.kind}
          uri={fileSystem.getUri(item.path)}
          onSwipe={step => items[index + step] && setIndex(index + step)}
        />
      ) : (
        <EmptyState
          icon={getFileIcon(item.mime)}
          title={item.name}
          message={formatFileSize(item.sizeBytes)}
        />
      )}
      {items.length > 1 && (
        <PreviewStrip items={items} selectedItem={item} onSelect={setIndex} />
      )}
      <CaptionBar
        caption={caption}
        isSending={phase !== 'editing'}
        onChange={setCaption}
        onSend={sendItems}
      />
    </ViewerFrame>
  );
};

export default SendPreviewScreen;

import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';

import {SCREEN_MARGIN} from '../../assets/spacing';
import {listAttachments} from '../../redux/attachmentsSlice';
import AppText from '../components/AppText';
import {formatDayAndTime} from '../format/time';
import {usePeople} from '../hooks/usePeople';
import {usePlatform} from '../hooks/usePlatform';
import {useStoredMessage} from '../hooks/useStoredMessage';
import MediaView from '../media/MediaView';
import Pager from '../media/Pager';
import {useThunkResult} from '../media/useThunkResult';
import ViewerFrame from '../media/ViewerFrame';
import {isPicture} from './attachmentFormat';
import {useExportActions} from './useExportActions';
import ViewerContent from './ViewerContent';

/** Pages through a conversation's photos and videos, starting at `messageId`. */
const AttachmentViewerScreen = ({navigation, route}) => {
  const {conversationId} = route.params;
  const {clock} = usePlatform();
  const {getName} = usePeople();
  const [messageId, setMessageId] = useState(route.params.messageId);
  const {message, error} = useStoredMessage({conversationId, messageId});
  const {saveFile, shareFile} = useExportActions(message?.attachment);
  const {value: entries = []} = useThunkResult(listAttachments, conversationId);
  const messageIds = entries.filter(isPicture).map(entry => entry.messageId);
  const index = messageIds.indexOf(messageId);
  const disabled = message?.attachment.status !== 'ready';

  // A disappearing message must not stay on screen.
  useEffect(() => {
    if (message === null) {
      navigation.goBack();
    }
  }, [message, navigation]);

  const changePage = step =>
    setMessageId(messageIds[index + step] ?? messageId);

  return (
    <ViewerFrame
      title={message && getName(message.senderId)}
      subtitle={message && formatDayAndTime(message.sentAt, clock.now())}
      actions={[
        {icon: 'tray-arrow-down', label: 'Save', disabled, onPress: saveFile},
        {icon: 'share-variant', label: 'Share', disabled, onPress: shareFile},
      ]}>
      {message ? (
        <ViewerContent
          key={message.id}
          message={message}
          onSwipe={changePage}
        />
      ) : (
        <MediaView hasFailed={Boolean(error)} />
      )}
      {Boolean(message?.body) && (
        <AppText isCentered numberOfLines={4} style={styles.caption}>
          {message.body}
        </AppText>
      )}
      {messageIds.length > 1 && (
        <Pager index={index} count={messageIds.length} onStep={changePage} />
      )}
    </ViewerFrame>
  );
};

const styles = StyleSheet.create({
  caption: {paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8},
});

export default AttachmentViewerScreen;

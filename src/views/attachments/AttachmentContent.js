import {StyleSheet, View} from 'react-native';

import MessageMeta from '../conversation/MessageMeta';
import MessageText from '../conversation/MessageText';
import FileAttachment from './FileAttachment';
import PictureAttachment from './PictureAttachment';
import VoiceAttachment from './VoiceAttachment';

const COMPONENTS = {
  image: PictureAttachment,
  video: PictureAttachment,
  file: FileAttachment,
  voice: VoiceAttachment,
};

/** A bubble's attachment, with its caption and time. */
const AttachmentContent = ({message, continuesGroup, onLongPress}) => {
  const Attachment = COMPONENTS[message.kind];
  const {width, height} = message.attachment;
  const hasCaption = Boolean(message.body);
  return (
    <View style={[styles.content, height > width && styles.portrait]}>
      <Attachment
        message={message}
        continuesGroup={continuesGroup}
        meta={!hasCaption && <MessageMeta message={message} />}
        onLongPress={onLongPress}
      />
      {hasCaption && (
        <MessageText message={message} onLongPress={onLongPress} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  content: {width: 272, maxWidth: '100%'},
  portrait: {width: 232},
});

export default AttachmentContent;

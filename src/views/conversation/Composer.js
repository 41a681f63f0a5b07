import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import AttachButton from '../attachments/AttachButton';
import CameraButton from '../attachments/CameraButton';
import VoiceRecorder from '../attachments/VoiceRecorder';
import ComposerBar from '../components/ComposerBar';
import IconButton from '../components/IconButton';
import ReplyPreview from './ReplyPreview';
import {useDraft} from './useDraft';

const Composer = ({conversationId}) => {
  const draft = useDraft(conversationId);
  const inputRef = useRef(null);
  const replyToId = draft.quote?.messageId;
  const target = {conversationId, replyToId};

  useEffect(() => {
    if (replyToId) {
      inputRef.current.focus();
    }
  }, [replyToId]);

  return (
    <View style={styles.composer}>
      {draft.quote && (
        <ReplyPreview quote={draft.quote} onCancel={draft.cancelReply} />
      )}
      <ComposerBar
        ref={inputRef}
        label="Message"
        placeholder="Message"
        value={draft.text}
        onChangeText={draft.changeText}
        leading={<AttachButton {...target} />}
        trailing={draft.isEmpty && <CameraButton {...target} />}
        action={
          draft.isEmpty ? (
            <VoiceRecorder {...target} />
          ) : (
            <IconButton
              isFilled
              icon="arrow-up"
              label="Send"
              disabled={!draft.canSend}
              onPress={draft.submitText}
            />
          )
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  composer: {gap: 6},
});

export default Composer;

import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import AttachButton from '../attachments/AttachButton';
import CameraButton from '../attachments/CameraButton';
import {useVoiceRecording} from '../attachments/useVoiceRecording';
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
  const recorder = useVoiceRecording(conversationId, replyToId);
  // A read-only field closes the keyboard, which would move a held button.
  const isHandsFree = ['locked', 'sending'].includes(recorder.phase);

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
        readOnly={isHandsFree}
        onChangeText={draft.changeText}
        leading={<AttachButton {...target} />}
        trailing={draft.isEmpty && <CameraButton {...target} />}
        action={
          draft.isEmpty || recorder.phase !== 'idle' ? (
            <VoiceRecorder recorder={recorder} />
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

// Not memoized: in React 19.2, `useEffectEvent` keeps its first closure inside `memo`.
export default Composer;

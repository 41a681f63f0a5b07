import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import AttachButton from '../attachments/AttachButton';
import CameraButton from '../attachments/CameraButton';
import VoiceRecorder from '../attachments/VoiceRecorder';
import IconButton from '../components/IconButton';
import {createThemedStyles} from '../theme/themeContext';
import ComposerInput from './ComposerInput';
import ReplyPreview from './ReplyPreview';
import {useDraft} from './useDraft';

const Composer = ({conversationId}) => {
  const styles = useStyles();
  const draft = useDraft(conversationId);
  const target = {conversationId, replyToId: draft.quote?.messageId};

  return (
    <View style={styles.composer}>
      {draft.quote && (
        <ReplyPreview quote={draft.quote} onCancel={draft.cancelReply} />
      )}
      <View style={styles.controls}>
        <View style={styles.field}>
          <AttachButton {...target} />
          <ComposerInput draft={draft} />
          {draft.isEmpty && <CameraButton {...target} />}
        </View>
        {draft.isEmpty ? (
          <VoiceRecorder {...target} />
        ) : (
          <IconButton
            isFilled
            icon="arrow-up"
            label="Send"
            disabled={!draft.canSend}
            onPress={draft.submitText}
          />
        )}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  composer: {gap: 6},
  controls: {flexDirection: 'row', alignItems: 'flex-end', gap: 8},
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
}));

export default Composer;

import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {getFirstName} from '../../text/names';
import AppText from '../components/AppText';
import {getDetailColor} from '../conversation/bubbleStyle';
import {formatListTime} from '../format/time';
import {usePeople} from '../hooks/usePeople';
import {usePlatform} from '../hooks/usePlatform';
import {useStoredMessage} from '../hooks/useStoredMessage';
import {createThemedStyles} from '../theme/themeContext';
import FileAttachment from './FileAttachment';
import VoiceAttachment from './VoiceAttachment';

/** A file or voice message in the lists of ChatMedia. */
const MediaCard = ({conversationId, messageId}) => {
  const styles = useStyles();
  const {clock} = usePlatform();
  const {getName} = usePeople();
  const {message, isLoading} = useStoredMessage({conversationId, messageId});
  if (!message) {
    return isLoading && <View style={styles.card} />;
  }
  const Attachment =
    message.kind === 'voice' ? VoiceAttachment : FileAttachment;
  const meta = (
    <AppText
      variant="caption"
      color={getDetailColor(message)}
      style={styles.meta}>
      {`${getFirstName(getName(message.senderId))} · ${formatListTime(message.sentAt, clock.now())}`}
    </AppText>
  );
  return (
    <View style={[styles.card, message.isOutgoing && styles.outgoingCard]}>
      <Attachment message={message} meta={meta} />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    minHeight: 78,
    marginHorizontal: 2,
    marginBottom: 8,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  outgoingCard: {backgroundColor: colors.outgoingBubble},
  meta: {marginStart: 'auto'},
}));

export default MediaCard;

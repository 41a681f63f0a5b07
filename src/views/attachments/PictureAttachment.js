import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {formatDuration} from '../../text/duration';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {getBubbleCorners} from '../conversation/bubbleStyle';
import {createThemedStyles} from '../theme/themeContext';
import AttachmentImage from './AttachmentImage';
import PictureLabel from './PictureLabel';
import TransferButton from './TransferButton';
import {useTransfer} from './useTransfer';

const INSET = 3;
// Beyond these, a long screenshot or a panorama is cropped.
const MIN_ASPECT_RATIO = 9 / 16;
const MAX_ASPECT_RATIO = 2.4;

const getAspectRatio = ({width = 1, height = 1}) =>
  Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height));

/** A photo or video in a bubble. It has its final size before the download starts. */
const PictureAttachment = ({message, continuesGroup, meta, onLongPress}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const transfer = useTransfer(message);
  const {id: messageId, conversationId, isOutgoing, attachment} = message;
  const isVideo = message.kind === 'video';

  const openViewer = () =>
    attachment.status === 'ready' &&
    navigation.navigate('AttachmentViewer', {conversationId, messageId});

  return (
    <View style={[styles.inset, !meta && styles.insetAboveCaption]}>
      <View
        style={[
          styles.frame,
          getBubbleCorners({isOutgoing, continuesGroup, inset: INSET}),
          !meta && styles.aboveCaption,
          {aspectRatio: getAspectRatio(attachment)},
        ]}>
        <Touchable
          label={isVideo ? 'Play video' : 'View photo'}
          style={styles.picture}
          onPress={openViewer}
          onLongPress={onLongPress}>
          <AttachmentImage message={message} />
        </Touchable>
        {transfer && (
          <PictureLabel
            icon={transfer.isError && 'alert-circle'}
            text={transfer.text}
          />
        )}
        {transfer?.action && (
          <TransferButton transfer={transfer} color="white" fill="scrim" />
        )}
        {isVideo && !transfer && (
          <>
            <PictureLabel
              text={formatDuration(attachment.durationSeconds ?? 0)}
            />
            <View style={styles.playBadge}>
              <Icon name="play" size={32} color="white" />
            </View>
          </>
        )}
        {meta && (
          <View style={[styles.meta, isOutgoing && styles.outgoingMeta]}>
            {meta}
          </View>
        )}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  // Not a margin on `frame`: with an aspectRatio, Yoga would narrow the picture on a phone.
  inset: {padding: INSET},
  insetAboveCaption: {paddingBottom: 0},
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  aboveCaption: {
    borderBottomStartRadius: INSET,
    borderBottomEndRadius: INSET,
  },
  picture: {position: 'absolute', inset: 0},
  playBadge: {
    padding: 10,
    borderRadius: RADII.round,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  meta: {
    position: 'absolute',
    end: 6,
    bottom: 6,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADII.round,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  outgoingMeta: {backgroundColor: colors.outgoingBubble},
}));

export default PictureAttachment;

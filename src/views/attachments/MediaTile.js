import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {formatDuration} from '../../text/duration';
import Touchable from '../components/Touchable';
import {formatDayAndTime} from '../format/time';
import {usePlatform} from '../hooks/usePlatform';
import {useStoredMessage} from '../hooks/useStoredMessage';
import {createThemedStyles} from '../theme/themeContext';
import AttachmentImage from './AttachmentImage';
import PictureLabel from './PictureLabel';

export const COLUMN_COUNT = 3;

/** A photo or video in the grid of ChatMedia. */
const MediaTile = ({conversationId, messageId}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const {clock} = usePlatform();
  const {message} = useStoredMessage({conversationId, messageId});
  const isVideo = message?.kind === 'video';
  return (
    <View style={styles.cell}>
      {message ? (
        <Touchable
          label={`${isVideo ? 'Video' : 'Photo'}, ${formatDayAndTime(message.sentAt, clock.now())}`}
          style={styles.tile}
          onPress={() =>
            navigation.navigate('AttachmentViewer', {conversationId, messageId})
          }>
          <AttachmentImage message={message} />
          {isVideo && (
            <PictureLabel
              icon="play"
              text={formatDuration(message.attachment.durationSeconds ?? 0)}
            />
          )}
        </Touchable>
      ) : (
        <View style={styles.tile} />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  cell: {width: `${100 / COLUMN_COUNT}%`, aspectRatio: 1, padding: 2},
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.tile,
    backgroundColor: colors.divider,
  },
}));

export default MediaTile;

import {Image, View} from 'react-native';

import {loadAttachmentUri, loadThumbnail} from '../../redux/attachmentsSlice';
import {useThunkResult} from '../media/useThunkResult';
import {createThemedStyles} from '../theme/themeContext';
import {getThumbnailUri} from './attachmentFormat';

const THUMBNAIL_BLUR_RADIUS = 2;

/** Fills its parent with a photo over its blurred thumbnail, or with a video's poster. */
const AttachmentImage = ({message: {kind, attachment}}) => {
  const styles = useStyles();
  const isPhoto = kind === 'image';
  const {value: thumbnail} = useThunkResult(loadThumbnail, attachment.id);
  const {value: uri} = useThunkResult(
    loadAttachmentUri,
    isPhoto && attachment.status === 'ready' && attachment.id,
  );
  return (
    <View aria-hidden style={[styles.fill, styles.background]}>
      {Boolean(thumbnail) && (
        <Image
          source={{uri: getThumbnailUri(thumbnail)}}
          blurRadius={isPhoto ? THUMBNAIL_BLUR_RADIUS : 0}
          style={styles.fill}
        />
      )}
      {uri && (
        <Image
          testID="photo"
          source={{uri}}
          resizeMethod="resize"
          style={styles.fill}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  fill: {position: 'absolute', inset: 0},
  background: {backgroundColor: colors.divider},
}));

export default AttachmentImage;

import {memo, useState} from 'react';

import {MAX_ATTACHMENT_BYTES} from '../../limits';
import ActionSheet from '../components/ActionSheet';
import {formatFileSize} from '../format/fileSize';
import BusyIconButton from './BusyIconButton';
import {useAttachmentPicker} from './useAttachmentPicker';

const MAX_LIBRARY_SELECTION = 20;

const AttachButton = ({conversationId, replyToId}) => {
  const picker = useAttachmentPicker(conversationId, replyToId);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <BusyIconButton
        icon="plus"
        label="Attach"
        isBusy={picker.isBusy}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title="Attach"
        message={`Up to ${formatFileSize(MAX_ATTACHMENT_BYTES)} each. Photos and videos are sent without their location. Choose Files to keep a photo's full quality.`}
        actions={[
          {
            icon: 'image-multiple',
            title: 'Photos and videos',
            onPress: () =>
              picker.pickFromLibrary({
                mediaType: 'mixed',
                maxCount: MAX_LIBRARY_SELECTION,
              }),
          },
          {
            icon: 'camera',
            title: 'Take a photo',
            onPress: () => picker.captureWithCamera({mediaType: 'photo'}),
          },
          {
            icon: 'video',
            title: 'Record a video',
            onPress: () => picker.captureWithCamera({mediaType: 'video'}),
          },
          {
            icon: 'file-document',
            title: 'Files',
            onPress: picker.pickDocuments,
          },
        ]}
        onClose={() => setIsMenuVisible(false)}
      />
      {picker.dialog}
    </>
  );
};

export default memo(AttachButton);

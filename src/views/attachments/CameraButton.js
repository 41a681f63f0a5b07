import BusyIconButton from './BusyIconButton';
import {useAttachmentPicker} from './useAttachmentPicker';

const CameraButton = ({conversationId, replyToId}) => {
  const picker = useAttachmentPicker(conversationId, replyToId);
  return (
    <>
      <BusyIconButton
        icon="camera-outline"
        label="Camera"
        isBusy={picker.isBusy}
        onPress={() => picker.captureWithCamera({mediaType: 'photo'})}
      />
      {picker.dialog}
    </>
  );
};

export default CameraButton;

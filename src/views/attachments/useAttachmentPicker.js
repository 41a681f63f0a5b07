import {useNavigation} from '@react-navigation/native';

import {useMediaPicker} from '../media/useMediaPicker';

/** A media picker whose result opens the send preview. */
export const useAttachmentPicker = (conversationId, replyToId) => {
  const navigation = useNavigation();
  return useMediaPicker(items =>
    navigation.navigate('SendPreview', {conversationId, replyToId, items}),
  );
};

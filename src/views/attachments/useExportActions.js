import {exportAttachment} from '../../redux/attachmentsSlice';
import {useFeedback} from '../hooks/useFeedback';
import {useRunAction} from '../hooks/useRunAction';
import {MEDIA_ERROR_TEXTS} from '../media/mediaErrorTexts';

const SAVED_TEXTS = {library: 'Saved to your photos', files: 'Saved'};

/** Returns functions that hand a ready attachment to other apps. */
export const useExportActions = attachment => {
  const runAction = useRunAction();
  const {showToast} = useFeedback();
  return {
    openFile: () =>
      runAction(exportAttachment('open', attachment), MEDIA_ERROR_TEXTS),
    shareFile: () =>
      runAction(exportAttachment('share', attachment), MEDIA_ERROR_TEXTS),
    saveFile: () =>
      runAction(async dispatch => {
        const destination = await dispatch(
          exportAttachment('save', attachment),
        );
        if (destination) {
          showToast(SAVED_TEXTS[destination]);
        }
      }, MEDIA_ERROR_TEXTS),
  };
};

import {exportAttachment} from '../../redux/attachmentsSlice';
import {useFeedback} from '../hooks/useFeedback';
import {useRunAction} from '../hooks/useRunAction';
import {MEDIA_ERROR_TEXTS} from '../media/mediaErrorTexts';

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
        if (await dispatch(exportAttachment('save', attachment))) {
          showToast('Saved');
        }
      }, MEDIA_ERROR_TEXTS),
  };
};

import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {AppError} from '../../AppError';
import {getErrorText} from '../format/errorText';
import {useFeedback} from './useFeedback';
import {usePlatform} from './usePlatform';

/**
 * Returns a function that dispatches a thunk, shows its failure as a toast, and
 * resolves with whether it succeeded. `errorTexts` adds wording by error code.
 */
export const useRunAction = () => {
  const dispatch = useDispatch();
  const {showToast} = useFeedback();
  const {reportError} = usePlatform();
  return useCallback(
    async (thunk, errorTexts) => {
      try {
        await dispatch(thunk);
        return true;
      } catch (error) {
        if (!(error instanceof AppError)) {
          reportError(error);
        }
        showToast(getErrorText(error, errorTexts));
        return false;
      }
    },
    [dispatch, showToast, reportError],
  );
};

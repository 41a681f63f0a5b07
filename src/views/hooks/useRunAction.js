import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {useDescribeError} from './useDescribeError';
import {useFeedback} from './useFeedback';

/**
 * Returns a function that dispatches a thunk, shows its failure as a toast, and
 * resolves with whether it succeeded. `errorTexts` adds wording by error code.
 */
export const useRunAction = () => {
  const dispatch = useDispatch();
  const {showToast} = useFeedback();
  const describeError = useDescribeError();
  return useCallback(
    async (thunk, errorTexts) => {
      try {
        await dispatch(thunk);
        return true;
      } catch (error) {
        showToast(describeError(error, errorTexts));
        return false;
      }
    },
    [dispatch, showToast, describeError],
  );
};

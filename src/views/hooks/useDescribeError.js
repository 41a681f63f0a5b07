import {useCallback} from 'react';

import {AppError} from '../../AppError';
import {getErrorText} from '../format/errorText';
import {usePlatform} from './usePlatform';

/** Returns a `getErrorText` for caught errors, which also reports any that is not an AppError. */
export const useDescribeError = () => {
  const {reportError} = usePlatform();
  return useCallback(
    (error, errorTexts) => {
      if (!(error instanceof AppError)) {
        reportError(error);
      }
      return getErrorText(error, errorTexts);
    },
    [reportError],
  );
};

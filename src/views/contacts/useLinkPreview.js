import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {previewLink} from '../../redux/contactsSlice';
import {useDescribeError} from '../hooks/useDescribeError';

/** Returns a function from scanned or pasted text to `{preview}` or `{errorText}`. */
export const useLinkPreview = () => {
  const dispatch = useDispatch();
  const describeError = useDescribeError();
  return useCallback(
    text => {
      try {
        return {preview: dispatch(previewLink(text))};
      } catch (error) {
        return {errorText: describeError(error)};
      }
    },
    [dispatch, describeError],
  );
};

import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {previewLink} from '../../redux/contactsSlice';
import {getErrorText} from '../format/errorText';

/** Returns a function from scanned or pasted text to `{preview}` or `{errorText}`. */
export const useLinkPreview = () => {
  const dispatch = useDispatch();
  return useCallback(
    text => {
      try {
        return {preview: dispatch(previewLink(text))};
      } catch (error) {
        return {errorText: getErrorText(error)};
      }
    },
    [dispatch],
  );
};

import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {watchMessage} from '../../redux/attachmentsSlice';

/** Follows a message outside the conversation's window. Undefined while it loads, and null once deleted. */
export const useMessage = (conversationId, messageId) => {
  const dispatch = useDispatch();
  const [loaded, setLoaded] = useState({});
  useEffect(
    () =>
      dispatch(
        watchMessage(conversationId, messageId, message =>
          setLoaded({[messageId]: message}),
        ),
      ),
    [dispatch, conversationId, messageId],
  );
  return loaded[messageId];
};

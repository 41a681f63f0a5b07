import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {watchMessage} from '../../redux/watchMessage';

/** Returns `{isLoading, error, message, deliveries}`. `message` is null once it is deleted. */
export const useStoredMessage = ({conversationId, messageId, payloadId}) => {
  const dispatch = useDispatch();
  const [result, setResult] = useState({isLoading: true});
  useEffect(
    () =>
      dispatch(watchMessage({conversationId, messageId, payloadId}, setResult)),
    [dispatch, conversationId, messageId, payloadId],
  );
  return result;
};

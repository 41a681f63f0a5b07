import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {SECOND_MS} from '../../durations';
import {selectMessageWindow, windowUpdated} from '../../redux/messagesSlice';

const HIGHLIGHT_DURATION_MS = 2.5 * SECOND_MS;

/** True for a moment after a jump to the message. */
export const useIsHighlighted = ({id, conversationId}) => {
  const dispatch = useDispatch();
  const isHighlighted = useSelector(
    state => selectMessageWindow(state, conversationId).highlightedId === id,
  );

  useEffect(() => {
    if (isHighlighted) {
      const timer = setTimeout(
        () => dispatch(windowUpdated(conversationId, {highlightedId: null})),
        HIGHLIGHT_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isHighlighted, conversationId, dispatch]);

  return isHighlighted;
};

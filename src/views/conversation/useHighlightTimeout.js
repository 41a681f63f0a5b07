import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {SECOND_MS} from '../../durations';
import {selectMessageWindow, windowUpdated} from '../../redux/messagesSlice';
import {usePlatform} from '../hooks/usePlatform';

export const HIGHLIGHT_DURATION_MS = 2.5 * SECOND_MS;

/** Removes the highlight that a jump leaves on a message, unless `isPinned`. */
export const useHighlightTimeout = (conversationId, isPinned) => {
  const dispatch = useDispatch();
  const {clock} = usePlatform();
  const highlightedId = useSelector(
    state => selectMessageWindow(state, conversationId).highlightedId,
  );

  useEffect(() => {
    if (highlightedId && !isPinned) {
      const timer = clock.setTimeout(
        () => dispatch(windowUpdated(conversationId, {highlightedId: null})),
        HIGHLIGHT_DURATION_MS,
      );
      return () => clock.clearTimeout(timer);
    }
  }, [highlightedId, isPinned, conversationId, clock, dispatch]);
};

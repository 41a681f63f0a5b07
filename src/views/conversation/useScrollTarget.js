import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {windowUpdated} from '../../redux/messagesSlice';

const ATTEMPT_INTERVAL_MS = 60;
/** The first success can rest on estimated row heights; the last one follows its scroll event. */
const REQUIRED_SUCCESS_COUNT = 3;
// The list is inverted, so 1 is the top of the screen.
const VIEW_POSITIONS = {center: 0.5, top: 0.95};

/** Scrolls to the window's `scrollTarget`. Rows have no fixed height, so it repeats until the row is measured. */
export const useScrollTarget = (conversationId, scrollTarget, items) => {
  const dispatch = useDispatch();
  const listRef = useRef(null);
  const successCount = useRef(0);
  const targetIndex = items.findIndex(({id}) => id === scrollTarget?.messageId);
  const [initialIndex] = useState(targetIndex);
  const [isPositioned, setIsPositioned] = useState(targetIndex < 0);

  const finishScroll = useEffectEvent(() => {
    setIsPositioned(true);
    dispatch(windowUpdated(conversationId, {scrollTarget: null}));
  });

  const attemptScroll = useEffectEvent(() => {
    if (!scrollTarget) {
      return;
    }
    if (targetIndex < 0) {
      listRef.current.scrollToOffset({offset: 0, animated: false});
      finishScroll();
      return;
    }
    successCount.current += 1;
    listRef.current.scrollToIndex({
      index: targetIndex,
      viewPosition: VIEW_POSITIONS[scrollTarget.align],
      animated: false,
    });
    if (successCount.current >= REQUIRED_SUCCESS_COUNT) {
      finishScroll();
    }
  });

  useEffect(() => {
    if (scrollTarget) {
      successCount.current = 0;
      attemptScroll();
      const timer = setInterval(attemptScroll, ATTEMPT_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [scrollTarget]);

  const scrollToEstimate = ({index, averageItemLength}) => {
    successCount.current = 0;
    listRef.current.scrollToOffset({
      offset: index * averageItemLength,
      animated: false,
    });
  };

  return {listRef, initialIndex, isPositioned, scrollToEstimate};
};

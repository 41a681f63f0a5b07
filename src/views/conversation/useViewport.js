import {useCallback, useEffect, useEffectEvent, useRef} from 'react';
import {useDispatch} from 'react-redux';

import {
  loadNewerMessages,
  loadOlderMessages,
  windowUpdated,
} from '../../redux/messagesSlice';
import {useRunAction} from '../hooks/useRunAction';

/** Within this scroll offset the list follows new messages. */
const BOTTOM_OFFSET = 80;
const VIEWABILITY_CONFIG = {viewAreaCoveragePercentThreshold: 10};

/** Returns the FlatList props that report the scroll position to the window, and load pages at its ends. */
export const useViewport = (
  conversationId,
  {hasNewer, isAtBottom, scrollTarget},
) => {
  const dispatch = useDispatch();
  const runAction = useRunAction();
  const offset = useRef(0);

  const reportPosition = () => {
    const isNowAtBottom = !hasNewer && offset.current < BOTTOM_OFFSET;
    if (isNowAtBottom !== isAtBottom) {
      dispatch(windowUpdated(conversationId, {isAtBottom: isNowAtBottom}));
    }
  };

  // A jump that ends where the list already was causes no scroll event.
  const handleJumpEnd = useEffectEvent(() => {
    reportPosition();
    if (offset.current < BOTTOM_OFFSET) {
      runAction(loadNewerMessages(conversationId));
    }
  });

  useEffect(() => {
    if (!scrollTarget) {
      handleJumpEnd();
    }
  }, [scrollTarget]);

  const reportViewableItems = useCallback(
    ({viewableItems: [newest]}) =>
      newest &&
      dispatch(windowUpdated(conversationId, {newestVisibleId: newest.key})),
    [conversationId, dispatch],
  );

  return {
    maintainVisibleContentPosition: {
      minIndexForVisible: 0,
      autoscrollToTopThreshold: isAtBottom ? BOTTOM_OFFSET : undefined,
    },
    scrollEventThrottle: 16,
    onScroll: ({nativeEvent}) => {
      offset.current = nativeEvent.contentOffset.y;
      reportPosition();
    },
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: reportViewableItems,
    onStartReachedThreshold: 0.25,
    onStartReached: () => runAction(loadNewerMessages(conversationId)),
    onEndReached: () => runAction(loadOlderMessages(conversationId)),
  };
};

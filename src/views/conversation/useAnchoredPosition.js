import {useLayoutEffect, useState} from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

const MARGIN = 12;

/** Positions an overlay's frame so that the copy inside it covers `anchorRef`, as far as the safe area allows. */
export const useAnchoredPosition = (anchorRef, isVisible) => {
  const insets = useSafeAreaInsets();
  const {height: screenHeight} = useSafeAreaFrame();
  const [anchorTop, setAnchorTop] = useState(0);
  const [copyOffset, setCopyOffset] = useState(0);
  const [frameHeight, setFrameHeight] = useState(0);

  useLayoutEffect(() => {
    if (isVisible) {
      anchorRef.current?.measureInWindow((x, y) => setAnchorTop(y));
    }
  }, [anchorRef, isVisible]);

  const minTop = insets.top + MARGIN;
  const maxBottom = screenHeight - insets.bottom - MARGIN;
  return {
    style: {
      top: Math.max(
        minTop,
        Math.min(anchorTop - copyOffset, maxBottom - frameHeight),
      ),
      maxHeight: maxBottom - minTop,
    },
    measureFrame: ({nativeEvent}) => setFrameHeight(nativeEvent.layout.height),
    measureCopy: ({nativeEvent}) => setCopyOffset(nativeEvent.layout.y),
  };
};

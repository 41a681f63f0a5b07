import {useEffect, useEffectEvent, useState} from 'react';
import {Modal, Platform} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {TRANSITION_MS} from '../../assets/spacing';
import LockGate from '../security/LockGate';
import OverlayContent from './OverlayContent';
import ToastOutlet from './ToastOutlet';

/**
 * A modal layer over a scrim. iOS presents one modal at a time, so anything that
 * opens another (a dialog, a picker) belongs in `onHidden`.
 */
const Overlay = ({isVisible, label, onClose, onHidden, ...contentProps}) => {
  const [isPresented, setIsPresented] = useState(isVisible);
  if (isVisible && !isPresented) {
    setIsPresented(true);
  }

  const finishHiding = useEffectEvent(() => {
    setIsPresented(false);
    // Android's Modal has no onDismiss.
    if (Platform.OS === 'android') {
      onHidden?.();
    }
  });

  useEffect(() => {
    if (isPresented && !isVisible) {
      const timer = setTimeout(finishHiding, TRANSITION_MS);
      return () => clearTimeout(timer);
    }
  }, [isVisible, isPresented]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isPresented}
      onRequestClose={() => isVisible && onClose()}
      onDismiss={onHidden}>
      {/* On Android a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <LockGate>
          <OverlayContent
            isVisible={isVisible}
            onClose={onClose}
            {...contentProps}
          />
          {isVisible && <ToastOutlet isAtTop />}
        </LockGate>
      </GestureHandlerRootView>
    </Modal>
  );
};

export default Overlay;

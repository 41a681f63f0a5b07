import {useContext, useEffect, useId} from 'react';

import {ToastContext} from '../hooks/useToastState';
import Toast from './Toast';

/** Shows toasts inside a modal window, which would otherwise cover them. */
const ToastOutlet = ({isAtTop}) => {
  const id = useId();
  const {text, outletId, addOutlet, removeOutlet} = useContext(ToastContext);

  useEffect(() => {
    addOutlet(id);
    return () => removeOutlet(id);
  }, [id, addOutlet, removeOutlet]);

  return outletId === id ? <Toast text={text} isAtTop={isAtTop} /> : null;
};

export default ToastOutlet;

import {useEffect, useEffectEvent} from 'react';

/** A Modal that calls `onDismiss` once it is hidden, as on iOS. */
const FakeModal = ({visible = true, onDismiss, children}) => {
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => (visible ? reportDismissal : undefined), [visible]);
  return visible ? children : null;
};

export default FakeModal;

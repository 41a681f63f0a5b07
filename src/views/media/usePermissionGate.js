import {useRef, useState} from 'react';

import PermissionDialog from '../components/PermissionDialog';
import {usePermission} from '../hooks/usePermission';

/**
 * `runWithPermission(action)` runs `action` once the permission is granted, and
 * explains it first if needed. `dialog` must be rendered.
 */
export const usePermissionGate = (
  name,
  {icon, title, deniedTitle, message},
) => {
  const {status, requestPermission} = usePermission(name);
  const [isVisible, setIsVisible] = useState(false);
  const pendingAction = useRef(null);
  const isGranted = status === 'granted';

  const runWithPermission = action => {
    if (isGranted) {
      action();
    } else {
      pendingAction.current = action;
      setIsVisible(true);
    }
  };

  const dismissDialog = () => {
    pendingAction.current = null;
    setIsVisible(false);
  };

  const dialog = (
    <PermissionDialog
      isVisible={isVisible}
      isDenied={status === 'denied'}
      icon={icon}
      title={status === 'denied' ? deniedTitle : title}
      message={message}
      onRequest={async () =>
        setIsVisible((await requestPermission()) !== 'granted')
      }
      onClose={dismissDialog}
      onHidden={() => pendingAction.current?.()}
    />
  );

  return {isGranted, runWithPermission, dialog};
};

import {useEffect, useState} from 'react';

import {usePlatform} from './usePlatform';

/** Follows a permission, also across a visit to system settings. `status` is null at first. */
export const usePermission = name => {
  const {permissions, appState, reportError} = usePlatform();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    const checkStatus = () =>
      permissions.check(name).then(setStatus, reportError);
    checkStatus();
    return appState.subscribe(isForeground => isForeground && checkStatus());
  }, [name, permissions, appState, reportError]);

  const requestPermission = async () => {
    const result = await permissions.request(name);
    setStatus(result);
    return result;
  };

  return {status, requestPermission};
};

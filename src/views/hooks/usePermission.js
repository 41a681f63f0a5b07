import {createContext, useCallback, useContext, useEffect} from 'react';

import {usePlatform} from './usePlatform';

export const PermissionContext = createContext(null);

/** Follows a permission, also across a visit to system settings. `status` is null at first. */
export const usePermission = name => {
  const {permissions, appState, reportError} = usePlatform();
  const [statuses, setStatuses] = useContext(PermissionContext);
  const setStatus = useCallback(
    status =>
      setStatuses(current =>
        current[name] === status ? current : {...current, [name]: status},
      ),
    [name, setStatuses],
  );

  useEffect(() => {
    const checkStatus = () =>
      permissions.check(name).then(setStatus, reportError);
    checkStatus();
    return appState.subscribe(isForeground => isForeground && checkStatus());
  }, [name, permissions, appState, reportError, setStatus]);

  const requestPermission = async () => {
    const result = await permissions.request(name);
    setStatus(result);
    return result;
  };

  return {status: statuses[name] ?? null, requestPermission};
};

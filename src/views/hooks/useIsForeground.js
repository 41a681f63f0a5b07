import {useSyncExternalStore} from 'react';

import {usePlatform} from './usePlatform';

export const useIsForeground = () => {
  const {appState} = usePlatform();
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
};

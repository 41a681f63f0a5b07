import {useSyncExternalStore} from 'react';
import {useSelector} from 'react-redux';

import {selectIsLocked} from '../../redux/appLockSlice';
import {usePlatform} from './usePlatform';

/** False also behind the app lock, where the user cannot see the screen. */
export const useIsForeground = () => {
  const {appState} = usePlatform();
  const isLocked = useSelector(selectIsLocked);
  return (
    useSyncExternalStore(appState.subscribe, appState.isForeground) && !isLocked
  );
};

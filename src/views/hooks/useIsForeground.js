import {useSyncExternalStore} from 'react';
import {useSelector} from 'react-redux';

import {selectIsLocked} from '../../redux/appLockSlice';
import {selectIsCallScreenVisible} from '../../redux/callsSlice';
import {usePlatform} from './usePlatform';

/** False also behind the app lock or a call, where the user cannot see the screen. */
export const useIsForeground = () => {
  const {appState} = usePlatform();
  const isLocked = useSelector(selectIsLocked);
  const isBehindCall = useSelector(selectIsCallScreenVisible);
  return (
    useSyncExternalStore(appState.subscribe, appState.isForeground) &&
    !isLocked &&
    !isBehindCall
  );
};

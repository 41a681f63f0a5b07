import {useEffect, useReducer} from 'react';

import {usePlatform} from './usePlatform';

/** Returns the current time, and renders again every `intervalMs`. */
export const useNow = intervalMs => {
  const {clock} = usePlatform();
  const [tickCount, countTick] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const timer = clock.setTimeout(countTick, intervalMs);
    return () => clock.clearTimeout(timer);
  }, [clock, intervalMs, tickCount]);
  return clock.now();
};

import {createContext, useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {SECOND_MS} from '../../durations';
import {usePlatform} from './usePlatform';

const TOAST_DURATION_MS = 4 * SECOND_MS;

/** Holds the result of `useToastState`. */
export const ToastContext = createContext(null);

/**
 * The toast belongs to the ToastOutlet that was on top when it was shown.
 * `outletId` is undefined if there was none, or once that one has unmounted.
 */
export const useToastState = () => {
  const {clock} = usePlatform();
  const [{toast, outletIds}, setState] = useState({toast: null, outletIds: []});

  const actions = useMemo(
    () => ({
      showToast: text => {
        setState(state => ({
          ...state,
          toast: {text, outletId: state.outletIds.at(-1)},
        }));
        AccessibilityInfo.announceForAccessibility(text);
      },
      addOutlet: id =>
        setState(state => ({...state, outletIds: [...state.outletIds, id]})),
      removeOutlet: id =>
        setState(state => ({
          ...state,
          outletIds: state.outletIds.filter(outletId => outletId !== id),
        })),
    }),
    [],
  );

  useEffect(() => {
    const hideToast = () => setState(state => ({...state, toast: null}));
    const timer = toast && clock.setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clock.clearTimeout(timer);
  }, [toast, clock]);

  return {
    ...actions,
    text: toast?.text,
    outletId: outletIds.find(id => id === toast?.outletId),
  };
};

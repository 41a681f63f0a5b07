import {createEmitter} from '../../async/emitter';
import {createCall, isCallActive, reduceCall} from './callState';

/** Holds the phone's one call, and dispatches `timeout` at its deadline. */
export const createCallStore = ({platform: {clock}, scope}) => {
  const changed = createEmitter();
  let call = null;
  let cancelTimer = null;

  const setCall = nextCall => {
    const previous = call;
    if (nextCall === previous) {
      return;
    }
    call = nextCall;
    cancelTimer?.();
    if (call?.deadlineAt) {
      cancelTimer = scope.setTimeout(
        () => dispatchEvent('timeout'),
        call.deadlineAt - clock.now(),
      );
    }
    changed.emit(call, previous);
  };

  const dispatchEvent = (type, changes) =>
    setCall(reduceCall(call, {type, changes, now: clock.now()}));

  return {
    /** Also returns a finished call whose result is still on screen. */
    get: () => call,
    getActive: () => (isCallActive(call) ? call : null),
    open: fields => setCall(createCall(fields, clock.now())),
    dispatch: dispatchEvent,
    update: changes => dispatchEvent('update', changes),
    /** Calls the listener with the call and its previous value. The listener must not dispatch. */
    subscribe: changed.subscribe,
  };
};

import {createEmitter} from '../../src/async/emitter';

/** Emits wake-ups on demand, to a registered device only. */
export const createFakePushGateway = () => {
  const received = createEmitter();
  let token = null;
  const emitEvent = type => token && received.emit({type});
  return {
    canDeliverInBackground: true,
    register: nextToken => {
      token = nextToken;
    },
    unregister: () => {
      token = null;
    },
    onMessage: received.subscribe,

    getToken: () => token,
    emitMessage: () => emitEvent('message'),
    emitMissedCall: () => emitEvent('missedCall'),
  };
};

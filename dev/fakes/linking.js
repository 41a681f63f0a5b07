import {createEmitter} from '../../src/async/emitter';

export const createFakeLinking = (initialUrl = null) => {
  const received = createEmitter();
  const openedUrls = [];
  return {
    getInitialUrl: async () => initialUrl,
    subscribe: received.subscribe,
    openUrl: async url => {
      openedUrls.push(url);
    },

    openedUrls,
    receiveUrl: received.emit,
  };
};

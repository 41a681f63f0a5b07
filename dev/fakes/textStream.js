import axios from 'axios';

/** Puts a TextStream behind the internet switch of the fake network, which also cuts an open response. */
export const createFakeTextStream = ({network, textStream}) => ({
  createAdapter: onText => async config => {
    const offlineError = new axios.AxiosError('Network Error', 'ERR_NETWORK');
    if (!network.getState().isOnline) {
      throw offlineError;
    }
    const offline = new AbortController();
    const unsubscribe = network.subscribe(({isOnline}) => {
      if (!isOnline) {
        offline.abort();
      }
    });
    const signal = AbortSignal.any([config.signal, offline.signal]);
    try {
      return await textStream.createAdapter(onText)({...config, signal});
    } catch (error) {
      throw offline.signal.aborted ? offlineError : error;
    } finally {
      unsubscribe();
    }
  },
});

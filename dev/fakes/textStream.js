import axios from 'axios';

/** Resolves with `{status, data}`. The body of a 200 response goes to `onText` instead of `data`. */
const fetchStream = async (config, signal, onText) => {
  const response = await fetch(config.url, {
    method: config.method,
    headers: config.headers.toJSON(),
    body: config.data,
    signal,
  });
  if (response.status !== 200) {
    return {status: response.status, data: await response.text()};
  }
  await response.body
    .pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({write: text => onText(text)}));
  return {status: response.status, data: ''};
};

const createNetworkError = () =>
  new axios.AxiosError('Network Error', 'ERR_NETWORK');

/** A TextStream for Node and browsers. The fake network's internet switch also aborts an open response. */
export const createFakeTextStream = network => ({
  createAdapter: onText => async config => {
    if (!network.getState().isOnline) {
      throw createNetworkError();
    }
    const offline = new AbortController();
    const unsubscribe = network.subscribe(({isOnline}) => {
      if (!isOnline) {
        offline.abort();
      }
    });
    const signal = AbortSignal.any([config.signal, offline.signal]);
    const response = await fetchStream(config, signal, onText)
      .catch(() => {
        throw config.signal.aborted
          ? new axios.CanceledError()
          : createNetworkError();
      })
      .finally(unsubscribe);
    if (response.status !== 200) {
      throw Object.assign(
        new axios.AxiosError(`response has status ${response.status}`),
        {response},
      );
    }
    return response;
  },
});

import axios from 'axios';

/**
 * @typedef {object} TextStream Reads a response while it arrives, which React Native's `fetch` cannot.
 * @property {(onText: (text: string) => void) => Function} createAdapter An axios adapter that
 *   passes each new part of a 200 response to `onText`. It requires `signal` and has no timeout.
 */

/** @returns {TextStream} */
export const createTextStream = () => ({
  createAdapter: onText => config =>
    new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      let readLength = 0;

      const readNewText = () => {
        const {status, responseText} = request;
        if (status === 200 && responseText.length > readLength) {
          const text = responseText.slice(readLength);
          readLength = responseText.length;
          onText(text);
        }
      };

      request.open(config.method.toUpperCase(), config.url);
      Object.entries(config.headers.toJSON()).forEach(([name, value]) =>
        request.setRequestHeader(name, value),
      );
      // React Native delivers partial text only if this listener is set before `send`.
      request.onprogress = readNewText;
      request.onload = () => {
        readNewText();
        const {status, responseText} = request;
        const response = {status, data: responseText, headers: {}, config};
        if (status === 200) {
          resolve(response);
        } else {
          reject(
            new axios.AxiosError(
              `response has status ${status}`,
              'ERR_BAD_RESPONSE',
              config,
              request,
              response,
            ),
          );
        }
      };
      request.onerror = () =>
        reject(new axios.AxiosError('connection failed', 'ERR_NETWORK'));
      request.onabort = () => reject(new axios.CanceledError());
      request.ontimeout = () =>
        reject(new axios.AxiosError('connection timed out', 'ETIMEDOUT'));
      config.signal.addEventListener('abort', () => request.abort());
      request.send(config.data);
    }),
});

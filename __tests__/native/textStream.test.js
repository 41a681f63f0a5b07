// Runs React Native's own XMLHttpRequest over a mocked native networking module.
/* eslint-disable @react-native/no-deep-imports */
import Networking from 'react-native/Libraries/Network/RCTNetworking';
import ReactNativeRequest from 'react-native/Libraries/Network/XMLHttpRequest';

import {createTextStream} from '../../src/native/textStream';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener: jest.fn(() => ({remove: () => {}})),
    sendRequest: jest.fn(),
    abortRequest: jest.fn(),
  },
}));

const REQUEST_ID = 1;

const emitNativeEvent = (name, ...values) => {
  const [, listener] = Networking.addListener.mock.calls.findLast(
    ([eventName]) => eventName === name,
  );
  listener([REQUEST_ID, ...values]);
};

const startResponse = status => {
  const onText = jest.fn();
  const controller = new AbortController();
  const response = createTextStream().createAdapter(onText)({
    method: 'post',
    url: 'https://server.invalid/assistant',
    headers: {toJSON: () => ({})},
    data: '{}',
    signal: controller.signal,
  });
  const [isIncremental, , onCreated] =
    Networking.sendRequest.mock.lastCall.slice(6);
  onCreated(REQUEST_ID);
  emitNativeEvent('didReceiveNetworkResponse', status, {});
  return {response, onText, controller, isIncremental};
};

const receiveText = text =>
  emitNativeEvent('didReceiveNetworkIncrementalData', text, 0, -1);

beforeAll(() => {
  global.XMLHttpRequest = ReactNativeRequest;
});

test('the request enables incremental updates in the native module', () => {
  expect(startResponse(200).isIncremental).toBe(true);
});

test('each part is delivered once, before the response ends', () => {
  const {onText} = startResponse(200);

  receiveText('One');
  receiveText(' two');

  expect(onText.mock.calls).toEqual([['One'], [' two']]);
});

test('an error status rejects with its body, which is not streamed', async () => {
  const {response, onText} = startResponse(429);

  receiveText('{"code":"rate_limited"}');
  emitNativeEvent('didCompleteNetworkResponse', null);

  await expect(response).rejects.toMatchObject({
    response: {status: 429, data: '{"code":"rate_limited"}'},
  });
  expect(onText).not.toHaveBeenCalled();
});

test.each([
  ['ERR_NETWORK', false],
  ['ETIMEDOUT', true],
])('a native failure rejects with %s', async (code, isTimeout) => {
  const {response} = startResponse(200);

  emitNativeEvent('didCompleteNetworkResponse', 'native error', isTimeout);

  await expect(response).rejects.toMatchObject({code});
});

test('the signal aborts the native request', async () => {
  const {response, controller} = startResponse(200);

  controller.abort();

  await expect(response).rejects.toMatchObject({code: 'ERR_CANCELED'});
  expect(Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

import {randomUUID} from 'node:crypto';
import {once} from 'node:events';

import WebSocket from 'ws';

import {waitUntil} from '../../dev/waitUntil';
import {createPhone} from './phones';

// The test's socket is then the device's only connection.
const createUnopenedSocket = () => ({send: () => {}, close: () => {}});

/** Signs a phone in, and keeps only what a raw relay socket needs. */
export const registerDevice = async (backend, options) => {
  const phone = await createPhone(backend, 'Alice', {
    ...options,
    connection: {createWebSocket: createUnopenedSocket},
  });
  const {api, localDevice} = phone.services;
  const device = {
    id: localDevice.certificate.deviceId,
    identityId: phone.id,
    email: phone.email,
    token: api.getToken(),
  };
  await phone.dispose();
  return device;
};

/** Opens an authenticated WebSocket to `node`. It neither reconnects nor retries. */
export const connectDevice = async (node, device) => {
  const socket = new WebSocket(`${node.url}/ws`);
  const events = [];
  socket.on('message', data => events.push(JSON.parse(data)));
  await once(socket, 'open');
  // A killed server resets its sockets.
  socket.on('error', () => {});

  const sendEvent = event => socket.send(JSON.stringify(event));
  const receiveEvent = () => waitUntil(() => events.shift());
  sendEvent({type: 'auth', token: device.token});
  expect(await receiveEvent()).toEqual({type: 'ready'});

  return {
    sendEvent,
    receiveEvent,
    /** Resolves with `stored` or with the refusal code. */
    sendEnvelope: async (toDeviceId, ciphertext) => {
      const envelope = {id: randomUUID(), toDeviceId, ciphertext};
      sendEvent({type: 'envelope', envelopes: [envelope]});
      const {refusals} = await receiveEvent();
      return refusals[0]?.code ?? 'stored';
    },
  };
};

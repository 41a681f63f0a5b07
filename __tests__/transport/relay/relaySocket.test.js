import fc from 'fast-check';

import {createFakeClock} from '../../../dev/fakes/clock';
import {createScope} from '../../../src/async/scope';
import {openRelaySocket} from '../../../src/transport/relay/relaySocket';

const malformedEvents = fc
  .tuple(fc.constantFrom('ack', 'envelope', 'presence'), fc.object())
  .map(([type, fields]) => JSON.stringify({...fields, type}));

let scope;

beforeEach(() => {
  scope = createScope({clock: createFakeClock(), reportError: jest.fn()});
});
afterEach(() => scope.close());

test('an arbitrary frame is dropped and the socket stays open', () => {
  const socket = {close: jest.fn()};
  const onEvent = jest.fn();
  const platform = {
    config: {serverUrl: 'http://server.invalid'},
    network: {createWebSocket: () => socket},
  };
  openRelaySocket({platform, scope, token: 'token', onEvent});

  fc.assert(
    fc.property(
      fc.oneof(fc.uint8Array(), fc.string(), fc.json(), malformedEvents),
      data => {
        socket.onmessage({data});

        expect(onEvent).not.toHaveBeenCalled();
        expect(socket.close).not.toHaveBeenCalled();
      },
    ),
    {seed: 1},
  );
});

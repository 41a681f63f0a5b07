import {randomUUID} from 'node:crypto';

import fc from 'fast-check';

import {waitUntil} from '../../../dev/waitUntil';
import {generateLocalDevice} from '../../../src/crypto/certificate';
import {
  concatBytes,
  encodeUint32,
  encodeUtf8,
} from '../../../src/crypto/encoding';
import {createInitiation} from '../../../src/crypto/lanHandshake';
import {
  HANDSHAKE_TIMEOUT_MS,
  MAX_HANDSHAKE_FRAME_BYTES,
} from '../../../src/transport/lan/connection';
import {
  MAX_PENDING_CONNECTIONS,
  MAX_PENDING_CONNECTIONS_PER_HOST,
} from '../../../src/transport/lan/listener';
import {setUpOfflinePhone} from '../../support/offlinePhone';

const context = setUpOfflinePhone(() => ({
  tcp: {listen: jest.fn(async () => ({port: 5000, close: () => {}}))},
}));

const waitForListenCount = count =>
  waitUntil(
    () => context.phone.platform.tcp.listen.mock.calls.length === count,
  );

// The listener starts with the first contact.
beforeEach(async () => {
  await context.phone.addContact('Maya');
  await waitForListenCount(1);
});

const openSocket = (remoteHost = '192.0.2.9') => {
  const socket = {
    remoteHost,
    write: jest.fn(async () => {}),
    onData: jest.fn(),
    onClose: jest.fn(),
    close: jest.fn(),
  };
  context.phone.platform.tcp.listen.mock.lastCall[0].onConnection(socket);
  return socket;
};

const isClosed = socket => socket.close.mock.calls.length > 0;

const sendBytes = bytes => {
  const socket = openSocket();
  socket.onData.mock.lastCall[0](bytes);
  return socket;
};

/** Without `contactFields` the phone does not know the device. */
const createPeer = async contactFields => {
  const {sodium} = context.phone.platform;
  const device = generateLocalDevice(sodium, randomUUID());
  if (contactFields) {
    await context.phone.addContact('Peer', {
      certificate: device.certificate,
      ...contactFields,
    });
  }
  return device;
};

const createInitiationFrame = localDevice => {
  const {initiation} = createInitiation(context.phone.platform.sodium, {
    localDevice,
    peerCertificate: context.phone.services.localDevice.certificate,
    timestamp: 1000,
    port: 6000,
  });
  return concatBytes(encodeUint32(initiation.length), initiation);
};

/** Resolves with whether the listener wrote anything before it closed the socket. */
const checkIsAnswered = async bytes => {
  const socket = sendBytes(bytes);
  await waitUntil(() => isClosed(socket) || socket.write.mock.calls.length > 0);
  return socket.write.mock.calls.length > 0;
};

test('an accepted contact is answered', async () => {
  const frame = createInitiationFrame(await createPeer({}));

  expect(await checkIsAnswered(frame)).toBe(true);
});

test.each([
  ['an unknown peer', undefined],
  ['an unaccepted request', {relation: 'request'}],
  ['a deleted contact', {relation: 'none'}],
  ['a blocked contact', {blocked: true}],
])('%s gets no byte', async (_, contactFields) => {
  const frame = createInitiationFrame(await createPeer(contactFields));

  expect(await checkIsAnswered(frame)).toBe(false);
});

test('a device key that two contacts claim gets no byte', async () => {
  const peer = await createPeer({});
  await context.phone.addContact('Impostor', {
    certificate: {...peer.certificate, deviceId: randomUUID()},
  });

  expect(await checkIsAnswered(createInitiationFrame(peer))).toBe(false);
});

test('a replayed initiation gets no byte, even after a restart', async () => {
  const frame = createInitiationFrame(await createPeer({}));
  await checkIsAnswered(frame);

  await context.phone.restart();
  await waitForListenCount(2);

  expect(await checkIsAnswered(frame)).toBe(false);
});

test('another protocol gets no byte', async () => {
  expect(await checkIsAnswered(encodeUtf8('GET / HTTP/1.1\r\n'))).toBe(false);
});

test('an arbitrary first frame closes the connection, with no answer and no transaction', () => {
  const transact = jest.spyOn(context.phone.services.storage, 'transact');

  fc.assert(
    fc.property(fc.uint8Array({maxLength: 300, size: 'max'}), bytes => {
      const frame = concatBytes([1], bytes);
      const socket = sendBytes(concatBytes(encodeUint32(frame.length), frame));

      expect(isClosed(socket)).toBe(true);
      expect(socket.write).not.toHaveBeenCalled();
    }),
    {seed: 1},
  );

  expect(transact).not.toHaveBeenCalled();
});

test.each([
  [MAX_HANDSHAKE_FRAME_BYTES, false],
  [MAX_HANDSHAKE_FRAME_BYTES + 1, true],
])(
  'a first frame of %i bytes closes the connection at once: %s',
  (length, expected) => {
    expect(isClosed(sendBytes(encodeUint32(length)))).toBe(expected);
  },
);

test('an idle connection closes at the handshake timeout', () => {
  const socket = openSocket();

  context.phone.platform.clock.advance(HANDSHAKE_TIMEOUT_MS);

  expect(isClosed(socket)).toBe(true);
});

test("one host over its limit loses its own oldest connection, not another host's", () => {
  const sockets = [
    openSocket('192.0.2.1'),
    ...Array.from({length: MAX_PENDING_CONNECTIONS_PER_HOST + 1}, () =>
      openSocket(),
    ),
  ];

  expect(sockets.filter(isClosed)).toEqual([sockets[1]]);
});

test('over the total limit the oldest connection closes', () => {
  const sockets = Array.from(
    {length: MAX_PENDING_CONNECTIONS + 1},
    (_, index) => openSocket(`192.0.2.${index}`),
  );

  expect(sockets.filter(isClosed)).toEqual([sockets[0]]);
});

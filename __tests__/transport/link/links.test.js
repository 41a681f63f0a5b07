import {randomUUID} from 'node:crypto';
import {setImmediate as flushPromises} from 'node:timers/promises';

import {
  TIMEOUT_GRACE_PERIOD_MS,
  createFakeClock,
} from '../../../dev/fakes/clock';
import {createObservableValue} from '../../../dev/fakes/observableValue';
import {loadSodium} from '../../../dev/node/sodium';
import {createEmitter} from '../../../src/async/emitter';
import {createScope} from '../../../src/async/scope';
import {
  MAX_FRAME_BYTES,
  decodeFrame,
  encodeFrame,
} from '../../../src/transport/link/frames';
import {createLinks} from '../../../src/transport/link/links';
import {
  ACK_TIMEOUT_MS,
  HEARTBEAT_INTERVAL_MS,
  LATE_ACK_MS,
  MAX_UNANSWERED_REQUESTS,
} from '../../../src/transport/link/peerLink';

const CONTACT = {
  id: 'bob',
  relation: 'accepted',
  blocked: false,
  certificate: {identityId: 'bob', deviceId: 'first-device'},
};

let clock, sodium, scope, links, storedContact, reportError;

beforeEach(async () => {
  clock = createFakeClock();
  clock.setGracePeriod(TIMEOUT_GRACE_PERIOD_MS);
  sodium = await loadSodium();
  reportError = jest.fn();
  scope = createScope({clock, reportError});
  storedContact = createObservableValue(CONTACT);
  links = createLinks({
    platform: {clock, sodium},
    scope,
    storage: {contacts: storedContact},
  });
});
afterEach(() => scope.close());

/** Adds a link whose peer the test plays. */
const addLink = () => {
  const received = createEmitter();
  const closed = createEmitter();
  const channel = {
    send: jest.fn(async () => {}),
    onMessage: received.subscribe,
    onClose: closed.subscribe,
    close: jest.fn(),
  };
  return {
    link: links.add({channel, route: 'direct', contact: CONTACT}),
    channel,
    closeChannel: closed.emit,
    receiveBytes: received.emit,
    receiveFrame: frame => {
      received.emit(encodeFrame(frame));
      return flushPromises();
    },
    listSentFrames: () =>
      channel.send.mock.calls.map(([bytes]) => decodeFrame(sodium, bytes)),
  };
};

const addResponsiveLink = async () => {
  const peer = addLink();
  await peer.receiveFrame({type: 'heartbeat'});
  peer.channel.send.mockClear();
  return peer;
};

const findLink = () => links.find(CONTACT.id, 'direct');
const createEnvelope = (ciphertext = 'AAAA') => ({
  id: randomUUID(),
  ciphertext,
});
const createChunkRequest = index => ({
  type: 'chunkRequest',
  requestId: index,
  blobId: randomUUID(),
  index,
});
const ENVELOPE_FRAME = {type: 'envelope', requestId: 7, envelopes: []};

test('a link is not used before its first frame', () => {
  addLink();

  expect(findLink()).toBeNull();
});

test('the newest responsive link is used', async () => {
  await addResponsiveLink();
  const {link} = await addResponsiveLink();
  addLink();

  expect(findLink()).toBe(link);
});

test('sending resolves at the acknowledgement', async () => {
  const {link, receiveFrame, listSentFrames} = await addResponsiveLink();

  const result = link.sendEnvelopes([createEnvelope()]);
  await receiveFrame({type: 'ack', requestId: listSentFrames()[0].requestId});

  await expect(result).resolves.toEqual([]);
});

test('the largest envelopes are split into frames within the limit', async () => {
  const {link, channel, receiveFrame} = await addResponsiveLink();
  channel.send.mockImplementation(bytes =>
    receiveFrame({...decodeFrame(sodium, bytes), type: 'ack'}),
  );
  const ciphertext = Buffer.alloc(128 * 1024).toString('base64');

  await link.sendEnvelopes([1, 2, 3, 4].map(() => createEnvelope(ciphertext)));

  const byteCounts = channel.send.mock.calls.map(([bytes]) => bytes.length);
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_FRAME_BYTES);
});

test('an envelope is acknowledged only after its handler has finished', async () => {
  const {receiveFrame, listSentFrames} = await addResponsiveLink();
  let finishHandler;
  links.setFrameHandler(
    'envelope',
    () =>
      new Promise(resolve => {
        finishHandler = resolve;
      }),
  );
  await receiveFrame(ENVELOPE_FRAME);
  expect(listSentFrames()).toEqual([]);

  finishHandler();
  await flushPromises();

  expect(listSentFrames()).toMatchObject([{type: 'ack', requestId: 7}]);
});

test('an envelope whose handler fails is not acknowledged', async () => {
  const {receiveFrame, listSentFrames} = await addResponsiveLink();
  links.setFrameHandler('envelope', () => Promise.reject(new Error('ENOSPC')));

  await receiveFrame(ENVELOPE_FRAME);

  expect(listSentFrames()).toEqual([]);
  expect(reportError).toHaveBeenCalledWith(new Error('ENOSPC'));
});

test('a link is skipped from a missed acknowledgement to its next frame', async () => {
  const {link, receiveFrame} = await addResponsiveLink();
  const result = link.sendEnvelopes([createEnvelope()]);

  clock.advance(ACK_TIMEOUT_MS);
  await expect(result).rejects.toMatchObject({code: 'timeout'});
  expect(findLink()).toBeNull();

  await receiveFrame({type: 'heartbeat'});
  expect(findLink()).toBe(link);
});

test("one missed acknowledgement skips the contact's other silent link too", async () => {
  await addResponsiveLink();
  const {link} = await addResponsiveLink();
  const result = link.sendEnvelopes([createEnvelope()]);

  clock.advance(ACK_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({code: 'timeout'});
  expect(findLink()).toBeNull();
});

test('another link stays in use if it answers while the acknowledgement is late', async () => {
  const other = await addResponsiveLink();
  other.channel.send.mockImplementation(() =>
    other.receiveFrame({type: 'heartbeat'}),
  );
  const {link} = await addResponsiveLink();
  const result = link.sendEnvelopes([createEnvelope()]);

  clock.advance(LATE_ACK_MS);
  clock.advance(ACK_TIMEOUT_MS - LATE_ACK_MS);

  await expect(result).rejects.toMatchObject({code: 'timeout'});
  expect(findLink()).toBe(other.link);
});

test('a heartbeat that requests a reply gets one that requests none', async () => {
  const {receiveFrame, listSentFrames} = await addResponsiveLink();

  await receiveFrame({type: 'heartbeat', isReplyRequested: true});

  expect(listSentFrames()).toEqual([
    {type: 'heartbeat', body: new Uint8Array()},
  ]);
});

test('closing the channel rejects a pending send', async () => {
  const {link, closeChannel} = await addResponsiveLink();
  const result = link.sendEnvelopes([createEnvelope()]);

  closeChannel();

  await expect(result).rejects.toMatchObject({code: 'offline'});
});

test('sending on a closed link is rejected', async () => {
  const {link} = await addResponsiveLink();
  link.close();

  await expect(link.sendEnvelopes([createEnvelope()])).rejects.toMatchObject({
    code: 'offline',
  });
});

test('a signal overtakes queued file chunks', async () => {
  const {link, channel, receiveFrame, listSentFrames} =
    await addResponsiveLink();
  let finishWrite;
  channel.send.mockReturnValueOnce(
    new Promise(resolve => {
      finishWrite = resolve;
    }),
  );
  await receiveFrame(createChunkRequest(0));
  await receiveFrame(createChunkRequest(1));

  link.sendSignal({ciphertext: 'AAAA'});
  finishWrite();
  await flushPromises();

  expect(listSentFrames().map(({type}) => type)).toEqual([
    'chunk',
    'signal',
    'chunk',
  ]);
});

test('a peer that requests without reading is disconnected at the limit', async () => {
  const {channel, receiveFrame} = await addResponsiveLink();
  channel.send.mockReturnValue(new Promise(() => {}));
  for (let index = 0; index < MAX_UNANSWERED_REQUESTS; index += 1) {
    await receiveFrame(createChunkRequest(index));
  }
  expect(channel.close).not.toHaveBeenCalled();

  await receiveFrame(createChunkRequest(MAX_UNANSWERED_REQUESTS));

  expect(channel.close).toHaveBeenCalled();
});

test('answered requests do not count towards the limit', async () => {
  const {channel, receiveFrame} = await addResponsiveLink();

  for (let index = 0; index <= MAX_UNANSWERED_REQUESTS; index += 1) {
    await receiveFrame(createChunkRequest(index));
  }

  expect(channel.close).not.toHaveBeenCalled();
});

test('a heartbeat is sent at each interval', async () => {
  const {listSentFrames} = await addResponsiveLink();

  clock.advance(HEARTBEAT_INTERVAL_MS);

  expect(listSentFrames()).toMatchObject([{type: 'heartbeat'}]);
});

test('a link that misses two heartbeats closes', async () => {
  await addResponsiveLink();

  clock.advance(2 * HEARTBEAT_INTERVAL_MS);

  expect(links.list()).toEqual([]);
});

test('a malformed frame closes the link', async () => {
  const {receiveBytes} = await addResponsiveLink();

  receiveBytes(Uint8Array.of(1, 2, 3));

  expect(links.list()).toEqual([]);
});

test.each([
  ['is blocked', {blocked: true}],
  ['is deleted', {relation: 'none'}],
  ['changes device', {certificate: {identityId: 'bob', deviceId: 'second'}}],
])('the link closes when the contact %s', async (_, changes) => {
  const {channel} = await addResponsiveLink();

  storedContact.set({...CONTACT, ...changes});

  expect(channel.close).toHaveBeenCalled();
});

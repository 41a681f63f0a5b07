import {randomUUID} from 'node:crypto';
import {setImmediate as flushPromises} from 'node:timers/promises';

import {MAX_FRAME_BYTES} from '../../../src/transport/link/frames';
import {MAX_UNANSWERED_REQUESTS} from '../../../src/transport/link/peerLink';
import {createEnvelope, setUpLinks} from '../../support/linkPeers';

const ENVELOPE_FRAME = {type: 'envelope', requestId: 7, envelopes: []};

const context = setUpLinks();
const {addResponsiveLink} = context;

const createChunkRequest = index => ({
  type: 'chunkRequest',
  requestId: index,
  blobId: randomUUID(),
  index,
});

test('sending resolves at the acknowledgement', async () => {
  const {link, receiveFrame, listSentFrames} = await addResponsiveLink();

  const result = link.sendEnvelopes([createEnvelope()]);
  await receiveFrame({type: 'ack', requestId: listSentFrames()[0].requestId});

  await expect(result).resolves.toEqual([]);
});

test('the largest envelopes are split into frames within the limit', async () => {
  const {link, channel, receiveFrame, listSentFrames} =
    await addResponsiveLink();
  channel.send.mockImplementation(() =>
    receiveFrame({...listSentFrames().at(-1), type: 'ack'}),
  );
  const ciphertext = Buffer.alloc(128 * 1024).toString('base64');

  await link.sendEnvelopes([1, 2, 3, 4].map(() => createEnvelope(ciphertext)));

  const byteCounts = channel.send.mock.calls.map(([bytes]) => bytes.length);
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_FRAME_BYTES);
});

test('an envelope is acknowledged only after its handler has finished', async () => {
  const {receiveFrame, listSentFrames} = await addResponsiveLink();
  let finishHandler;
  context.links.setFrameHandler(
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
  context.links.setFrameHandler('envelope', () =>
    Promise.reject(new Error('ENOSPC')),
  );

  await receiveFrame(ENVELOPE_FRAME);

  expect(listSentFrames()).toEqual([]);
  expect(context.reportError).toHaveBeenCalledWith(new Error('ENOSPC'));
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

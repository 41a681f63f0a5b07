import {randomBytes} from 'node:crypto';
import {setImmediate as flushPromises} from 'node:timers/promises';

import fc from 'fast-check';

import {createScope} from '../../../src/async/scope';
import {
  MAX_MESSAGE_BYTES,
  WINDOW_FRAGMENTS,
  createFragmentChannel,
} from '../../../src/transport/direct/fragmentChannel';
import {MAX_FRAME_BYTES} from '../../../src/transport/link/frames';

const createEndpoint = () => {
  const listeners = {};
  const scope = createScope({});
  const dataChannel = {
    readyState: 'open',
    send: jest.fn(),
    addEventListener: (type, listener) => {
      listeners[type] = listener;
    },
  };
  return {
    scope,
    dataChannel,
    channel: createFragmentChannel({scope, dataChannel}),
    receiveMessage: data => listeners.message({data}),
  };
};

const createConnectedEndpoints = () => {
  const [sender, receiver] = [createEndpoint(), createEndpoint()];
  const forwardMessages = (source, target) =>
    source.dataChannel.send.mockImplementation(({buffer}) =>
      queueMicrotask(() => target.receiveMessage(buffer)),
    );
  forwardMessages(sender, receiver);
  forwardMessages(receiver, sender);
  return {sender, receiver};
};

const readFrames = async ({channel}) => {
  const frames = [];
  await flushPromises();
  channel.onMessage(frame => frames.push(Buffer.from(frame)));
  return frames;
};

test.each([1, MAX_MESSAGE_BYTES - 2, MAX_MESSAGE_BYTES - 1, MAX_FRAME_BYTES])(
  'a frame of %i bytes arrives whole',
  async byteCount => {
    const {sender, receiver} = createConnectedEndpoints();
    const frame = randomBytes(byteCount);

    await sender.channel.send(frame);

    const frames = await readFrames(receiver);
    expect(frames.map(received => received.equals(frame))).toEqual([true]);
  },
);

test('frames keep arriving after the sequence number wraps', async () => {
  const {sender, receiver} = createConnectedEndpoints();

  for (let index = 0; index < 600; index += 1) {
    await sender.channel.send(Uint8Array.of(1));
  }

  expect(await readFrames(receiver)).toHaveLength(600);
});

test('without credit, one window of 16 KiB messages is sent', async () => {
  const {channel, dataChannel} = createEndpoint();

  channel.send(new Uint8Array(MAX_FRAME_BYTES));
  await flushPromises();

  expect(dataChannel.send.mock.calls.map(([{length}]) => length)).toEqual(
    Array(WINDOW_FRAGMENTS).fill(MAX_MESSAGE_BYTES),
  );
});

test('closing rejects a send that waits for credit', async () => {
  const {channel} = createEndpoint();
  const result = channel.send(new Uint8Array(MAX_FRAME_BYTES));

  channel.close();

  await expect(result).rejects.toMatchObject({code: 'offline'});
});

test('a frame of one byte over the limit closes the channel', async () => {
  const {sender, receiver} = createConnectedEndpoints();

  await sender.channel.send(new Uint8Array(MAX_FRAME_BYTES + 1));

  expect(await readFrames(receiver)).toEqual([]);
  expect(receiver.scope.isClosed()).toBe(true);
});

test('a discarded message closes the channel and delivers no partial frame', async () => {
  const {sender, receiver} = createConnectedEndpoints();
  sender.dataChannel.send.mockImplementationOnce(() => {});

  await sender.channel.send(new Uint8Array(MAX_MESSAGE_BYTES));

  expect(await readFrames(receiver)).toEqual([]);
  expect(receiver.scope.isClosed()).toBe(true);
});

test('arbitrary messages never throw out of the event listener', () => {
  const message = fc.oneof(
    fc.string(),
    fc.uint8Array({max: 3}).map(({buffer}) => buffer),
  );

  fc.assert(
    fc.property(fc.array(message), messages => {
      const {receiveMessage} = createEndpoint();

      expect(() => messages.forEach(receiveMessage)).not.toThrow();
    }),
    {seed: 6},
  );
});

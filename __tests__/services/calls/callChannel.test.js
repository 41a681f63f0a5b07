import {setImmediate as flushPromises} from 'node:timers/promises';

import fc from 'fast-check';

import {createCallChannel} from '../../../src/services/calls/callChannel';
import {MAX_MESSAGES_PER_FRAME} from '../../../src/services/calls/callSignals';

/** Each entry of `inFlight` holds a frame and the channel that it is addressed to. */
const createChannelPair = () => {
  const inFlight = [];
  const received = [];
  const sender = createCallChannel({
    sendFrame: frame => inFlight.push({frame, channel: receiver}),
    onMessage: () => {},
  });
  const receiver = createCallChannel({
    sendFrame: frame => inFlight.push({frame, channel: sender}),
    onMessage: message => received.push(message),
  });
  return {sender, receiver, inFlight, received};
};

const deliverFrames = async inFlight => {
  await flushPromises();
  while (inFlight.length > 0) {
    const {frame, channel} = inFlight.shift();
    channel.receiveFrame(frame);
    await flushPromises();
  }
};

test('messages arrive once and in order when frames are lost, repeated and reordered', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(
          fc.constantFrom('send', 'retransmit', 'deliver', 'drop'),
          fc.nat(),
        ),
        {size: 'medium'},
      ),
      async steps => {
        const {sender, inFlight, received} = createChannelPair();
        const sent = [];
        const actions = {
          send: () => {
            sent.push(sent.length);
            sender.send(sent.at(-1));
          },
          retransmit: sender.retransmit,
          deliver: index =>
            inFlight[index]?.channel.receiveFrame(inFlight[index].frame),
          drop: index => inFlight.splice(index, 1),
        };
        for (const [name, number] of steps) {
          actions[name](number % inFlight.length);
          await flushPromises();
        }

        sender.retransmit();
        await deliverFrames(inFlight);

        expect(received).toEqual(sent);
      },
    ),
    {seed: 1},
  ));

test('a new message causes no frame in return', () => {
  const {sender, receiver, inFlight} = createChannelPair();
  sender.send('offer');

  receiver.receiveFrame(inFlight.shift().frame);

  expect(inFlight).toEqual([]);
});

test('a reply acknowledges the messages before it', async () => {
  const {sender, receiver, inFlight} = createChannelPair();
  sender.send('offer');
  await deliverFrames(inFlight);
  receiver.send('answer');
  await deliverFrames(inFlight);

  sender.retransmit();

  expect(inFlight).toEqual([]);
});

test('a message with no reply is retransmitted only once', async () => {
  const {sender, inFlight} = createChannelPair();
  sender.send('offer');
  await deliverFrames(inFlight);
  sender.retransmit();
  await deliverFrames(inFlight);

  sender.retransmit();

  expect(inFlight).toEqual([]);
});

test('a burst is split into frames of the permitted length', async () => {
  const {sender, inFlight} = createChannelPair();

  for (let index = 0; index < MAX_MESSAGES_PER_FRAME + 3; index += 1) {
    sender.send(index);
  }
  await flushPromises();

  expect(inFlight.map(({frame}) => frame.messages.length)).toEqual([
    1,
    MAX_MESSAGES_PER_FRAME,
    2,
  ]);
});

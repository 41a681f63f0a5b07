import fc from 'fast-check';

import {createEventDecoder} from '../../../src/services/assistant/streamAnswer';

const EVENTS = [
  {type: 'delta', text: 'One\ntwo 🏔'},
  {type: 'heartbeat'},
  {type: 'done', isTruncated: false},
];
const BODY = EVENTS.map(event => `${JSON.stringify(event)}\n`).join('');

test('a response split at any offset decodes to the same events', () => {
  for (let offset = 0; offset <= BODY.length; offset += 1) {
    const parts = [BODY.slice(0, offset), BODY.slice(offset)];

    expect(parts.flatMap(createEventDecoder())).toEqual(EVENTS);
  }
});

test('an unknown or malformed line is skipped', () => {
  const decodeEvents = createEventDecoder();

  expect(decodeEvents(`{"type":"citation"}\n<html>\n${BODY}`)).toEqual(EVENTS);
});

test('an arbitrary line does not affect the events after it', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({unit: 'binary'}), fc.json()), line => {
      expect(createEventDecoder()(`${line}\n${BODY}`)).toEqual(EVENTS);
    }),
    {seed: 1},
  );
});

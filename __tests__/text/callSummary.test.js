import {describeCallEvent} from '../../src/text/callSummary';

test.each([
  [{direction: 'in', state: 'missed'}, 'Missed voice call'],
  [{state: 'ended'}, 'Outgoing voice call · No answer'],
  [{state: 'busy'}, 'Outgoing voice call · Busy'],
  [{state: 'failed', isAnswered: true}, 'Outgoing voice call · Failed'],
  [{state: 'ended', isAnswered: true}, 'Outgoing voice call · 0 sec'],
  [{state: 'failed', durationSec: 190}, 'Outgoing voice call · 3 min'],
  [{direction: 'in', durationSec: 3900}, 'Incoming voice call · 1 h 5 min'],
])('%j reads "%s"', (fields, expectedText) => {
  const event = {direction: 'out', media: 'voice', durationSec: 0, ...fields};

  expect(describeCallEvent(event).text).toBe(expectedText);
});

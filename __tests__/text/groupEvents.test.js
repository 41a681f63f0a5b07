import {summarizeMessage} from '../../src/text/messageSummary';

const NAMES = {self: 'You', maya: 'Maya Okafor', jonas: 'Jonas Berg'};
const PEOPLE = {selfId: 'self', getName: id => NAMES[id] ?? 'Unknown'};

test.each([
  [
    'Maya renamed the group to “Hut”',
    {type: 'groupRenamed', authorId: 'maya', title: 'Hut'},
  ],
  [
    'Maya added you and Jonas Berg',
    {type: 'membersAdded', authorId: 'maya', memberIds: ['self', 'jonas']},
  ],
  [
    'You added Maya Okafor, Jonas Berg and 2 others',
    {
      type: 'membersAdded',
      authorId: 'self',
      memberIds: ['maya', 'jonas', 'a', 'b'],
    },
  ],
  [
    'Maya removed you',
    {type: 'memberRemoved', authorId: 'maya', memberId: 'self'},
  ],
  [
    'Maya left the group',
    {type: 'memberRemoved', authorId: 'maya', memberId: 'maya'},
  ],
  ['Maya is no longer in the group', {type: 'memberRemoved', memberId: 'maya'}],
  [
    'Maya made Jonas Berg an admin',
    {type: 'memberPromoted', authorId: 'maya', memberId: 'jonas'},
  ],
  ['You are now an admin', {type: 'memberPromoted', memberId: 'self'}],
])('an event reads "%s"', (expectedText, event) => {
  expect(summarizeMessage({kind: 'system', event}, PEOPLE).text).toBe(
    expectedText,
  );
});

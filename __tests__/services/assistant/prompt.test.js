import {
  MAX_HISTORY_BYTES,
  MAX_HISTORY_EXCHANGES,
  selectHistory,
} from '../../../src/services/assistant/prompt';

const selectAnswers = answers =>
  selectHistory(
    answers.flatMap(text => [
      {role: 'user', text: '?'},
      {role: 'assistant', text},
    ]),
  ).map(({answer}) => answer.text);

test('the history keeps the newest exchanges, oldest first', () => {
  const answers = Array.from(
    {length: MAX_HISTORY_EXCHANGES + 2},
    (_, index) => `Answer ${index}`,
  );

  expect(selectAnswers(answers)).toEqual(answers.slice(2));
});

test('the history omits a question that has no answer', () => {
  expect(selectAnswers(['One', '', 'Three'])).toEqual(['One', 'Three']);
});

test('the history limit counts UTF-8 bytes', () => {
  const halfOfLimit = 'é'.repeat(MAX_HISTORY_BYTES / 4);

  expect(selectAnswers(['One', halfOfLimit, halfOfLimit])).toHaveLength(1);
});

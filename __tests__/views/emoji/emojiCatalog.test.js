import {
  loadEmojiCatalog,
  searchEmoji,
} from '../../../src/views/emoji/emojiCatalog';

const catalog = loadEmojiCatalog();

const findLabels = query => searchEmoji(catalog, query).map(({label}) => label);

test.each([
  ['the start of a word', 'Thum', 'thumbs up'],
  ['words in another order', 'up thumbs', 'thumbs up'],
  ['a tag', 'lol', 'face with tears of joy'],
  ['a word after a hyphen', 'struck', 'star-struck'],
  ['a word without its accent', 'reunion', 'flag: Réunion'],
  ['the emoji itself', ' 👍 ', 'thumbs up'],
])('a search for %s finds the emoji', (_, query, expectedLabel) => {
  expect(findLabels(query)).toContain(expectedLabel);
});

test.each([
  ['the middle of a word', 'humbs'],
  ['words of two different emoji', 'thumbs pizza'],
  ['punctuation', '...'],
])('a search for %s finds nothing', (_, query) => {
  expect(findLabels(query)).toEqual([]);
});

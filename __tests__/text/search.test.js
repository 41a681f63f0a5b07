import {matchesQuery} from '../../src/text/search';

test.each([
  [' JOSE ', 'José Núñez'],
  ['Jose\u0301', 'José Núñez'],
  ['nunez jose', 'José Núñez'],
  ['\u202aMa\u200bya\u00a0 Berg\r\n', 'Maya Berg'],
  ['ｍａｙａ', 'Maya Berg'],
  ['O’Brien', "Pat O'Brien"],
  ['soren', 'Søren'],
  ['lukasz', 'Łukasz'],
  ['weiss', 'Weiß'],
  ['YILDIZ', 'Yıldız'],
  ['ΚΩΣ', 'Κώστας'],
  ['احمد', 'أَحمد'],
  ['', 'Maya Berg'],
])('%j matches %j', (query, name) => {
  expect(matchesQuery(name, query)).toBe(true);
});

test.each(['maya lund', '.*'])('%j does not match "Maya Berg"', query => {
  expect(matchesQuery('Maya Berg', query)).toBe(false);
});

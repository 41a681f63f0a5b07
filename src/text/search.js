import {removeInvisibleCharacters} from './invisibleCharacters';

const NON_ASCII = /[\u0080-\uffff]/;
// Latin, Greek and Cyrillic accents, and the vowel marks of Hebrew and Arabic.
const DIACRITIC = /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u065f]/g;
/** Characters that Unicode does not decompose. iOS types a curly apostrophe. */
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const REPLACED_CHARACTER = new RegExp(Object.keys(REPLACEMENTS).join('|'), 'g');

/** Folds case, accents and width, so that "jose" finds "José". */
export const foldForSearch = text =>
  NON_ASCII.test(text)
    ? removeInvisibleCharacters(text)
        .normalize('NFKD')
        .toLowerCase()
        .replace(DIACRITIC, '')
        .replace(REPLACED_CHARACTER, character => REPLACEMENTS[character])
    : text.toLowerCase();

/** For names: `text` must contain each word of `query`, in any order. */
export const matchesQuery = (text, query) => {
  const foldedText = foldForSearch(text);
  return foldForSearch(query)
    .split(/\s+/)
    .every(word => foldedText.includes(word));
};

import {removeInvisibleCharacters} from './invisibleCharacters';
import {getSearchWords, matchesTerm, splitWords} from './searchWords';

const CONTEXT_WORD_COUNT = 3;

/** Returns the `{start, end, isMatch}` range of each word of `text`. */
const locateWords = (text, terms) => {
  let end = 0;
  return splitWords(text).map(word => {
    const start = text.indexOf(word, end);
    end = start + word.length;
    const isMatch = getSearchWords(word).some(folded =>
      terms.some(term => matchesTerm(folded, term)),
    );
    return {start, end, isMatch};
  });
};

/** Returns `{text, isMatch}` segments on one line, starting shortly before the first match. */
export const createSearchSnippet = (fullText, query) => {
  const text = removeInvisibleCharacters(fullText).replace(/\s+/g, ' ');
  const words = locateWords(text, getSearchWords(query));
  const firstIndex = words.findIndex(word => word.isMatch) - CONTEXT_WORD_COUNT;
  const segments = firstIndex > 0 ? [{text: '…', isMatch: false}] : [];
  let offset = firstIndex > 0 ? words[firstIndex].start : 0;
  for (const {start, end} of words.filter(word => word.isMatch)) {
    segments.push(
      {text: text.slice(offset, start), isMatch: false},
      {text: text.slice(start, end), isMatch: true},
    );
    offset = end;
  }
  segments.push({text: text.slice(offset), isMatch: false});
  return segments.filter(segment => segment.text !== '');
};

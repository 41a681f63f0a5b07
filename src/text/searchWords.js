// Message search matches the start of each word. Scripts that are written
// without spaces, and emoji, match at any position.
import {foldForSearch} from './search';

// Thai, Lao, Myanmar, Khmer, symbols, kana, Han and emoji.
const UNSPACED_CLASS =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u2600-\u27bf\u3040-\u30ff\u3400-\u9fff\u{1f000}-\u{3ffff}]/u;
const UNSPACED_RUN = new RegExp(
  `((?:${UNSPACED_CLASS.source})+)`,
  UNSPACED_CLASS.flags,
);
const SPACED_WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

export const isUnspaced = word => UNSPACED_CLASS.test(word);

/** `split` puts each captured run at an odd index. */
export const splitWords = text =>
  text
    .split(UNSPACED_RUN)
    .flatMap((part, index) =>
      index % 2 === 1 ? [part] : (part.match(SPACED_WORD) ?? []),
    );

export const getSearchWords = text => [
  ...new Set(splitWords(foldForSearch(text))),
];

export const matchesTerm = (word, term) =>
  word.startsWith(term) || (word.includes(term) && isUnspaced(term));

/** `terms` come from `getSearchWords(query)`. */
export const containsAllTerms = (text, terms) => {
  const folded = foldForSearch(text);
  if (!terms.every(term => folded.includes(term))) {
    return false;
  }
  const words = splitWords(folded);
  return terms.every(term => words.some(word => matchesTerm(word, term)));
};

export const getSearchableText = ({kind, body, attachment}) =>
  [body, kind === 'file' && attachment?.name].filter(Boolean).join(' ');

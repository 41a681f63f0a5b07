// Soft hyphens, zero-width spaces, direction marks and overrides, and lone surrogates.
// The joiners U+200C and U+200D stay, because words and emoji need them.
const INVISIBLE_CHARACTER =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\p{Cs}]/gu;

/** Removes what copying from a web page, a PDF or an address book adds to a text. */
export const removeInvisibleCharacters = text =>
  text.replace(INVISIBLE_CHARACTER, '');

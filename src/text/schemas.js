// Rules for user text, shared by forms and by validation of peers' payloads.
import {z} from 'zod';

import {MAX_BYTES_PER_GRAPHEME, MAX_DISPLAY_NAME_LENGTH} from '../limits';
import {exceedsGraphemes} from './graphemes';
import {removeInvisibleCharacters} from './invisibleCharacters';

const WHITESPACE_OR_CONTROL = /[\s\p{Cc}]+/gu;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

export const isWithinLength = (text, maxLength) => {
  const maxBytes = maxLength * MAX_BYTES_PER_GRAPHEME;
  return (
    text.length <= maxBytes &&
    !exceedsGraphemes(text, maxLength) &&
    new TextEncoder().encode(text).length <= maxBytes
  );
};

export const createTextSchema = maxLength =>
  z
    .string()
    .refine(
      text => isWithinLength(text, maxLength),
      `Use ${maxLength} characters or fewer.`,
    );

/** Returns a single line with pasted whitespace collapsed, or '' if nothing is visible. */
export const normalizeName = text => {
  const name = removeInvisibleCharacters(text)
    .replace(WHITESPACE_OR_CONTROL, ' ')
    .trim();
  return VISIBLE_CHARACTER.test(name) ? name : '';
};

export const createNameSchema = maxLength =>
  z
    .string()
    .transform(normalizeName)
    .pipe(createTextSchema(maxLength).min(1, 'Enter a name.'));

export const displayNameSchema = createNameSchema(MAX_DISPLAY_NAME_LENGTH);

/** Accepts an address as it is copied: `Name <address>`, `mailto:address?subject=` or `Email: "address".` */
const extractAddress = pastedText => {
  const text = removeInvisibleCharacters(pastedText)
    .normalize('NFKC')
    .toLowerCase();
  return (/<([^<>]*)>/.exec(text)?.[1] ?? text)
    .replace(/^[^:@]*:/, '')
    .replace(/(@[^?@]*)\?.*/, '$1')
    .trim()
    .replace(/^["'“‘([]+|["'”’)\].,;]{1,4}$/g, '');
};

export const emailSchema = z
  .string()
  .transform(extractAddress)
  .pipe(
    z.email({
      pattern: z.regexes.unicodeEmail,
      error: 'Enter an email address, like name@example.com.',
    }),
  );

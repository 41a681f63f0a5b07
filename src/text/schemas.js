// Rules for user text, shared by forms and by validation of peers' payloads.
import {z} from 'zod';

import {MAX_BYTES_PER_GRAPHEME, MAX_DISPLAY_NAME_LENGTH} from '../limits';
import {exceedsGraphemes} from './graphemes';

// Control characters, and bidirectional overrides that would reorder nearby text.
const WHITESPACE_OR_CONTROL = /[\s\p{Cc}]+/gu;
const BIDIRECTIONAL_OVERRIDE = /[\u202a-\u202e\u2066-\u2069]/g;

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

/** A non-empty single line, with pasted whitespace collapsed. */
export const createNameSchema = maxLength =>
  z
    .string()
    .transform(text =>
      text
        .replace(BIDIRECTIONAL_OVERRIDE, '')
        .replace(WHITESPACE_OR_CONTROL, ' ')
        .trim(),
    )
    .pipe(createTextSchema(maxLength).min(1, 'Enter a name.'));

export const displayNameSchema = createNameSchema(MAX_DISPLAY_NAME_LENGTH);

/** Accepts an address as mail apps copy it: `Name <address>` or `mailto:address`. */
const extractAddress = text =>
  (/<([^<>]*)>/.exec(text)?.[1] ?? text)
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '');

export const emailSchema = z
  .string()
  .transform(extractAddress)
  .pipe(
    z.email({
      pattern: z.regexes.unicodeEmail,
      error: 'Enter an email address, like name@example.com.',
    }),
  );

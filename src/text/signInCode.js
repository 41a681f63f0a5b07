import {removeInvisibleCharacters} from './invisibleCharacters';

export const CODE_LENGTH = 6;

/** The zero of the Arabic, Persian, Devanagari, Bengali, Thai and Myanmar keypads. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];
const UNGROUPED_CODE = /(?:^|\D)(\d{6})(?!\d)/;
const GROUPED_CODE = /(?:^|\D)(\d{3}\D\d{3})(?!\d)/;

const convertDigit = digit => {
  const codePoint = digit.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find(
    other => other <= codePoint && codePoint <= other + 9,
  );
  return zero ? codePoint - zero : digit;
};

/** Returns the digits of a typed or pasted code, such as `123 456` or the email's whole sentence. */
export const extractCode = text => {
  const normalized = removeInvisibleCharacters(text)
    .normalize('NFKC')
    .replace(/\p{Nd}/gu, convertDigit);
  const match =
    UNGROUPED_CODE.exec(normalized) ?? GROUPED_CODE.exec(normalized);
  return (match?.[1] ?? normalized).replace(/\D/g, '').slice(0, CODE_LENGTH);
};

export const CODE_LENGTH = 6;

// Arabic and Persian keypads type these. Both ranges start at a multiple of 16.
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Returns the digits of a typed or pasted code, such as `123 456` or the email's whole sentence. */
export const extractCode = text => {
  const normalized = text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT, digit => digit.charCodeAt(0) % 16);
  const candidate = /(?:^|\D)(\d{6})(?!\d)/.exec(normalized)?.[1] ?? normalized;
  return candidate.replace(/\D/g, '').slice(0, CODE_LENGTH);
};

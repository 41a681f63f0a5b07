export const CODE_LENGTH = 6;

/** Returns the digits of a typed or pasted code, such as `123 456` or the email's whole sentence. */
export const extractCode = text => {
  const normalized = text.normalize('NFKC');
  const candidate = /(?:^|\D)(\d{6})(?!\d)/.exec(normalized)?.[1] ?? normalized;
  return candidate.replace(/\D/g, '').slice(0, CODE_LENGTH);
};

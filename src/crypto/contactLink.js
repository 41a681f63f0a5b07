import {createByteReader} from './byteReader';
import {
  assertValidCertificate,
  encodeCertificate,
  readCertificate,
} from './certificate';
import {CryptoError} from './CryptoError';
import {concatBytes, decodeUtf8, encodeUtf8} from './encoding';
import {deriveBytes} from './primitives';

const LINK_PREFIX = 'lanyard://contact#';
const VERSION = 1;
const CHECKSUM_BYTES = 4;
const MAX_PASTED_LENGTH = 20_000;

// Some apps percent-encode the `#` of a link that they do not recognise.
const PREFIXED_PAYLOAD = /contact\/?(?:#|%23)([\w-]*)/i;
const BARE_PAYLOAD = /([\w-]{64,})/;
// Email wraps a long link over lines, and quoting starts each with `>`.
const WRAPPED_LINE = /[ \t]*(?:\r\n?|\n)[> \t]*([\w-]+)/y;
const MAX_WRAPPED_LINES = 40;
// Mail apps insert zero-width spaces and soft hyphens to wrap a long link.
const FORMAT_CHARACTERS = /\p{Cf}/gu;

const computeChecksum = (sodium, content) =>
  deriveBytes(sodium, {label: 'contact-link', parts: [content]}).subarray(
    0,
    CHECKSUM_BYTES,
  );

export const encodeContactLink = (sodium, {certificate, displayName}) => {
  const content = concatBytes(
    [VERSION],
    encodeCertificate(sodium, certificate),
    encodeUtf8(displayName),
  );
  const payload = concatBytes(content, computeChecksum(sodium, content));
  return (
    LINK_PREFIX +
    sodium.to_base64(payload, sodium.base64_variants.URLSAFE_NO_PADDING)
  );
};

const normalizeText = text =>
  text
    .slice(0, MAX_PASTED_LENGTH)
    .normalize('NFKC')
    .replace(FORMAT_CHARACTERS, '');

/** Returns the payload's first line, then that plus each following line. */
const listCandidates = text => {
  const match = PREFIXED_PAYLOAD.exec(text) ?? BARE_PAYLOAD.exec(text);
  if (!match) {
    throw new CryptoError('link_missing', 'text holds no contact link');
  }
  const candidates = [match[1]];
  const wrappedLine = new RegExp(WRAPPED_LINE);
  wrappedLine.lastIndex = match.index + match[0].length;
  let line = wrappedLine.exec(text);
  while (line && candidates.length < MAX_WRAPPED_LINES) {
    candidates.push(candidates.at(-1) + line[1]);
    line = wrappedLine.exec(text);
  }
  return candidates;
};

/** Returns null when `payload` is not base64url or its checksum differs. */
const decodeContent = (sodium, payload) => {
  let bytes;
  try {
    bytes = sodium.from_base64(
      payload,
      sodium.base64_variants.URLSAFE_NO_PADDING,
    );
  } catch {
    return null;
  }
  const content = bytes.subarray(0, -CHECKSUM_BYTES);
  const isIntact = computeChecksum(sodium, content).every(
    (byte, index) => byte === bytes[content.length + index],
  );
  return isIntact ? content : null;
};

/** Finds and checks the contact link in scanned or pasted `text`. */
export const parseContactLink = (sodium, text) => {
  const content = listCandidates(normalizeText(text))
    .map(candidate => decodeContent(sodium, candidate))
    .find(Boolean);
  if (!content) {
    throw new CryptoError('link_truncated', 'contact link checksum differs');
  }
  if (content[0] !== VERSION) {
    throw new CryptoError(
      'link_unsupported_version',
      `contact link has version ${content[0]}; expected ${VERSION}`,
    );
  }
  try {
    const reader = createByteReader(content.subarray(1));
    const certificate = readCertificate(sodium, reader);
    assertValidCertificate(sodium, certificate);
    return {
      certificate,
      displayName: decodeUtf8(sodium, reader.readRemainder()),
    };
  } catch (cause) {
    throw new CryptoError('link_invalid', 'contact link content is invalid', {
      cause,
    });
  }
};

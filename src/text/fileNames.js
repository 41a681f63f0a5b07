const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N} ()._-]+/gu;
const EXTENSION = /\.[a-z0-9]{1,12}$/i;
/** With 4-byte code points and an extension, this stays under the usual limit of 255 bytes. */
const MAX_STEM_CODE_POINTS = 56;

/** Returns the extension with its dot, or ''. */
export const getExtension = name => name.match(EXTENSION)?.[0] ?? '';

export const replaceExtension = (name, extension) =>
  name.replace(EXTENSION, '') + extension;

/** Returns a single path component that resembles `name` and is valid on every file system. */
export const toSafeFileName = name => {
  const stem = replaceExtension(name, '')
    .replace(UNSAFE_CHARACTERS, '_')
    .replace(/^[ ._]+/, '');
  const shortStem = [...stem].slice(0, MAX_STEM_CODE_POINTS).join('').trim();
  return (shortStem || 'File') + getExtension(name);
};

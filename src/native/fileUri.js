const SCHEME = 'file://';

export const toFileUri = path =>
  SCHEME + path.split('/').map(encodeURIComponent).join('/');

/** Libraries return a percent-encoded URI or a plain path, depending on the platform. */
export const toFilePath = uriOrPath =>
  uriOrPath.startsWith(SCHEME)
    ? decodeURIComponent(uriOrPath.slice(SCHEME.length))
    : uriOrPath;

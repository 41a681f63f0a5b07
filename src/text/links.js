import {find} from 'linkifyjs';

const OPENABLE_URL = /^(https?:\/\/|mailto:)/i;
// An override can make an address read as another one.
const DIRECTION_OVERRIDE = /[\u202d\u202e]/;

/** Splits `text` into `{text, url}` segments. Only web and email addresses have a `url`. */
export const splitLinks = text => {
  const links = DIRECTION_OVERRIDE.test(text)
    ? []
    : find(text, {defaultProtocol: 'https'});
  const segments = [];
  let offset = 0;
  for (const {start, end, href} of links) {
    if (OPENABLE_URL.test(href)) {
      segments.push(
        {text: text.slice(offset, start)},
        {text: text.slice(start, end), url: href},
      );
      offset = end;
    }
  }
  segments.push({text: text.slice(offset)});
  return segments.filter(segment => segment.text !== '');
};

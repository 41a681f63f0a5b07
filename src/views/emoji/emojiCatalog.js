import {foldForSearch} from '../../text/search';
import {getSearchWords} from '../../text/searchWords';

/** Newer emoji draw as empty boxes on many phones that are still in use. */
const MAX_EMOJI_VERSION = 15;
const PUNCTUATION = /[^a-z\d ]/g;

/** `group` is emojibase's group number. */
export const EMOJI_CATEGORIES = [
  {group: 0, label: 'Smileys', icon: 'emoticon-outline'},
  {group: 1, label: 'People', icon: 'hand-wave-outline'},
  {group: 3, label: 'Animals and nature', icon: 'paw-outline'},
  {group: 4, label: 'Food and drink', icon: 'food-apple-outline'},
  {group: 5, label: 'Travel and places', icon: 'car-outline'},
  {group: 6, label: 'Activities', icon: 'basketball'},
  {group: 7, label: 'Objects', icon: 'lightbulb-outline'},
  {group: 8, label: 'Symbols', icon: 'pound'},
  {group: 9, label: 'Flags', icon: 'flag-outline'},
];

/** Each word follows a space, so that one `includes` call finds the start of a word. */
const getKeywords = ({label, tags = []}) =>
  foldForSearch(` ${label} ${tags.join(' ')}`).replace(PUNCTUATION, ' ');

/** Returns emojibase records with `keywords`, in their standard order. The data is 800 KB, so it loads on first use. */
export const loadEmojiCatalog = () =>
  require('emojibase-data/en/data.json')
    .filter(
      ({group, version}) =>
        version <= MAX_EMOJI_VERSION &&
        EMOJI_CATEGORIES.some(category => category.group === group),
    )
    .sort((first, second) => first.order - second.order)
    .map(record => ({...record, keywords: getKeywords(record)}));

/** `query` is an emoji, or the start of each of several keywords. */
export const searchEmoji = (catalog, query) => {
  const text = query.trim();
  const prefixes = getSearchWords(text).map(word => ` ${word}`);
  return catalog.filter(
    ({emoji, keywords}) =>
      emoji.includes(text) ||
      (prefixes.length > 0 &&
        prefixes.every(prefix => keywords.includes(prefix))),
  );
};

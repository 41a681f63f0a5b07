import {containsAllTerms, getSearchWords} from '../../text/searchWords';

/** Newer emoji draw as empty boxes on many phones that are still in use. */
const MAX_EMOJI_VERSION = 15;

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

/** Returns emojibase records in their standard order. The data is 800 KB, so it loads on first use. */
export const loadEmojiCatalog = () =>
  require('emojibase-data/en/data.json')
    .filter(
      ({group, version}) =>
        version <= MAX_EMOJI_VERSION &&
        EMOJI_CATEGORIES.some(category => category.group === group),
    )
    .sort((first, second) => first.order - second.order);

export const searchEmoji = (catalog, query) => {
  const terms = getSearchWords(query);
  return catalog.filter(({emoji, label, tags = []}) =>
    containsAllTerms([emoji, label, ...tags].join(' '), terms),
  );
};

import {truncateGraphemes} from './graphemes';

export const getContactName = contact =>
  contact?.nickname || contact?.displayName || 'Unknown';

export const getFirstName = name => name.split(' ')[0];

export const getInitials = name => {
  const words = name.split(' ');
  return (words.length > 1 ? [words[0], words.at(-1)] : words)
    .map(word => truncateGraphemes(word, 1).toUpperCase())
    .join('');
};

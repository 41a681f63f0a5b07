/** Folds case and accents, so that "jose" finds "José". */
export const foldForSearch = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export const matchesQuery = (text, query) =>
  foldForSearch(text).includes(foldForSearch(query.trim()));

// The messages that have an `expiresAt`, sorted by it. Entries are stored in
// pages, and a directory lists each page's lower bound, so no operation reads
// the whole queue.

const DIRECTORY_NAME = 'expiry/directory';
const MAX_PAGE_LENGTH = 128;

const getPageName = number => `expiry/page/${number}`;

const compareEntries = (first, second) =>
  first.expiresAt - second.expiresAt ||
  Number(first.id > second.id) - Number(first.id < second.id);

const readDirectory = async transaction =>
  (await transaction.get(DIRECTORY_NAME)) ?? [];

/** Returns the page that holds `entry`, or would. The first page has no lower bound. */
const findPage = async (transaction, directory, entry) => {
  const {number} = directory.findLast(
    ({bound}) => !bound || compareEntries(bound, entry) <= 0,
  );
  return {number, entries: await transaction.get(getPageName(number))};
};

const splitPage = (transaction, directory, {number, entries}) => {
  const upperEntries = entries.slice(MAX_PAGE_LENGTH / 2);
  const [{id, expiresAt}] = upperEntries;
  const upperPage = {
    number: Math.max(...directory.map(page => page.number)) + 1,
    bound: {id, expiresAt},
  };
  transaction.set(getPageName(number), entries.slice(0, MAX_PAGE_LENGTH / 2));
  transaction.set(getPageName(upperPage.number), upperEntries);
  transaction.set(
    DIRECTORY_NAME,
    directory.flatMap(page =>
      page.number === number ? [page, upperPage] : [page],
    ),
  );
};

const removePage = (transaction, directory, number) => {
  const [first, ...others] = directory.filter(page => page.number !== number);
  transaction.remove(getPageName(number));
  transaction.set(
    DIRECTORY_NAME,
    first ? [{number: first.number}, ...others] : null,
  );
};

export const enqueueExpiry = async (
  transaction,
  {id, conversationId, expiresAt},
) => {
  const entry = {id, conversationId, expiresAt};
  const directory = await readDirectory(transaction);
  if (directory.length === 0) {
    transaction.set(DIRECTORY_NAME, [{number: 1}]);
    transaction.set(getPageName(1), [entry]);
    return;
  }
  const page = await findPage(transaction, directory, entry);
  const entries = [...page.entries, entry].sort(compareEntries);
  if (entries.length > MAX_PAGE_LENGTH) {
    splitPage(transaction, directory, {...page, entries});
  } else {
    transaction.set(getPageName(page.number), entries);
  }
};

export const dequeueExpiry = async (transaction, message) => {
  const directory = await readDirectory(transaction);
  const page = await findPage(transaction, directory, message);
  const entries = page.entries.filter(({id}) => id !== message.id);
  if (entries.length > 0) {
    transaction.set(getPageName(page.number), entries);
  } else {
    removePage(transaction, directory, page.number);
  }
};

/** Returns the first page of `{id, conversationId, expiresAt}` entries, earliest first. */
export const listEarliestExpiries = async transaction => {
  const [first] = await readDirectory(transaction);
  return first ? transaction.get(getPageName(first.number)) : [];
};

// A conversation's messages form a doubly linked list of pages, oldest first.
// A locator record maps each message id to its page, so no operation scans.
import {discardPageFilter, indexMessage, removePageEntry} from './searchIndex';

const MAX_PAGE_MESSAGES = 32;
/** JSON length at which a page is closed; far below Android's 2 MB row limit. */
const MAX_PAGE_LENGTH = 64 * 1024;

const createPage = (number, previous) => ({
  number,
  previous,
  next: null,
  messages: [],
});

export const isPageFull = ({messages}) =>
  messages.length >= MAX_PAGE_MESSAGES ||
  JSON.stringify(messages).length >= MAX_PAGE_LENGTH;

const getTailName = conversationId => `messages/${conversationId}/tail`;
const getPageRecordName = ({conversationId, pageNumber}) =>
  `messages/${conversationId}/page/${pageNumber}`;

/** Returns null for a conversation with no message. */
export const readLastPageNumbers = (transaction, conversationIds) =>
  transaction.getMany(conversationIds.map(getTailName));

/** Reads the page at each `{conversationId, pageNumber}`. */
export const readPages = (transaction, addresses) =>
  transaction.getMany(addresses.map(getPageRecordName));

export const openMessagePages = (transaction, conversationId) => {
  const tailName = getTailName(conversationId);
  const getAddress = pageNumber => ({conversationId, pageNumber});
  const getPageName = number => getPageRecordName(getAddress(number));
  const getLocatorName = id => `messages/${conversationId}/locator/${id}`;

  const readPage = async number =>
    number ? transaction.get(getPageName(number)) : null;
  const writePage = page => transaction.set(getPageName(page.number), page);

  const unlinkPage = async ({number, previous, next}) => {
    transaction.remove(getPageName(number));
    await removePageEntry(transaction, getAddress(number));
    if (previous) {
      writePage({...(await readPage(previous)), next});
    }
    if (next) {
      writePage({...(await readPage(next)), previous});
    } else {
      transaction.set(tailName, previous);
    }
  };

  return {
    readPage,
    writePage,
    readLastPage: async () => readPage(await transaction.get(tailName)),

    /** Links and returns an empty page. `lastPage` is null in an empty conversation. */
    appendPage: lastPage => {
      const page = createPage(
        (lastPage?.number ?? 0) + 1,
        lastPage?.number ?? null,
      );
      if (lastPage) {
        writePage({...lastPage, next: page.number});
      }
      transaction.set(tailName, page.number);
      return page;
    },

    /** Returns `{page, index}`, or null for an unknown id. */
    locateMessage: async id => {
      const page = await readPage(await transaction.get(getLocatorName(id)));
      return (
        page && {
          page,
          index: page.messages.findIndex(message => message.id === id),
        }
      );
    },

    insertMessage: async ({page, index}, message) => {
      const messages = [
        ...page.messages.slice(0, index),
        message,
        ...page.messages.slice(index),
      ];
      writePage({...page, messages});
      transaction.set(getLocatorName(message.id), page.number);
      await indexMessage(transaction, getAddress(page.number), message);
    },

    removeMessage: async ({page, index}) => {
      transaction.remove(getLocatorName(page.messages[index].id));
      if (page.messages.length === 1) {
        await unlinkPage(page);
      } else {
        writePage({
          ...page,
          messages: page.messages.filter((_, other) => other !== index),
        });
        await discardPageFilter(transaction, getAddress(page.number));
      }
    },
  };
};

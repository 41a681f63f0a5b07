// A conversation's messages form a doubly linked list of pages, oldest first.
// A locator record maps each message id to its page, so no operation scans.
// Every page but the last is in the search index. The last one changes with each
// message, so it has only a summary record, which a search reads directly.
import {getSearchableText} from '../text/searchWords';
import {
  addIndexedPage,
  removeIndexedPage,
  updateIndexedPage,
} from './searchIndex';

const MAX_PAGE_MESSAGES = 32;
/** JSON length at which a page is closed; far below Android's 2 MB row limit. */
const MAX_PAGE_LENGTH = 64 * 1024;

const createPage = (number, previous) => ({
  number,
  previous,
  next: null,
  searchSlot: null,
  messages: [],
});

const fillsPage = messages =>
  messages.length >= MAX_PAGE_MESSAGES ||
  JSON.stringify(messages).length >= MAX_PAGE_LENGTH;

const getTailName = conversationId => `messages/${conversationId}/tail`;
const getSummaryName = conversationId => `messages/${conversationId}/summary`;
const getPageRecordName = ({conversationId, pageNumber}) =>
  `messages/${conversationId}/page/${pageNumber}`;

/** Returns the PageSummary of each conversation's last page, or null if it has no message. */
export const readLastPageSummaries = (transaction, conversationIds) =>
  transaction.getMany(conversationIds.map(getSummaryName));

/** Reads the page at each `{conversationId, pageNumber}`. */
export const readPages = (transaction, addresses) =>
  transaction.getMany(addresses.map(getPageRecordName));

export const openMessagePages = (transaction, conversationId) => {
  const tailName = getTailName(conversationId);
  const summaryName = getSummaryName(conversationId);
  const getPageName = pageNumber =>
    getPageRecordName({conversationId, pageNumber});
  const getLocatorName = id => `messages/${conversationId}/locator/${id}`;

  const readPage = async number =>
    number ? transaction.get(getPageName(number)) : null;
  const writePage = page => transaction.set(getPageName(page.number), page);

  const summarizePage = ({number, messages}) => ({
    address: {
      conversationId,
      pageNumber: number,
      newestAt: Math.max(...messages.map(({sentAt}) => sentAt)),
    },
    texts: messages.map(getSearchableText),
  });

  const writeAndIndexPage = async page => {
    writePage(page);
    if (page.next) {
      await updateIndexedPage(
        transaction,
        page.searchSlot,
        summarizePage(page),
      );
    } else {
      transaction.set(summaryName, summarizePage(page));
    }
  };

  const unlinkEarlierPage = async ({previous, next, searchSlot}) => {
    await removeIndexedPage(transaction, searchSlot);
    writePage({...(await readPage(next)), previous});
    if (previous) {
      writePage({...(await readPage(previous)), next});
    }
  };

  const unlinkLastPage = async ({previous}) => {
    transaction.set(tailName, previous);
    if (previous) {
      const page = await readPage(previous);
      await removeIndexedPage(transaction, page.searchSlot);
      await writeAndIndexPage({...page, next: null, searchSlot: null});
    } else {
      transaction.remove(summaryName);
    }
  };

  /** Links and returns an empty page. `lastPage` is null in an empty conversation. */
  const appendPage = async lastPage => {
    const page = createPage(
      (lastPage?.number ?? 0) + 1,
      lastPage?.number ?? null,
    );
    if (lastPage) {
      const searchSlot = await addIndexedPage(
        transaction,
        summarizePage(lastPage),
      );
      writePage({...lastPage, next: page.number, searchSlot});
    }
    transaction.set(tailName, page.number);
    return page;
  };

  /** Messages that no longer fit in `page` move to the start of the next one. */
  const insertMessages = async ({page, index}, inserted) => {
    const messages = [
      ...page.messages.slice(0, index),
      ...inserted,
      ...page.messages.slice(index),
    ];
    const overflow = [];
    while (fillsPage(messages.slice(0, -1))) {
      overflow.unshift(messages.pop());
    }
    inserted.forEach(({id}) =>
      transaction.set(getLocatorName(id), page.number),
    );
    const updatedPage = {...page, messages};
    await writeAndIndexPage(updatedPage);
    if (overflow.length > 0) {
      const nextPage =
        (await readPage(page.next)) ?? (await appendPage(updatedPage));
      await insertMessages({page: nextPage, index: 0}, overflow);
    }
  };

  return {
    readPage,
    writePage,
    appendPage,
    insertMessages,
    readLastPage: async () => readPage(await transaction.get(tailName)),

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

    removeMessage: async ({page, index}) => {
      transaction.remove(getLocatorName(page.messages[index].id));
      if (page.messages.length === 1) {
        transaction.remove(getPageName(page.number));
        await (page.next ? unlinkEarlierPage(page) : unlinkLastPage(page));
      } else {
        await writeAndIndexPage({
          ...page,
          messages: page.messages.filter((_, other) => other !== index),
        });
      }
    },
  };
};

import {DAY_MS} from '../durations';

/**
 * @typedef {object} Attachment The `attachment` field of a message.
 * @property {string} id The id of its StoredFile.
 * @property {string} name
 * @property {string} mime
 * @property {number} sizeBytes
 * @property {number} [width]
 * @property {number} [height]
 * @property {number} [durationSeconds]
 * @property {number[]} [waveform]
 * @property {'ready'|'pending'|'paused'|'failed'|'corrupt'|'expired'|'withdrawn'} status
 *   Of this phone's copy.
 *
 * @typedef {object} AttachmentRecord Kept outside the message, so that its page
 *   stays small and the key never reaches the screens.
 * @property {import('../services/files/fileService').StoredFile} file
 * @property {string} name
 * @property {string} [thumbnail]
 */

/** A conversation's index has a page for each week, so an insert does not grow with the history. */
const PAGE_DURATION_MS = 7 * DAY_MS;

const getRecordName = attachmentId => `attachments/${attachmentId}`;
const getIndexName = conversationId => `attachmentIndex/${conversationId}`;
const getPageName = (conversationId, week) =>
  `${getIndexName(conversationId)}/${week}`;

const updateList = async (transaction, name, getItems) => {
  const items = getItems((await transaction.get(name)) ?? []);
  transaction.set(name, items.length > 0 ? items : null);
  return items;
};

const updateIndex = async (
  transaction,
  {conversationId, arrivedAt},
  getEntries,
) => {
  const week = Math.floor(arrivedAt / PAGE_DURATION_MS);
  const entries = await updateList(
    transaction,
    getPageName(conversationId, week),
    getEntries,
  );
  await updateList(transaction, getIndexName(conversationId), weeks =>
    entries.length > 0
      ? [...new Set([...weeks, week])]
      : weeks.filter(other => other !== week),
  );
};

/** @returns {Promise<?AttachmentRecord>} */
export const readAttachmentRecord = (transaction, attachmentId) =>
  transaction.get(getRecordName(attachmentId));

export const writeAttachmentRecord = (transaction, record) =>
  transaction.set(getRecordName(record.file.id), record);

export const removeAttachmentRecord = (transaction, attachmentId) =>
  transaction.remove(getRecordName(attachmentId));

/** `nextMessageId` names the attachment that follows `message` in the chat, if one overtook it. */
export const addToAttachmentIndex = (transaction, message, nextMessageId) =>
  updateIndex(transaction, message, entries => {
    const nextIndex = entries.findIndex(
      ({messageId}) => messageId === nextMessageId,
    );
    const index = nextIndex === -1 ? entries.length : nextIndex;
    return [
      ...entries.slice(0, index),
      {
        messageId: message.id,
        attachmentId: message.attachment.id,
        kind: message.kind,
      },
      ...entries.slice(index),
    ];
  });

export const removeFromAttachmentIndex = (transaction, message) =>
  updateIndex(transaction, message, entries =>
    entries.filter(({messageId}) => messageId !== message.id),
  );

/** Resolves with `[{messageId, attachmentId, kind}]`, oldest first, for each of `conversationIds`. */
export const readAttachmentIndexes = async (transaction, conversationIds) => {
  const weekLists = await transaction.getMany(
    conversationIds.map(getIndexName),
  );
  const pageNameLists = conversationIds.map((id, index) =>
    (weekLists[index] ?? []).map(week => getPageName(id, week)),
  );
  const pages = await transaction.getMany(pageNameLists.flat());
  return pageNameLists.map(names => pages.splice(0, names.length).flat());
};

export const readAttachmentIndex = async (transaction, conversationId) =>
  (await readAttachmentIndexes(transaction, [conversationId]))[0];

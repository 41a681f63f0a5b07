import {openCollection} from './collection';

/**
 * @typedef {object} AssistantTurn Turns alternate: each question is followed by its answer.
 * @property {string} id
 * @property {'user'|'assistant'} role
 * @property {string} text
 * @property {?{file: object, width: number, height: number}} image `file` is a StoredFile.
 * @property {number} createdAt
 * @property {'complete'|'truncated'|'stopped'|'failed'} [status] Of an answer.
 * @property {?string} [errorCode] Of a failed answer.
 */

export const openAssistantRepository = store =>
  openCollection(store, 'assistantTurns');

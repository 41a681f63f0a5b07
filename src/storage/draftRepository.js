import {openCollection} from './collection';

/**
 * @typedef {object} Draft
 * @property {string} id The conversation's id.
 * @property {string} text
 * @property {?object} quote The message being replied to.
 */

export const openDraftRepository = store => openCollection(store, 'drafts');

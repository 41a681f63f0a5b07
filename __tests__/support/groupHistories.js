import {
  createEmptyHistory,
  extendHistory,
} from '../../src/services/groups/history';
import {
  deriveGroupId,
  hashOperation,
} from '../../src/services/groups/operations';

export const listOperations = history =>
  history.nodes.map(({operation}) => operation);

/** Builds histories of unsigned operations, whose member ids are plain names. */
export const createHistoryBuilder = sodium => ({
  create: (authorId, memberIds, nonce = '') => {
    const operation = {
      authorId,
      parents: [],
      change: {type: 'create', nonce, title: 'Trip', memberIds},
    };
    const groupId = deriveGroupId(hashOperation(sodium, operation));
    return extendHistory(sodium, createEmptyHistory(groupId), [operation]);
  },

  /** Each step is `[authorId, change]`. */
  append: (history, ...steps) =>
    steps.reduce(
      (previous, [authorId, change]) =>
        extendHistory(sodium, previous, [
          {authorId, parents: previous.heads, change},
        ]),
      history,
    ),

  merge: (history, ...others) =>
    extendHistory(sodium, history, others.flatMap(listOperations)),
});

export const CHANGES = {
  rename: title => ({type: 'rename', title}),
  add: (...memberIds) => ({type: 'add', memberIds}),
  remove: memberId => ({type: 'remove', memberId}),
  promote: memberId => ({type: 'promote', memberId}),
  leave: () => ({type: 'leave'}),
};

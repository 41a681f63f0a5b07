import {createEmitter} from '../../async/emitter';

/** The progress of running transfers, in whole percent by attachment id, so that screens render at most 100 times. */
export const createTransferProgress = () => {
  const changed = createEmitter();
  const percentages = new Map();
  return {
    report: (attachmentId, fraction) => {
      const percentage = Math.floor(fraction * 100);
      if (percentages.get(attachmentId) !== percentage) {
        percentages.set(attachmentId, percentage);
        changed.emit();
      }
    },
    clear: attachmentId => {
      if (percentages.delete(attachmentId)) {
        changed.emit();
      }
    },
    getPercentages: () => Object.fromEntries(percentages),
    subscribe: changed.subscribe,
  };
};

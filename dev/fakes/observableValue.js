import {createEmitter} from '../../src/async/emitter';

/** Device state that a test or the preview sets, and a fake reports to the app. */
export const createObservableValue = initialValue => {
  const changed = createEmitter();
  let value = initialValue;
  return {
    get: () => value,
    set: nextValue => {
      if (JSON.stringify(nextValue) !== JSON.stringify(value)) {
        value = nextValue;
        changed.emit(value);
      }
    },
    subscribe: changed.subscribe,
  };
};

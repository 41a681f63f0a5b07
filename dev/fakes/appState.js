import {createObservableValue} from './observableValue';

export const createFakeAppState = () => {
  const isForeground = createObservableValue(true);
  return {
    isForeground: isForeground.get,
    subscribe: isForeground.subscribe,

    setForeground: isForeground.set,
  };
};

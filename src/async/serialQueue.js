/** Returns a function that runs async tasks one at a time, in call order. */
export const createSerialQueue = () => {
  let tail = Promise.resolve();
  return task => {
    const result = tail.then(task);
    // The caller handles a rejection through `result`.
    tail = result.catch(() => {});
    return result;
  };
};

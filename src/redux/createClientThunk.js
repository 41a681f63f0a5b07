/** Turns `(client, ...args) => result` into a thunk creator that also works while signed out. */
export const createClientThunk =
  callClient =>
  (...args) =>
  (dispatch, getState, client) =>
    callClient(client, ...args);

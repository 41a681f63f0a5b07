/**
 * Turns `(services, ...args) => result` into a thunk creator. The thunk does
 * nothing after a sign-out, when a closing screen can still dispatch it.
 */
export const createServiceThunk =
  callService =>
  (...args) =>
  (dispatch, getState, client) =>
    client.services ? callService(client.services, ...args) : undefined;

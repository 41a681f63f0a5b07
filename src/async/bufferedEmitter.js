/** An event with one listener. Events that precede the listener are delivered when it subscribes. */
export const createBufferedEmitter = () => {
  const bufferedEvents = [];
  let listener = null;
  return {
    emit: event => (listener ? listener(event) : bufferedEvents.push(event)),
    subscribe: nextListener => {
      listener = nextListener;
      bufferedEvents.splice(0).forEach(event => nextListener(event));
      return () => {
        listener = null;
      };
    },
  };
};

/** Chromium logs a warning when a connecting socket is closed, so this one closes once it is open. */
export const createBrowserWebSocket = url => {
  const socket = new WebSocket(url);
  const closeSocket = socket.close.bind(socket);
  socket.close = () => {
    if (socket.readyState === WebSocket.CONNECTING) {
      socket.addEventListener('open', () => closeSocket());
    } else {
      closeSocket();
    }
  };
  // Chromium also logs a send on a socket that the internet switch is closing.
  const sendData = socket.send.bind(socket);
  socket.send = data => socket.readyState === WebSocket.OPEN && sendData(data);
  return socket;
};

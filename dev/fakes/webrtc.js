/**
 * Real peer connections behind two switches for the Direct route. Calls use no
 * data channel, so neither switch affects them.
 */
export const createFakeWebrtc = ({
  createPeerConnection,
  network,
  isDirectEnabled = false,
}) => {
  const switches = {isDirectEnabled, isDroppingMessages: false};
  const openDataChannels = new Set();

  const closeDataChannels = () =>
    openDataChannels.forEach(dataChannel => dataChannel.close());
  network.subscribe(({isOnline}) => !isOnline && closeDataChannels());

  const interceptDataChannel = dataChannel => {
    const sendMessage = dataChannel.send.bind(dataChannel);
    dataChannel.send = message => {
      if (!switches.isDroppingMessages) {
        sendMessage(message);
      }
    };
    openDataChannels.add(dataChannel);
    dataChannel.addEventListener('close', () =>
      openDataChannels.delete(dataChannel),
    );
    return dataChannel;
  };

  return {
    createPeerConnection: configuration => {
      const connection = createPeerConnection(configuration);
      const createDataChannel = connection.createDataChannel.bind(connection);
      connection.createDataChannel = (label, options) => {
        if (!switches.isDirectEnabled) {
          throw new Error('data channels are disabled by setDirectEnabled');
        }
        return interceptDataChannel(createDataChannel(label, options));
      };
      return connection;
    },

    /** With false, open data channels close and `createDataChannel` throws. */
    setDirectEnabled: isEnabled => {
      switches.isDirectEnabled = isEnabled;
      if (!isEnabled) {
        closeDataChannels();
      }
    },
    /** With true, data channels stay open and discard what this phone sends. */
    setDroppingMessages: isDropping => {
      switches.isDroppingMessages = isDropping;
    },
  };
};

import {RTCPeerConnection} from 'react-native-webrtc';

/**
 * @typedef {object} IceServer
 * @property {string[]} urls
 * @property {string} [username]
 * @property {string} [credential]
 *
 * @typedef {object} Webrtc
 * @property {(configuration: {iceServers: IceServer[], iceTransportPolicy?: 'all'|'relay'}) => RTCPeerConnection} createPeerConnection
 *   Returns a W3C peer connection, which takes descriptions and candidates as
 *   plain objects. It and `createDataChannel` throw when the system refuses.
 */

/** @returns {Webrtc} */
export const createWebrtc = () => ({
  createPeerConnection: configuration =>
    new RTCPeerConnection({
      ...configuration,
      // The constructor modifies each entry of `iceServers`.
      iceServers: configuration.iceServers.map(server => ({...server})),
    }),
});

import {RTCPeerConnection} from 'node-datachannel/polyfill';

import {createFakeWebrtc} from '../fakes/webrtc';

/** Peer connections on node-datachannel, which has data channels and no media. */
export const createNodeWebrtc = ({bindAddress = '127.0.0.1', ...options}) =>
  createFakeWebrtc({
    ...options,
    createPeerConnection: configuration =>
      new RTCPeerConnection({...configuration, bindAddress}),
  });

import {createWebrtc} from '../../src/native/webrtc';

jest.mock('react-native-webrtc', () => ({
  // Like the library's constructor, it modifies the entries that it is given.
  RTCPeerConnection: jest.fn(configuration => {
    configuration.iceServers.forEach(server => {
      server.urls = server.urls.map(url => url.toLowerCase());
    });
    return {configuration};
  }),
}));

test('passes the transport policy to the library', () => {
  const {configuration} = createWebrtc().createPeerConnection({
    iceServers: [],
    iceTransportPolicy: 'relay',
  });

  expect(configuration.iceTransportPolicy).toBe('relay');
});

test("leaves the caller's ICE servers unchanged", () => {
  const iceServers = [{urls: ['stun:Turn.Example']}];

  createWebrtc().createPeerConnection({iceServers});

  expect(iceServers).toEqual([{urls: ['stun:Turn.Example']}]);
});

import {waitUntil} from '../../dev/waitUntil';

/** Makes the page's newest peer connection available as `window.peerConnection`. */
export const exposePeerConnection = ({page}) =>
  page.evaluate(() => {
    const {webrtc} = window.phone.platform;
    const {createPeerConnection} = webrtc;
    webrtc.createPeerConnection = configuration => {
      window.peerConnection = createPeerConnection(configuration);
      return window.peerConnection;
    };
  });

/** Resolves with the RTP payload bytes received so far, as `{audio, video}`. */
export const getReceivedBytes = ({page}) =>
  page.evaluate(async () => {
    const byteCounts = {audio: 0, video: 0};
    const report = await window.peerConnection?.getStats();
    report?.forEach(({type, kind, bytesReceived}) => {
      if (type === 'inbound-rtp') {
        byteCounts[kind] += bytesReceived;
      }
    });
    return byteCounts;
  });

/** Resolves once each phone has received more audio and more video than it has now. */
export const waitForMediaFlow = (...phones) =>
  Promise.all(
    phones.map(async phone => {
      const initial = await getReceivedBytes(phone);
      await waitUntil(async () => {
        const {audio, video} = await getReceivedBytes(phone);
        return audio > initial.audio && video > initial.video;
      });
    }),
  );

export const getCallScreen = ({page}) =>
  page.getByRole('dialog', {name: 'Call', exact: true});

export const toggleSwitch = ({page}, name) =>
  page.getByRole('switch', {name}).click();

const MEDIA_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 10;

/** Adds the newest call's `peerConnection`, and `getReceivedBytes`, to the page's `window`. */
export const exposePeerConnection = ({page}) =>
  page.evaluate(() => {
    const {webrtc} = window.phone.platform;
    const {createPeerConnection} = webrtc;
    webrtc.createPeerConnection = configuration => {
      const connection = createPeerConnection(configuration);
      // The Direct route's connections receive no track.
      connection.addEventListener('track', () => {
        window.peerConnection = connection;
      });
      return connection;
    };
    window.getReceivedBytes = async () => {
      const byteCounts = {audio: 0, video: 0};
      const report = await window.peerConnection?.getStats();
      report?.forEach(({type, kind, bytesReceived}) => {
        if (type === 'inbound-rtp') {
          byteCounts[kind] += bytesReceived;
        }
      });
      return byteCounts;
    };
  });

/** Resolves with the RTP payload bytes received so far, as `{audio, video}`. */
export const getReceivedBytes = ({page}) =>
  page.evaluate(() => window.getReceivedBytes());

/**
 * Resolves with the Unix milliseconds at which the RTP payload received for each kind in
 * `byteCounts` exceeded its value. It polls inside the page, so the time has no automation latency.
 */
export const waitForBytesAbove = ({page}, byteCounts) =>
  page.evaluate(
    async ({thresholds, timeoutMs, intervalMs}) => {
      const deadline = Date.now() + timeoutMs;
      while (Date.now() < deadline) {
        const received = await window.getReceivedBytes();
        if (thresholds.every(([kind, count]) => received[kind] > count)) {
          return Date.now();
        }
        await new Promise(resolve => setTimeout(resolve, intervalMs));
      }
      throw new Error(`byteCounts were not exceeded in ${timeoutMs} ms`);
    },
    {
      thresholds: Object.entries(byteCounts),
      timeoutMs: MEDIA_TIMEOUT_MS,
      intervalMs: POLL_INTERVAL_MS,
    },
  );

/** Resolves once each phone has received more audio and more video than it has now. */
export const waitForMediaFlow = (...phones) =>
  Promise.all(
    phones.map(async phone =>
      waitForBytesAbove(phone, await getReceivedBytes(phone)),
    ),
  );

export const getCallScreen = ({page}) =>
  page.getByRole('dialog', {name: 'Call', exact: true});

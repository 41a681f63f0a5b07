import {waitUntil} from '../../dev/waitUntil';

export const enableDirect = (...phones) =>
  Promise.all(
    phones.map(phone =>
      phone.run(({platform}) => platform.webrtc.setDirectEnabled(true)),
    ),
  );

export const waitForRoute = (phone, peer, expectedRoute) =>
  waitUntil(
    async () =>
      (await phone.run(
        ({services}, id) => services.router.getRoute(id),
        peer.id,
      )) === expectedRoute,
  );

/** Opens a Direct link between two contacts, in Node or in Chromium. */
export const connectDirectly = async (first, second) => {
  await enableDirect(first, second);
  await waitForRoute(first, second, 'relay');
  await waitForRoute(second, first, 'relay');
  await first.run(({services}, id) => services.direct.tryNow(id), second.id);
  await waitForRoute(first, second, 'direct');
  await waitForRoute(second, first, 'direct');
};

export const waitForDirectState = (phone, peer, expectedState) =>
  waitUntil(() => phone.services.direct.getStates()[peer.id] === expectedState);

/** Returns a function that lists the `{type, body}` of the signals that a Node phone sends from now on. */
export const recordSignals = phone => {
  const {mock} = jest.spyOn(phone.services.signals, 'send');
  return () => mock.calls.map(([, signal]) => signal);
};

/** Discards the next signal of a Node phone, and resolves once it has. */
export const dropNextSignal = phone => {
  const {mock} = jest
    .spyOn(phone.services.signals, 'send')
    .mockResolvedValueOnce(true);
  return waitUntil(() => mock.calls.length > 0);
};

/** Makes every address of a Node phone's peers unusable, as a firewall does. */
export const ignoreRemoteCandidates = ({platform: {webrtc}}) => {
  const {createPeerConnection} = webrtc;
  webrtc.createPeerConnection = configuration =>
    Object.assign(createPeerConnection(configuration), {
      addIceCandidate: async () => {},
    });
};

/** Counts every envelope that the server has stored, including those since acknowledged. */
export const countRelayedEnvelopes = async backend => {
  const [{sum}] = await backend.query(
    'SELECT sum(last_sequence) FROM mailboxes',
  );
  return Number(sum);
};

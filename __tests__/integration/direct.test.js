import {randomUUID} from 'node:crypto';

import {waitUntil} from '../../dev/waitUntil';
import {COOLDOWN_MS, REPROBE_DELAY_MS} from '../../src/transport/direct/direct';
import {DIRECT_TIMEOUT_MS} from '../../src/transport/direct/directAttempt';
import {DIRECT_SIGNALS} from '../../src/transport/direct/directSignals';
import {ACK_TIMEOUT_MS} from '../../src/transport/link/peerLink';
import {
  connectDirectly,
  countRelayedEnvelopes,
  dropNextSignal,
  enableDirect,
  ignoreRemoteCandidates,
  recordSignals,
  waitForDirectState,
  waitForRoute,
} from '../support/direct';
import {
  deliverText,
  getContact,
  listTexts,
  scanCode,
  waitForEmptyOutboxes,
  waitForMessage,
  waitForRelay,
} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones();
let alice, bob;

beforeEach(async () => {
  ({alice, bob} = await context.createContacts());
  await enableDirect(alice, bob);
});

const openChat = (phone, peer) =>
  phone.services.conversations.setActiveId(peer.id);
const getDirectState = () => alice.services.direct.getStates()[bob.id];

describe('connecting', () => {
  test('messages cross a data channel, and no envelope reaches the server', async () => {
    await connectDirectly(alice, bob);
    const countBefore = await countRelayedEnvelopes(context.backend);

    const question = await deliverText(alice, bob, 'Are you there?');
    const reply = await deliverText(bob, alice, 'Yes');
    await waitForEmptyOutboxes(alice, bob);

    expect([question.route, reply.route]).toEqual(['direct', 'direct']);
    expect(await countRelayedEnvelopes(context.backend)).toEqual(countBefore);
  });

  test('opening a chat opens a link', async () => {
    openChat(alice, bob);

    await waitForRoute(bob, alice, 'direct');
    expect((await deliverText(bob, alice, 'hi')).route).toBe('direct');
  });

  test('a message sent with no link takes the relay, and opens a link for the next', async () => {
    const first = await deliverText(alice, bob, 'first');
    await waitForRoute(alice, bob, 'direct');
    const second = await deliverText(alice, bob, 'second');

    expect([first.route, second.route]).toEqual(['relay', 'direct']);
  });

  test('crossed probes open one link', async () => {
    openChat(alice, bob);
    openChat(bob, alice);

    await waitForRoute(alice, bob, 'direct');
    await waitForRoute(bob, alice, 'direct');
    expect(alice.services.links.list()).toHaveLength(1);
    expect(bob.services.links.list()).toHaveLength(1);
  });

  test("a contact's probe opens a link although this phone's own probe was lost", async () => {
    const [winner, loser] = alice.id < bob.id ? [alice, bob] : [bob, alice];
    const probeLost = dropNextSignal(winner);
    openChat(winner, loser);
    await probeLost;

    await connectDirectly(loser, winner);

    expect(getDirectState()).toBe('connected');
  });

  test('a probe that is repeated late does not close its link', async () => {
    const listSignals = recordSignals(alice);
    await connectDirectly(alice, bob);
    const link = bob.services.links.find(alice.id, 'direct');
    const [probe] = listSignals();

    await alice.services.signals.send(bob.id, probe);
    await deliverText(alice, bob, 'hi');

    expect(bob.services.links.find(alice.id, 'direct')).toBe(link);
  });

  test('only STUN servers are used', async () => {
    const stunServer = {urls: ['stun:turn.example']};
    jest
      .spyOn(alice.services.iceServers, 'list')
      .mockResolvedValue([stunServer, {urls: ['turn:turn.example']}]);
    const createPeerConnection = jest
      .spyOn(alice.platform.webrtc, 'createPeerConnection')
      .mockImplementation(() => {
        throw new Error('no connection is opened in this test');
      });

    openChat(alice, bob);
    await waitForDirectState(alice, bob, 'unreachable');

    expect(createPeerConnection).toHaveBeenCalledWith({
      iceServers: [stunServer],
    });
  });

  test('a probe with an invalid offer does not prevent a later link', async () => {
    await bob.services.signals.send(alice.id, {
      ...DIRECT_SIGNALS.probe,
      body: {attemptId: randomUUID(), sdp: 'not an offer'},
    });
    await waitForDirectState(alice, bob, 'unreachable');

    await connectDirectly(bob, alice);

    expect(getDirectState()).toBe('connected');
  });

  test('a message to an offline contact does not wait for the attempt', async () => {
    await bob.stop();
    openChat(alice, bob);

    await alice.services.messaging.sendText(bob.id, 'hi');

    await waitForMessage(alice, bob.id, {status: 'sent', route: 'relay'});
    expect(getDirectState()).toBe('connecting');
  });
});

describe('when no address connects', () => {
  beforeEach(async () => {
    [alice, bob].forEach(ignoreRemoteCandidates);
    alice.services.direct.tryNow(bob.id);
    await waitUntil(() => alice.services.router.isDirectAttemptRunning(bob.id));
    await waitUntil(() => bob.services.router.isDirectAttemptRunning(alice.id));
  });

  test('a message waits for the running attempt, then takes the relay', async () => {
    const {id} = await alice.services.messaging.sendText(bob.id, 'hi');
    bob.platform.clock.advance(DIRECT_TIMEOUT_MS);
    // Alice's receipt for this was enqueued after her message, and overtakes it.
    await deliverText(bob, alice, 'hello');
    expect(await listTexts(bob, alice.id)).toEqual(['hello']);

    alice.platform.clock.advance(DIRECT_TIMEOUT_MS);

    await waitForMessage(bob, alice.id, {id, route: 'relay'});
  });

  test('Direct is skipped after the timeout', () => {
    alice.platform.clock.advance(DIRECT_TIMEOUT_MS);

    openChat(alice, bob);

    expect(getDirectState()).toBe('unreachable');
  });

  test('an open chat tries Direct again after the cooldown', () => {
    openChat(alice, bob);
    alice.platform.clock.advance(DIRECT_TIMEOUT_MS);

    alice.platform.clock.advance(COOLDOWN_MS);
    alice.platform.clock.advance(REPROBE_DELAY_MS);

    expect(getDirectState()).toBe('connecting');
  });

  test('Direct is tried again on another network', async () => {
    alice.platform.clock.advance(DIRECT_TIMEOUT_MS);
    openChat(alice, bob);

    alice.platform.network.setState({networkId: 'office'});
    await waitForRelay(alice);

    expect(getDirectState()).toBe('connecting');
  });
});

describe('when the link is silently dead', () => {
  const waitForEnvelopeFrame = (phone, peer) => {
    const link = phone.services.links.find(peer.id, 'direct');
    const {mock} = jest.spyOn(link, 'sendEnvelopes');
    return waitUntil(() => mock.calls.length > 0);
  };

  beforeEach(() => connectDirectly(alice, bob));

  test('a lost envelope arrives by relay', async () => {
    alice.platform.webrtc.setDroppingMessages(true);
    const frameSent = waitForEnvelopeFrame(alice, bob);
    await alice.services.messaging.sendText(bob.id, 'hi');
    await frameSent;

    alice.platform.clock.advance(ACK_TIMEOUT_MS);

    const message = await waitForMessage(bob, alice.id, {body: 'hi'});
    expect(message.route).toBe('relay');
  });

  test('the receipt for a relayed envelope does not try the dead link', async () => {
    alice.platform.webrtc.setDroppingMessages(true);
    const bobLink = bob.services.links.find(alice.id, 'direct');
    const sendEnvelopes = jest.spyOn(bobLink, 'sendEnvelopes');
    const frameSent = waitForEnvelopeFrame(alice, bob);
    await alice.services.messaging.sendText(bob.id, 'hi');
    await frameSent;

    [bob, alice].forEach(({platform}) =>
      platform.clock.advance(ACK_TIMEOUT_MS),
    );

    await waitForMessage(alice, bob.id, {status: 'delivered', route: 'relay'});
    expect(sendEnvelopes).not.toHaveBeenCalled();
  });

  test('a lost acknowledgement gives one message, with the route that carried it', async () => {
    bob.platform.webrtc.setDroppingMessages(true);
    const receiptSent = waitForEnvelopeFrame(bob, alice);
    await alice.services.messaging.sendText(bob.id, 'hi');
    await receiptSent;

    alice.platform.clock.advance(ACK_TIMEOUT_MS);
    await waitUntil(
      () => alice.services.outbox.listWaitingRecipientIds().length === 0,
    );
    bob.platform.clock.advance(ACK_TIMEOUT_MS);

    await waitForMessage(alice, bob.id, {status: 'delivered', route: 'direct'});
    await waitForEmptyOutboxes(alice, bob);
    expect(await listTexts(bob, alice.id)).toEqual(['hi']);
  });
});

describe('IP addresses', () => {
  /** Resolves once `peer` has handled a probe of `phone`, which the relay forwards ahead of a later message. */
  const probePeer = async (phone, peer) => {
    const listSignals = recordSignals(phone);
    phone.services.direct.tryNow(peer.id);
    await waitUntil(() => listSignals().length > 0);
    await deliverText(phone, peer, 'hi');
    return listSignals();
  };

  test('an unanswered probe reveals none', async () => {
    await bob.client.updateSettings({hideIpAddress: true});

    const signals = await probePeer(alice, bob);

    expect(signals).toMatchObject([{type: 'direct.probe'}]);
    expect(signals[0].body.sdp).not.toMatch(
      /candidate:|c=IN IP. (?!0\.0\.0\.0)/,
    );
  });

  test('a person whose request is not accepted gets no answer', async () => {
    const carol = await context.createPhone('Carol');
    await enableDirect(carol);
    await scanCode(carol, bob);
    await waitUntil(() => getContact(bob, carol)?.relation === 'request');
    const listSignals = recordSignals(bob);

    await probePeer(carol, bob);
    openChat(bob, carol);

    expect(bob.services.direct.getStates()).toEqual({});
    expect(listSignals()).toEqual([]);
  });

  test('"Hide my IP address" neither answers nor probes', async () => {
    await bob.client.updateSettings({hideIpAddress: true});
    const listSignals = recordSignals(bob);

    await probePeer(alice, bob);
    await deliverText(bob, alice, 'hello');

    expect(bob.services.direct.getStates()).toEqual({});
    expect(listSignals()).toEqual([]);
  });

  test('"Hide my IP address" closes an open link', async () => {
    await connectDirectly(alice, bob);

    await alice.client.updateSettings({hideIpAddress: true});

    expect((await deliverText(alice, bob, 'hi')).route).toBe('relay');
  });
});

import {createFakeClock} from '../../dev/fakes/clock';
import {waitUntil} from '../../dev/waitUntil';
import {DAY_MS, SECOND_MS} from '../../src/durations';
import {RING_TIMEOUT_MS} from '../../src/services/calls/callState';
import {
  connectCall,
  createCallingContacts,
  createCallingPhone,
  getCall,
  hangUp,
  initiateCall,
  listCallRecords,
  listOpenTrackKinds,
  ringPhone,
  waitForCall,
  waitForCallRecord,
  waitForNotification,
  waitUntilConnected,
} from '../support/calls';
import {
  connectPhones,
  listMessages,
  scanCode,
  waitForEmptyOutboxes,
  waitForMessage,
  waitForRelay,
} from '../support/phones';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones();

/** Resolves once `phone` has finished handling its next signal. */
const waitForNextSignal = async phone => {
  const receive = jest.spyOn(phone.services.signals, 'receive');
  await (
    await waitUntil(() => receive.mock.results[0])
  ).value;
};

test('the callee plays the ringtone and the caller plays ringback', async () => {
  const {alice, bob} = await createCallingContacts(context);

  await ringPhone(alice, bob);

  expect([...bob.platform.callAudio.playing]).toEqual(['ringtone']);
  expect(alice.platform.callAudio.playing).toContain('ringback');
});

test('a ringing phone opens no microphone, camera or peer connection', async () => {
  const {alice, bob} = await createCallingContacts(context);

  await ringPhone(alice, bob, 'video');

  expect(await listOpenTrackKinds(bob)).toEqual([]);
  expect(bob.platform.webrtc.connections).toEqual([]);
});

test("the caller cannot accept on the callee's behalf", async () => {
  const {alice, bob} = await createCallingContacts(context);
  await ringPhone(alice, bob);

  await alice.services.signals.send(bob.id, {
    event: 'call.ice',
    type: 'callFrame',
    body: {
      callId: (await getCall(alice)).id,
      firstIndex: 0,
      receivedCount: 0,
      messages: [
        {type: 'accept'},
        {type: 'offer', sdp: 'initial'},
        {type: 'mediaState', isMuted: true, isCameraOn: false},
      ],
    },
  });

  expect((await waitForCall(bob, {isRemoteMuted: true})).state).toBe('ringing');
  expect(bob.platform.webrtc.connections).toEqual([]);
});

test('an unanswered call ends after 45 s and leaves one missed call', async () => {
  const {alice, bob} = await createCallingContacts(context);
  await ringPhone(alice, bob);

  alice.platform.clock.advance(RING_TIMEOUT_MS);

  await waitForCallRecord(alice, 'ended');
  await waitForEmptyOutboxes(alice);
  await waitForNotification(bob, 'Missed voice call');
  expect(await listMessages(bob, alice.id)).toMatchObject([
    {event: {type: 'call', state: 'missed'}},
  ]);
  expect(bob.platform.notifications.alerts).toHaveLength(1);
});

test('a declined call is declined on both phones', async () => {
  const {alice, bob} = await createCallingContacts(context);
  await ringPhone(alice, bob);

  await hangUp(bob);

  expect((await waitForCallRecord(alice, 'declined')).direction).toBe('out');
  expect((await waitForCallRecord(bob, 'declined')).isUnseen).toBe(false);
});

test('when both call at once, one call connects', async () => {
  const {alice, bob} = await createCallingContacts(context);

  await Promise.all([initiateCall(alice, bob), initiateCall(bob, alice)]);

  const [aliceCall] = await waitUntilConnected(alice, bob);
  await hangUp(alice);
  for (const phone of [alice, bob]) {
    await waitForCallRecord(phone, 'ended');
    expect(await listCallRecords(phone)).toMatchObject([{id: aliceCall.id}]);
  }
});

test('an offline callee causes no ringback, and sees a missed call on return', async () => {
  const {alice, bob} = await createCallingContacts(context);
  bob.setOnline(false);
  await initiateCall(alice, bob, 'video');
  alice.platform.clock.advance(RING_TIMEOUT_MS);
  await waitForCallRecord(alice, 'ended');

  bob.setOnline(true);

  await waitForNotification(bob, 'Missed video call');
  expect(alice.platform.callAudio.history).not.toContain('ringback');
  expect(await listCallRecords(bob)).toMatchObject([{state: 'missed'}]);
});

test('a callee who comes online during the call rings', async () => {
  const {alice, bob} = await createCallingContacts(context);
  await bob.stop();
  await initiateCall(alice, bob);

  await bob.restart();
  await waitForRelay(bob);
  // The caller repeats the invitation at this interval.
  alice.platform.clock.advance(2 * SECOND_MS);

  expect((await waitForCall(bob, {state: 'ringing'})).contactId).toBe(alice.id);
});

test.each([DAY_MS, -DAY_MS])(
  "a call rings when the callee's clock differs by %i ms",
  async offsetMs => {
    const alice = await createCallingPhone(context, 'Alice');
    const bob = await createCallingPhone(context, 'Bob', {
      clock: createFakeClock(offsetMs),
    });
    await connectPhones(alice, bob);

    await ringPhone(alice, bob);

    expect((await getCall(bob)).state).toBe('ringing');
  },
);

test('a second caller gets busy, and the first call continues', async () => {
  const {alice, bob} = await createCallingContacts(context);
  const carol = await createCallingPhone(context, 'Carol');
  await connectPhones(carol, bob);
  await connectCall(alice, bob);

  await initiateCall(carol, bob);

  await waitForCall(carol, {state: 'busy'});
  expect(carol.platform.callAudio.history).toContain('busyTone');
  expect((await waitForCallRecord(bob, 'missed')).conversationId).toBe(
    carol.id,
  );
  expect((await getCall(bob)).state).toBe('connected');
});

test('a blocked contact does not ring', async () => {
  const {alice, bob} = await createCallingContacts(context);
  await bob.services.contacts.block(alice.id);

  await Promise.all([waitForNextSignal(bob), initiateCall(alice, bob)]);

  expect(await getCall(bob)).toBeNull();
});

test('a contact request neither rings nor leaves a missed call', async () => {
  const alice = await createCallingPhone(context, 'Alice');
  const bob = await createCallingPhone(context, 'Bob');
  await scanCode(alice, bob);
  await waitForEmptyOutboxes(alice);

  await Promise.all([waitForNextSignal(bob), initiateCall(alice, bob)]);
  await hangUp(alice);

  await waitForCallRecord(alice, 'ended');
  await waitForEmptyOutboxes(alice);
  expect(bob.platform.callAudio.history).toEqual([]);
  expect(await listCallRecords(bob)).toEqual([]);
});

test('a pending key change blocks calling', async () => {
  const {alice, bob} = await createCallingContacts(context);
  await context.createPhone('Bob', {email: bob.email});
  await alice.services.pins.refresh([bob.id]);

  await expect(initiateCall(alice, bob)).rejects.toMatchObject({
    code: 'key_changed',
  });
});

test('a call with no route is refused at once', async () => {
  const {alice, bob} = await createCallingContacts(context);
  alice.setOnline(false);

  await expect(initiateCall(alice, bob)).rejects.toMatchObject({
    code: 'call_unreachable',
  });
});

test('a caller that restarts during the ringing ends the call for the callee', async () => {
  const {alice, bob} = await createCallingContacts(context);
  await ringPhone(alice, bob);

  await alice.restart();

  const entry = await waitForMessage(bob, alice.id, {kind: 'system'});
  expect(entry.event.state).toBe('missed');
  expect(await listCallRecords(alice)).toMatchObject([{state: 'failed'}]);
});

import {waitUntil} from '../../dev/waitUntil';
import {CONNECT_TIMEOUT_MS} from '../../src/services/calls/callState';
import {
  connectCall,
  createCallingContacts,
  getCall,
  hangUp,
  initiateCall,
  listCallRecords,
  listOpenTrackKinds,
  missCall,
  ringPhone,
  waitForCall,
  waitForCallRecord,
  waitUntilConnected,
} from '../support/calls';
import {setUpPhones} from '../support/setUpPhones';
import {joinWifi, waitForLanLink} from '../support/wifi';

const context = setUpPhones();

const getConnection = phone => phone.platform.webrtc.connections.at(-1);

const getSentTrack = (phone, kind) =>
  getConnection(phone)
    .getTransceivers()
    .find(({receiver}) => receiver.track.kind === kind).sender.track;

const createConnectedCall = async media => {
  const {alice, bob} = await createCallingContacts(context);
  await connectCall(alice, bob, media);
  return {alice, bob};
};

test('mute disables the sent audio and shows on the other phone', async () => {
  const {alice, bob} = await createConnectedCall();

  alice.services.calls.setMuted(true);

  expect(getSentTrack(alice, 'audio').enabled).toBe(false);
  await waitForCall(bob, {isRemoteMuted: true});
});

test('a camera can be turned on during a voice call', async () => {
  const {alice, bob} = await createConnectedCall();

  await alice.services.calls.setCameraOn(true);

  await waitForCall(bob, {isRemoteCameraOn: true});
  expect(getSentTrack(alice, 'video').isFrontCamera).toBe(true);
});

describe('flipping the camera', () => {
  const createCallWithCamera = async () => {
    const {alice} = await createConnectedCall('video');
    const track = await waitUntil(() => getSentTrack(alice, 'video'));
    return {alice, track};
  };

  test('switches the sent track to the rear camera and back', async () => {
    const {alice, track} = await createCallWithCamera();

    alice.services.calls.setFrontCamera(false);
    await waitUntil(() => !track.isFrontCamera);
    alice.services.calls.setFrontCamera(true);
    await waitUntil(() => track.isFrontCamera);

    expect(getSentTrack(alice, 'video')).toBe(track);
  });

  test('persists when the camera is turned off and on', async () => {
    const {alice} = await createCallWithCamera();
    alice.services.calls.setFrontCamera(false);
    await alice.services.calls.setCameraOn(false);
    await waitUntil(() => getSentTrack(alice, 'video') === null);

    await alice.services.calls.setCameraOn(true);

    const track = await waitUntil(() => getSentTrack(alice, 'video'));
    expect(track.isFrontCamera).toBe(false);
  });

  test('keeps the front camera when the rear camera is unavailable', async () => {
    const {alice} = await createCallWithCamera();
    jest
      .spyOn(alice.platform.mediaCapture, 'switchCamera')
      .mockRejectedValue(new Error('no camera has facingMode environment'));

    alice.services.calls.setFrontCamera(false);

    expect(
      await waitForCall(alice, {errorCode: 'camera_unavailable'}),
    ).toMatchObject({isCameraOn: true, isFrontCamera: true});
  });
});

test.each([
  ['it is turned off', phone => phone.services.calls.setCameraOn(false)],
  ['the app is hidden', phone => phone.platform.appState.setForeground(false)],
])('the camera is released when %s', async (_, stopCamera) => {
  const {alice, bob} = await createConnectedCall('video');
  await waitForCall(bob, {isRemoteCameraOn: true});

  await stopCamera(alice);

  await waitForCall(bob, {isRemoteCameraOn: false});
  expect(await listOpenTrackKinds(alice)).toEqual(['audio']);
});

test.each([
  ['hanging up', ({alice}) => hangUp(alice)],
  ['the peer hanging up', ({bob}) => hangUp(bob)],
  ['blocking', ({alice, bob}) => alice.services.contacts.block(bob.id)],
  ['stopping the client', ({alice}) => alice.stop()],
])('%s releases every device', async (_, endCall) => {
  const {alice, bob} = await createConnectedCall('video');

  await endCall({alice, bob});

  await waitUntil(() => getConnection(alice).connectionState === 'closed');
  expect(await listOpenTrackKinds(alice)).toEqual([]);
  expect([...alice.platform.callAudio.playing]).toEqual([]);
  expect(alice.platform.keyguard.isShownWhenLocked).toBe(false);
});

test('a microphone that opens after the hang-up is released', async () => {
  const {alice, bob} = await createCallingContacts(context);
  const {mediaCapture} = alice.platform;
  const {openMicrophone} = mediaCapture;
  mediaCapture.openMicrophone = async () => {
    await hangUp(alice);
    return openMicrophone();
  };

  await initiateCall(alice, bob);

  await waitForCallRecord(alice, 'ended');
  expect(await listOpenTrackKinds(alice)).toEqual([]);
});

test('a denied microphone keeps an incoming call ringing', async () => {
  const {alice, bob} = await createCallingContacts(context);
  bob.platform.permissions.setStatus('microphone', 'denied');
  await ringPhone(alice, bob);

  await bob.services.calls.accept();

  expect(await getCall(bob)).toMatchObject({
    state: 'ringing',
    errorCode: 'microphone_denied',
  });
});

test('a denied camera leaves a video call with audio', async () => {
  const {alice, bob} = await createCallingContacts(context);
  bob.platform.permissions.setStatus('camera', 'denied');

  await connectCall(alice, bob, 'video');

  expect((await getCall(bob)).errorCode).toBe('camera_denied');
  expect(await listOpenTrackKinds(bob)).toEqual(['audio']);
});

test('an unavailable microphone fails the call with its reason', async () => {
  const {alice, bob} = await createCallingContacts(context);
  alice.platform.mediaCapture.unavailableKinds.add('audio');

  await initiateCall(alice, bob);

  const call = await waitForCall(alice, {state: 'failed'});
  expect(call.errorCode).toBe('microphone_unavailable');
});

test('an Accept that is sent while offline arrives after reconnecting', async () => {
  const {alice, bob} = await createCallingContacts(context);
  await ringPhone(alice, bob);
  bob.setOnline(false);
  await bob.services.calls.accept();
  await waitUntil(() => getConnection(bob));

  bob.setOnline(true);

  const [aliceCall, bobCall] = await waitUntilConnected(alice, bob);
  expect(aliceCall.id).toBe(bobCall.id);
});

test.each(['alice', 'bob'])(
  "a change of %s's network restarts ICE",
  async name => {
    const phones = await createConnectedCall();

    phones[name].platform.network.setState({networkId: 'cellular'});

    await waitUntil(
      () => getConnection(phones.bob).remoteDescription.sdp === 'restart',
    );
    expect((await getCall(phones[name])).state).toBe('connected');
  },
);

test('an interruption that lasts 30 s fails the call', async () => {
  const {alice} = await createConnectedCall();
  alice.setOnline(false);
  getConnection(alice).setConnectionState('disconnected');

  alice.platform.clock.advance(CONNECT_TIMEOUT_MS);

  expect((await getCall(alice)).state).toBe('failed');
});

test('with hideIpAddress and no TURN server, the call fails before any candidate exists', async () => {
  const {alice, bob} = await createCallingContacts(context);
  await bob.client.updateSettings({hideIpAddress: true});
  await ringPhone(alice, bob);

  await bob.services.calls.accept();

  await waitForCall(bob, {errorCode: 'call_relay_unavailable'});
  expect(bob.platform.webrtc.connections).toEqual([]);
});

test('with hideIpAddress, a LAN call reveals only private addresses', async () => {
  const {alice, bob} = await createCallingContacts(context);
  await bob.client.updateSettings({hideIpAddress: true});
  await joinWifi(alice, bob);
  await waitForLanLink(alice, bob);

  await connectCall(alice, bob);

  expect(getConnection(alice).remoteCandidates).toEqual([
    expect.stringContaining(' 192.168.1.20 '),
  ]);
});

test('the call screen is not minimized while the phone stays locked', async () => {
  const {bob} = await createConnectedCall();
  bob.platform.keyguard.isLocked = true;

  await bob.services.calls.setMinimized(true);

  expect((await getCall(bob)).isMinimized).toBe(false);
});

test('deleting a contact during a call leaves no record of it', async () => {
  const {alice, bob} = await createConnectedCall();

  await alice.services.contacts.remove(bob.id);

  await waitUntil(async () => (await listCallRecords(alice)).length === 0);
  expect(alice.services.storage.conversations.get(bob.id)).toBeNull();
});

test('deleting a contact whose chat is already deleted removes their calls', async () => {
  const {alice, bob} = await createCallingContacts(context);
  await missCall(alice, bob);
  await waitForCallRecord(alice, 'ended');
  await alice.services.conversations.remove(bob.id);

  await alice.services.contacts.remove(bob.id);

  await waitUntil(async () => (await listCallRecords(alice)).length === 0);
});

import {randomUUID} from 'node:crypto';

import {createFakeMediaWebrtc} from '../../../dev/fakes/mediaPeerConnection';
import {PAYLOAD_VERSION} from '../../../src/transport/payloads';
import {setUpOfflinePhone} from '../../support/offlinePhone';

/** A version byte and zeros: a message that parses. */
const CIPHERTEXT = Buffer.from([1, ...Buffer.alloc(64)]).toString('base64');

const context = setUpOfflinePhone(() => ({webrtc: createFakeMediaWebrtc()}));

const receiveInvitation = async phone => {
  const {storage, sessions, signals} = phone.services;
  const caller = storage.contacts.get(await phone.addContact('Maya'));
  jest.spyOn(sessions, 'decrypt').mockResolvedValue(
    JSON.stringify({
      version: PAYLOAD_VERSION,
      signal: 'callInvite',
      body: {callId: randomUUID(), media: 'voice'},
    }),
  );
  await signals.receive('relay', {
    fromDeviceId: caller.certificate.deviceId,
    ciphertext: CIPHERTEXT,
  });
};

test('accepting requests headset access before the audio session starts', async () => {
  const {phone} = context;
  const {callAudio} = phone.platform;
  callAudio.requestHeadsetAccess = async () => callAudio.history.push('prompt');
  await receiveInvitation(phone);

  await phone.services.calls.accept();

  expect(callAudio.history).toEqual(['ringtone', 'prompt', 'session']);
});

test('a call that rings while the recorder starts stops the recording', async () => {
  const {phone} = context;
  phone.platform.audio.startRecording = async () => {
    await receiveInvitation(phone);
    return {stop: async () => {}};
  };

  const recording = await phone.services.voiceRecorder.startRecording();

  expect(recording.isStopped()).toBe(true);
});

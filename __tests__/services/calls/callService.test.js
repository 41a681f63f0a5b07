import {createFakeMediaWebrtc} from '../../../dev/fakes/mediaPeerConnection';
import {receiveInvitation} from '../../support/incomingSignals';
import {setUpOfflinePhone} from '../../support/offlinePhone';

const context = setUpOfflinePhone(() => ({webrtc: createFakeMediaWebrtc()}));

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

import {sendSampleVoice} from '../../dev/media/samples';
import {MINUTE_MS, SECOND_MS} from '../../src/durations';
import {MAX_VOICE_SECONDS} from '../../src/limits';
import {waitForAttachment} from '../support/attachments';
import {createCallingContacts, ringPhone} from '../support/calls';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones();

describe('recording', () => {
  test("the recipient gets a waveform of the microphone's levels", async () => {
    const {alice, bob} = await context.createContacts();
    const recording = await alice.services.voiceRecorder.startRecording();
    alice.platform.clock.advance(2 * SECOND_MS);
    const item = await recording.finish();

    const [message] = await alice.services.attachments.send(bob.id, [item]);

    const {waveform} = (await waitForAttachment(bob, message)).attachment;
    expect(waveform).toEqual(item.waveform);
    expect(Math.max(...waveform)).toBe(Math.max(...recording.getLevels()));
  });

  test('the microphone stops at 10 minutes', async () => {
    const alice = await context.createPhone('Alice');
    const recording = await alice.services.voiceRecorder.startRecording();

    alice.platform.clock.advance(10 * MINUTE_MS);

    expect(recording.isStopped()).toBe(true);
    expect((await recording.finish()).durationSeconds).toBe(MAX_VOICE_SECONDS);
  });

  test('leaving the app stops the microphone and keeps the recording', async () => {
    const alice = await context.createPhone('Alice');
    const recording = await alice.services.voiceRecorder.startRecording();

    alice.platform.appState.setForeground(false);

    expect(recording.isStopped()).toBe(true);
    expect((await recording.finish()).sizeBytes).toBeGreaterThan(0);
  });

  test('a call stops the microphone and prevents another recording', async () => {
    const {alice, bob} = await createCallingContacts(context);
    const {voiceRecorder} = alice.services;
    const recording = await voiceRecorder.startRecording();

    await ringPhone(bob, alice);

    expect(recording.isStopped()).toBe(true);
    await expect(voiceRecorder.startRecording()).rejects.toMatchObject({
      code: 'audio_in_call',
    });
  });
});

describe('playback', () => {
  const startPlayback = async () => {
    const {alice, bob} = await context.createContacts();
    const {services, platform} = alice;
    const message = await sendSampleVoice(services, bob.id, 5);
    await services.voicePlayer.play(message);
    return {
      services,
      player: services.voicePlayer,
      audio: platform.audio,
      message,
    };
  };

  test('a paused message resumes at its position', async () => {
    const {player, audio, message} = await startPlayback();
    await player.seek(message, 3);
    await player.pause();

    await player.play(message);

    expect(audio.listPlayers()).toMatchObject([{positionSeconds: 3}]);
  });

  test('the next message replaces the first, at the chosen speed', async () => {
    const {services, player, audio, message} = await startPlayback();
    await player.cycleSpeed();

    await player.play(
      await sendSampleVoice(services, message.conversationId, 2),
    );

    expect(audio.listPlayers()).toMatchObject([{speed: 1.5}]);
  });

  test('the end of the message releases the player', async () => {
    const {player, audio} = await startPlayback();

    await audio.listPlayers()[0].finish();

    expect(audio.listPlayers()).toEqual([]);
    expect(player.getPlayback().messageId).toBeNull();
  });

  test('deleting the message stops it', async () => {
    const {services, audio, message} = await startPlayback();

    await services.messaging.deleteForMe(message.conversationId, message.id);

    expect(audio.listPlayers()).toEqual([]);
  });
});

import {createAudio} from '../../src/native/audio';

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn(),
  addPlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  startRecorder: jest.fn(),
  startPlayer: jest.fn(),
  seekToPlayer: jest.fn(),
};
jest.mock('react-native-nitro-sound', () => ({createSound: () => mockSound}));

test('a recording reports the metered level', async () => {
  const onLevel = jest.fn();
  await createAudio().startRecording('/cache/a.m4a', onLevel);

  mockSound.addRecordBackListener.mock.lastCall[0]({currentMetering: -20});

  expect(mockSound.startRecorder).toHaveBeenCalledWith(
    '/cache/a.m4a',
    expect.any(Object),
    true,
  );
  expect(onLevel).toHaveBeenCalledWith(-20);
});

test("a player's positions are converted between seconds and milliseconds", async () => {
  const onPosition = jest.fn();
  const player = await createAudio().startPlayback('/cache/a.m4a', {
    onPosition,
  });

  mockSound.addPlayBackListener.mock.lastCall[0]({currentPosition: 1500});
  await player.seek(2);

  expect(onPosition).toHaveBeenCalledWith(1.5);
  expect(mockSound.seekToPlayer).toHaveBeenCalledWith(2000);
});

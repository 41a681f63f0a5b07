import {MediaStream, mediaDevices} from 'react-native-webrtc';

import {createMediaCapture} from '../../src/native/mediaCapture';

jest.mock('react-native-webrtc', () => ({
  MediaStream: jest.fn(tracks => ({
    getTracks: () => tracks,
    toURL: () => 'stream',
    release: jest.fn(),
  })),
  mediaDevices: {getUserMedia: jest.fn()},
}));

const createTrack = () => ({stop: jest.fn(), release: jest.fn()});

test('opening a device frees its stream and keeps its track', async () => {
  const track = createTrack();
  const stream = new MediaStream([track]);
  mediaDevices.getUserMedia.mockResolvedValue(stream);

  expect(await createMediaCapture().openMicrophone()).toBe(track);
  expect(stream.release).toHaveBeenCalledWith(false);
});

test("a track's stream is released before the track", () => {
  const mediaCapture = createMediaCapture();
  const track = createTrack();
  mediaCapture.createStreamUrl(track);
  const stream = MediaStream.mock.results.at(-1).value;

  mediaCapture.releaseTrack(track);

  expect(stream.release.mock.invocationCallOrder[0]).toBeLessThan(
    track.release.mock.invocationCallOrder[0],
  );
});

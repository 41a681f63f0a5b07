import {CLIP_LOCATION, readSampleClip} from '../../../dev/media/samples';
import {
  LOCATION,
  encodeBox,
  encodeMp4,
  encodeWebm,
  setUpOriginals,
} from '../../support/photosAndVideos';

const TRACK_TYPES = {video: 1, subtitle: 17};
const DATA = `frame1${LOCATION}sound1frame2`;
const ERASED_DATA = DATA.replace(LOCATION, '\0'.repeat(LOCATION.length));
const PLAYBACK_TRACKS = {vide: ['frame1', 'frame2'], soun: ['sound1']};

const {prepareOriginal, readPrepared} = setUpOriginals();

const readPreparedText = async (name, bytes) =>
  (await readPrepared({name, bytes})).toString('latin1');

test('an MP4 loses its location tag', async () => {
  const {name, bytes} = readSampleClip();

  expect(await readPreparedText(name, bytes)).not.toContain(CLIP_LOCATION);
});

describe.each(['meta', 'camm', 'text', 'sbtl'])(
  'an MP4 with a %s track',
  handlerType => {
    const bytes = encodeMp4(DATA, {
      ...PLAYBACK_TRACKS,
      [handlerType]: [LOCATION],
    });

    test("loses only that track's samples", async () => {
      expect(await readPreparedText('Ride.mp4', bytes)).toContain(ERASED_DATA);
    });

    test('no longer lists the track', async () => {
      expect(await readPreparedText('Ride.mp4', bytes)).not.toContain(
        handlerType,
      );
    });
  },
);

test('an MP4 loses the data that belongs to no track', async () => {
  const bytes = encodeMp4(DATA, PLAYBACK_TRACKS);

  expect(await readPreparedText('Dashcam.mp4', bytes)).toContain(ERASED_DATA);
});

test('a WebM keeps its frames, and its tags become a Void element', async () => {
  const text = await readPreparedText(
    'Ride.webm',
    encodeWebm(TRACK_TYPES.video),
  );

  expect(text.slice(text.indexOf('frame'))).toBe(
    `frame\xec\x10\0\0\x0d${'\0'.repeat(LOCATION.length)}`,
  );
});

test.each([
  [
    'a fragmented MP4 with a metadata track',
    'Ride.mp4',
    Buffer.concat([encodeMp4('', {vide: [], meta: []}), encodeBox('moof')]),
  ],
  [
    'a Matroska file with a subtitle track',
    'Ride.mkv',
    encodeWebm(TRACK_TYPES.subtitle),
  ],
  ['an AVI file', 'Ride.avi', Buffer.from(`RIFF\0\0\0\0AVI ${LOCATION}`)],
])('%s is refused', async (_, name, bytes) => {
  await expect(prepareOriginal({name, bytes})).rejects.toMatchObject({
    code: 'media_unsupported',
  });
});

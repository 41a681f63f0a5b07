import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {createMediaPicker} from '../../src/native/mediaPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const DOCUMENT = {
  uri: 'content://documents/1',
  name: 'Trail map.pdf',
  type: 'application/pdf',
  size: 10,
};
const picker = createMediaPicker();

beforeEach(() => jest.resetAllMocks());

test('a library asset becomes a path', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [
      {
        uri: 'file:///cache/My%20clip.mov',
        fileName: 'My clip.mov',
        type: 'video/quicktime',
      },
    ],
  });

  expect(
    await picker.pickFromLibrary({mediaType: 'mixed', maxCount: 2}),
  ).toEqual([
    {path: '/cache/My clip.mov', name: 'My clip.mov', mime: 'video/quicktime'},
  ]);
});

test('a cancelled camera returns no file', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await picker.captureWithCamera({mediaType: 'photo'})).toEqual([]);
});

test('a cancelled document picker returns no file', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await picker.pickDocuments({maxBytes: 10})).toEqual([]);
});

test('a missing camera has its own code', async () => {
  launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});

  await expect(
    picker.captureWithCamera({mediaType: 'photo'}),
  ).rejects.toMatchObject({code: 'camera_unavailable'});
});

test('a document is copied, so the original is never changed', async () => {
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/1/Trail%20map.pdf'},
  ]);

  expect(await picker.pickDocuments({maxBytes: 10})).toEqual([
    {
      path: '/cache/1/Trail map.pdf',
      name: 'Trail map.pdf',
      mime: 'application/pdf',
    },
  ]);
});

test('a document over the limit is refused before it is copied', async () => {
  pick.mockResolvedValue([DOCUMENT]);

  await expect(picker.pickDocuments({maxBytes: 9})).rejects.toMatchObject({
    code: 'file_too_large',
  });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

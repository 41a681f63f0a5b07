import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {saveDocuments} from '@react-native-documents/picker';
import {viewDocument} from '@react-native-documents/viewer';
import {Platform} from 'react-native';

import {createFileExport} from '../../src/native/fileExport';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {saveAsset: jest.fn()},
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  saveDocuments: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: {UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE'},
  viewDocument: jest.fn(),
}));
jest.mock('react-native-share', () => ({}));

const FILE = {path: '/cache/1/Route.gpx', mime: 'application/gpx+xml'};
const PHOTO = {path: '/cache/2/Lake view.jpg', mime: 'image/jpeg'};
const VIDEO = {path: '/cache/3/Clip.3gp', mime: 'video/3gpp'};
const fileExport = createFileExport();

beforeEach(() => {
  CameraRoll.saveAsset.mockResolvedValue(null);
  saveDocuments.mockResolvedValue([{error: null}]);
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['photo', PHOTO, 'file:///cache/2/Lake%20view.jpg'],
  ['video', VIDEO, 'file:///cache/3/Clip.3gp'],
])('a %s is saved to the photo library', async (type, file, expectedUri) => {
  expect(await fileExport.save(file)).toBe('library');
  expect(CameraRoll.saveAsset).toHaveBeenLastCalledWith(expectedUri, {type});
});

test('a document is saved through the save dialog', async () => {
  expect(await fileExport.save(FILE)).toBe('files');
});

test('a format that the library refuses is saved through the save dialog', async () => {
  CameraRoll.saveAsset.mockRejectedValue({code: 'E_UNABLE_TO_SAVE'});

  expect(await fileExport.save(VIDEO)).toBe('files');
});

test('Android 9 saves a photo through the save dialog', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);

  expect(await fileExport.save(PHOTO)).toBe('files');
});

test('denied access to the photo library has its own code', async () => {
  CameraRoll.saveAsset.mockRejectedValue({code: 'E_PHOTO_LIBRARY_AUTH_DENIED'});

  await expect(fileExport.save(PHOTO)).rejects.toMatchObject({
    code: 'photo_library_denied',
  });
});

test('a type that no app opens has its own code', async () => {
  viewDocument.mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

  await expect(fileExport.open(FILE)).rejects.toMatchObject({
    code: 'no_viewer',
  });
});

test('a cancelled save resolves with null', async () => {
  saveDocuments.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await fileExport.save(FILE)).toBeNull();
});

test('a save that could not write rejects', async () => {
  saveDocuments.mockResolvedValue([{error: 'ENOSPC'}]);

  await expect(fileExport.save(FILE)).rejects.toMatchObject({
    code: 'storage_failed',
  });
});

import {saveDocuments} from '@react-native-documents/picker';
import {viewDocument} from '@react-native-documents/viewer';

import {createFileExport} from '../../src/native/fileExport';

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
const fileExport = createFileExport();

test('a type that no app opens has its own code', async () => {
  viewDocument.mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

  await expect(fileExport.open(FILE)).rejects.toMatchObject({
    code: 'no_viewer',
  });
});

test('a cancelled save resolves with false', async () => {
  saveDocuments.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await fileExport.save(FILE)).toBe(false);
});

test('a save that could not write rejects', async () => {
  saveDocuments.mockResolvedValue([{error: 'ENOSPC'}]);

  await expect(fileExport.save(FILE)).rejects.toMatchObject({
    code: 'storage_failed',
  });
});

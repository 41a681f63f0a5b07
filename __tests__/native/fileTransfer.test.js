import {downloadFile, stopDownload} from '@dr.pogodin/react-native-fs';

import {createApi} from '../../src/api/createApi';
import {downloadBlob} from '../../src/api/generated/sdk.gen';
import {createFileTransfer} from '../../src/native/fileTransfer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
}));

const JOB_ID = 7;
const api = createApi({
  platform: {config: {serverUrl: 'https://lanyard.example'}, network: {}},
  getToken: () => 'token',
});

const runDownload = (getResult, signal) => {
  downloadFile.mockImplementation(() => ({
    jobId: JOB_ID,
    promise: getResult(),
  }));
  return api.call(downloadBlob, {
    path: {id: 'blob-id'},
    headers: {Range: 'bytes=0-9'},
    adapter: createFileTransfer().createDownloadAdapter('/cache/range'),
    responseType: 'json',
    signal,
  });
};

test('a download carries the token and the range', async () => {
  await runDownload(async () => ({statusCode: 206}));

  expect(downloadFile.mock.lastCall[0]).toMatchObject({
    fromUrl: 'https://lanyard.example/blobs/blob-id',
    toFile: '/cache/range',
    headers: {Authorization: 'Bearer token', Range: 'bytes=0-9'},
  });
});

test("a refusal has the server's code", async () => {
  const body = JSON.stringify({
    code: 'not_found',
    message: 'blob does not exist',
  });

  await expect(
    runDownload(async () => ({statusCode: 404, body})),
  ).rejects.toMatchObject({code: 'not_found'});
});

test('a lost connection is reported as offline', async () => {
  await expect(
    runDownload(() => Promise.reject(new Error('connection reset'))),
  ).rejects.toMatchObject({code: 'offline'});
});

test('an abort stops a download that never settles', async () => {
  const controller = new AbortController();

  const result = runDownload(
    () => new Promise(() => setTimeout(() => controller.abort())),
    controller.signal,
  );

  await expect(result).rejects.toMatchObject({code: 'cancelled'});
  expect(stopDownload).toHaveBeenCalledWith(JOB_ID);
});

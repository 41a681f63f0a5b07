import {AppError} from '../../AppError';
import {countChunks} from '../../crypto/fileCipher';
import {SECOND_MS} from '../../durations';

/** Enough to keep a link busy. Text can wait behind this many chunks in the socket's buffer. */
const MAX_PENDING_REQUESTS = 3;
const CHUNK_TIMEOUT_MS = 30 * SECOND_MS;

/** A silent link answers no request, and the next route must not wait for its timeout. */
const rejectOnAbort = (promise, signal) =>
  new Promise((resolve, reject) => {
    const handleAbort = () =>
      reject(new AppError('cancelled', 'download was aborted'));
    if (signal.aborted) {
      handleAbort();
    }
    signal.addEventListener('abort', handleAbort);
    promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });

/** Fetches the missing chunks of `file` over a peer link. Rejects with `not_offered` if the peer declines. */
export const pullChunks = async ({files, link, file}, {signal, onProgress}) => {
  const chunkCount = countChunks(file.sizeBytes);
  const responses = [];

  const requestChunk = index => {
    const response = link.sendRequest(
      {type: 'chunkRequest', blobId: file.blobId, index},
      CHUNK_TIMEOUT_MS,
    );
    // After one failure the later responses are never awaited.
    response.catch(() => {});
    responses.push(response);
  };

  for (
    let index = await files.countStoredChunks(file);
    index < chunkCount;
    index += 1
  ) {
    onProgress(index / chunkCount);
    while (
      responses.length < Math.min(MAX_PENDING_REQUESTS, chunkCount - index)
    ) {
      requestChunk(index + responses.length);
    }
    const {body} = await rejectOnAbort(responses.shift(), signal);
    if (body.length === 0) {
      throw new AppError('not_offered', `peer declined chunk ${index}`);
    }
    await files.writeChunk(file, index, body);
  }
};

import {AppError} from '../../AppError';
import {createAnswer} from '../../api/generated/sdk.gen';
import {zAnswerEvent} from '../../api/generated/zod.gen';
import {SECOND_MS} from '../../durations';
import {parseJson} from '../../text/json';

/** The server sends a heartbeat every 10 s. The rest is time to upload an image. */
export const IDLE_TIMEOUT_MS = 45 * SECOND_MS;

/** Returns a function that takes each part of a response and returns the events that it completes. */
export const createEventDecoder = () => {
  let partialLine = '';
  return text => {
    const lines = (partialLine + text).split('\n');
    partialLine = lines.pop();
    return lines.map(line => parseJson(line, zAnswerEvent)).filter(Boolean);
  };
};

/**
 * Passes each part of the answer to `onDelta`, and resolves with `{isTruncated}`.
 * Rejects with an AppError: `cancelled` if `scope` closes first.
 */
export const streamAnswer = async ({platform, api, scope, prompt, onDelta}) => {
  const controller = new AbortController();
  const decodeEvents = createEventDecoder();
  let lastEvent = null;
  let hasTimedOut = false;
  let cancelIdleTimer = null;

  const restartIdleTimer = () => {
    cancelIdleTimer?.();
    cancelIdleTimer = scope.setTimeout(() => {
      hasTimedOut = true;
      controller.abort();
    }, IDLE_TIMEOUT_MS);
  };

  const handleText = text => {
    restartIdleTimer();
    for (const event of decodeEvents(text)) {
      lastEvent = event;
      if (event.type === 'delta') {
        onDelta(event.text);
      }
    }
  };

  scope.addCleanup(() => controller.abort());
  restartIdleTimer();
  try {
    await api.call(createAnswer, {
      body: prompt,
      // With the generated 'blob', axios would not parse the JSON of an error.
      responseType: undefined,
      signal: controller.signal,
      adapter: platform.textStream.createAdapter(handleText),
    });
  } catch (error) {
    throw hasTimedOut
      ? new AppError('timeout', `no data arrived for ${IDLE_TIMEOUT_MS} ms`)
      : error;
  }
  if (lastEvent?.type !== 'done') {
    throw new AppError(
      lastEvent?.code ?? 'interrupted',
      'answer ended without a done event',
    );
  }
  return lastEvent;
};

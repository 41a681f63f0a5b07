import {AppError} from '../../AppError';
import {createEmitter} from '../../async/emitter';
import {generateId} from '../../crypto/encoding';
import {MAX_MESSAGE_LENGTH} from '../../limits';
import {isWithinLength} from '../../text/schemas';
import {openAssistantHistory} from './assistantHistory';
import {buildPrompt, decryptImage, readImageBytes} from './prompt';
import {streamAnswer} from './streamAnswer';

/** Vision models scale a larger image down, and this stays under the server's 2 MiB. */
export const QUESTION_IMAGE_OPTIONS = {
  maxSide: 1280,
  quality: 80,
  format: 'jpeg',
};
/** Batches the deltas of a fast model into fewer renders. */
const UPDATE_INTERVAL_MS = 60;

export const isValidQuestion = ({text, image}) =>
  (text.trim() !== '' || Boolean(image)) &&
  isWithinLength(text.trim(), MAX_MESSAGE_LENGTH);

/** One chat with the operator's model. An answer continues while its screen is closed. */
export const createAssistantService = async services => {
  const {platform, scope, api, files} = services;
  const history = await openAssistantHistory(services);
  const changed = createEmitter();
  /** The answer in progress, as `{id, text, scope}`. Its text is stored when it ends. */
  let pending = null;

  const beginAnswer = id => {
    if (pending) {
      throw new AppError('answer_pending', 'another answer is in progress');
    }
    pending = {id, text: '', scope: scope.createChild()};
    changed.emit();
  };

  const endAnswer = () => {
    pending.scope.close();
    pending = null;
    changed.emit();
  };

  /** Fills `answer.text`, and resolves with the answer's `{status, errorCode}`. */
  const receiveAnswer = async answer => {
    let isUpdateScheduled = false;
    const appendText = text => {
      answer.text += text;
      if (!isUpdateScheduled) {
        isUpdateScheduled = true;
        answer.scope.setTimeout(() => {
          isUpdateScheduled = false;
          changed.emit();
        }, UPDATE_INTERVAL_MS);
      }
    };
    try {
      const {isTruncated} = await streamAnswer({
        platform,
        api,
        scope: answer.scope,
        prompt: await buildPrompt(services, history.turns.list()),
        onDelta: appendText,
      });
      return {status: isTruncated ? 'truncated' : 'complete', errorCode: null};
    } catch (error) {
      if (answer.scope.isClosed()) {
        return {status: 'stopped', errorCode: null};
      }
      if (error instanceof AppError) {
        return {status: 'failed', errorCode: error.code};
      }
      throw error;
    }
  };

  const completeAnswer = async () => {
    try {
      const result = await receiveAnswer(pending);
      const {id, text} = pending;
      if (!scope.isClosed()) {
        // A retry that produced no text keeps the earlier text.
        await history.updateAnswer(id, text ? {...result, text} : result);
      }
    } finally {
      endAnswer();
    }
  };

  const stopAnswer = () => pending?.scope.close();

  return {
    turns: history.turns,
    getPendingAnswer: () => pending && {id: pending.id, text: pending.text},
    /** Calls the listener when the pending answer changes. */
    subscribe: changed.subscribe,

    getImageUri: async turnId =>
      platform.fileSystem.getUri(
        await decryptImage(files, history.turns.get(turnId).image),
      ),

    /** Resolves with a copy of a question's image for `submitQuestion`. The caller discards it. */
    copyImage: async turnId => {
      const {image} = history.turns.get(turnId);
      const path = files.createTemporaryPath('.jpg');
      const bytes = await readImageBytes(services, image);
      await platform.fileSystem.write(path, 0, bytes);
      return {path, width: image.width, height: image.height};
    },

    /**
     * `image` is PreparedMedia made with QUESTION_IMAGE_OPTIONS; the caller discards it.
     * Calls `onStored` once the question is stored, and resolves when its answer
     * has ended. A failure to answer is recorded in the answer's turn.
     */
    submitQuestion: async ({text, image = null}, onStored) => {
      if (!isValidQuestion({text, image})) {
        throw new AppError(
          'invalid_question',
          `question is empty or exceeds ${MAX_MESSAGE_LENGTH} graphemes`,
        );
      }
      beginAnswer(generateId(platform.sodium));
      try {
        await history.addQuestion({
          text: text.trim(),
          media: image,
          answerId: pending.id,
        });
      } catch (error) {
        endAnswer();
        throw error;
      }
      onStored?.();
      await completeAnswer();
    },

    /** Replaces the last answer with a new one. */
    retryAnswer: async () => {
      beginAnswer(history.turns.list().at(-1).id);
      await completeAnswer();
    },

    stopAnswer,

    clearHistory: () => {
      stopAnswer();
      return history.clear();
    },
  };
};

import {encodeUtf8, toBase64} from '../../crypto/encoding';

// The server refuses a history over either limit.
export const MAX_HISTORY_EXCHANGES = 10;
export const MAX_HISTORY_BYTES = 64 * 1024;

/** Returns the newest answered `{question, answer}` pairs of `turns` that fit the limits, oldest first. */
export const selectHistory = turns => {
  const exchanges = [];
  let byteCount = 0;
  for (let index = turns.length - 2; index >= 0; index -= 2) {
    const [question, answer] = turns.slice(index, index + 2);
    if (answer.text === '') {
      continue;
    }
    byteCount += encodeUtf8(question.text + answer.text).length;
    if (
      exchanges.length === MAX_HISTORY_EXCHANGES ||
      byteCount > MAX_HISTORY_BYTES
    ) {
      break;
    }
    exchanges.unshift({question, answer});
  }
  return exchanges;
};

export const decryptImage = (files, image) =>
  files.decrypt(image.file, 'image.jpg');

export const readImageBytes = async ({platform, files}, image) =>
  platform.fileSystem.read(
    await decryptImage(files, image),
    0,
    image.file.sizeBytes,
  );

/** Builds the request for the last question of `turns`. Only the newest image is sent, for follow-up questions. */
export const buildPrompt = async (services, turns) => {
  const history = selectHistory(turns.slice(0, -2));
  const lastQuestion = turns.at(-2);
  const imageTurn = [
    ...history.map(({question}) => question),
    lastQuestion,
  ].findLast(turn => turn.image);

  const image =
    imageTurn &&
    toBase64(
      services.platform.sodium,
      await readImageBytes(services, imageTurn.image),
    );
  const toQuestion = turn => ({
    text: turn.text,
    image: turn === imageTurn ? image : null,
  });

  return {
    history: history.map(({question, answer}) => ({
      question: toQuestion(question),
      answer: answer.text,
    })),
    question: toQuestion(lastQuestion),
  };
};

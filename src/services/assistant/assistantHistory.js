import {generateId} from '../../crypto/encoding';
import {MAX_ASSISTANT_QUESTIONS} from '../../limits';
import {openAssistantRepository} from '../../storage/assistantRepository';

/** What an answer remains if the app exits before it ends. */
const INTERRUPTED_ANSWER = {
  role: 'assistant',
  text: '',
  status: 'failed',
  errorCode: 'interrupted',
};

/** The stored turns, and the encrypted image files that they own. */
export const openAssistantHistory = async ({platform, storage, files}) => {
  const turns = await openAssistantRepository(storage);
  const ownFiles = files.registerOwner({
    listFileIds: () => turns.list().flatMap(({image}) => image?.file.id ?? []),
  });

  const addTurn = (transaction, fields) =>
    turns.put(transaction, {
      id: generateId(platform.sodium),
      createdAt: platform.clock.now(),
      image: null,
      ...fields,
    });

  const removeOldTurns = async retainedCount => {
    const removedTurns = await storage.transact(transaction => {
      const allTurns = turns.list(transaction);
      const oldTurns = allTurns.slice(
        0,
        Math.max(0, allTurns.length - retainedCount),
      );
      oldTurns.forEach(({id}) => turns.remove(transaction, id));
      return oldTurns;
    });
    await Promise.all(
      removedTurns.map(({image}) => image && files.remove(image.file)),
    );
  };

  return {
    turns,

    /** Stores a question with an empty answer. `media` is PreparedMedia or null. */
    addQuestion: async ({text, media, answerId}) => {
      await removeOldTurns(2 * (MAX_ASSISTANT_QUESTIONS - 1));
      await ownFiles.storeCopies(media ? [media.path] : [], ([file]) =>
        storage.transact(transaction => {
          const image = media && {
            file,
            width: media.width,
            height: media.height,
          };
          addTurn(transaction, {role: 'user', text, image});
          addTurn(transaction, {...INTERRUPTED_ANSWER, id: answerId});
        }),
      );
    },

    /** Does nothing if the answer has been removed. */
    updateAnswer: (id, changes) =>
      storage.transact(transaction => turns.update(transaction, id, changes)),

    clear: () => removeOldTurns(0),
  };
};

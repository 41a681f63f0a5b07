import {blockContact, removeContact} from '../../redux/contactsSlice';
import {useFeedback} from '../hooks/useFeedback';
import {useRunAction} from '../hooks/useRunAction';

/** Block and delete, each after a confirmation. Both resolve with whether it happened. */
export const useContactActions = () => {
  const runAction = useRunAction();
  const {confirmAction} = useFeedback();
  const confirmAndRun = async (question, thunk) =>
    (await confirmAction({...question, isDestructive: true})) &&
    runAction(thunk);
  return {
    confirmBlock: (id, name) =>
      confirmAndRun(
        {
          title: `Block ${name}?`,
          message:
            "Their messages, calls and posts won't reach you. They won't be told.",
          confirmLabel: 'Block',
        },
        blockContact(id, name),
      ),
    confirmDelete: (id, name) =>
      confirmAndRun(
        {
          title: `Delete ${name}?`,
          message: 'Your chat with them is deleted from this phone too.',
          confirmLabel: 'Delete',
        },
        removeContact(id),
      ),
  };
};

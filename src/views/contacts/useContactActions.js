import {blockContact, removeContact} from '../../redux/contactsSlice';
import {useConfirmAndRun} from '../hooks/useConfirmAndRun';

/** Block and delete, each after a confirmation. Both resolve with whether it happened. */
export const useContactActions = () => {
  const confirmAndRun = useConfirmAndRun();
  return {
    confirmBlock: (id, name) =>
      confirmAndRun(
        {
          title: `Block ${name}?`,
          message:
            "Their messages, calls and posts won't reach you. They won't be told.",
          confirmLabel: 'Block',
          isDestructive: true,
        },
        blockContact(id, name),
      ),
    confirmDelete: (id, name) =>
      confirmAndRun(
        {
          title: `Delete ${name}?`,
          message: 'Your chat with them is deleted from this phone too.',
          confirmLabel: 'Delete',
          isDestructive: true,
        },
        removeContact(id),
      ),
  };
};

import {useState} from 'react';

import {
  acceptContactRequest,
  addContactFromDirectory,
} from '../../redux/contactsSlice';
import Button from '../components/Button';
import {useFeedback} from '../hooks/useFeedback';
import {useRunAction} from '../hooks/useRunAction';

const ACTIONS_BY_RELATION = {
  request: {
    icon: 'account-check',
    label: 'Accept request',
    createThunk: acceptContactRequest,
  },
  none: {
    icon: 'account-plus',
    label: 'Add Contact',
    createThunk: addContactFromDirectory,
  },
};

/** For a `contact` whose relation is not `accepted`. */
const AddContactButton = ({contact}) => {
  const runAction = useRunAction();
  const {showToast} = useFeedback();
  const [isAdding, setIsAdding] = useState(false);
  const {createThunk, ...buttonProps} = ACTIONS_BY_RELATION[contact.relation];

  const addContact = async () => {
    setIsAdding(true);
    if (await runAction(createThunk(contact.id))) {
      showToast('Contact added');
    }
    setIsAdding(false);
  };

  return <Button isBusy={isAdding} onPress={addContact} {...buttonProps} />;
};

export default AddContactButton;

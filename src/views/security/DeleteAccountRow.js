import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {deleteAccount} from '../../redux/accountSlice';
import Dialog from '../components/Dialog';
import ErrorText from '../components/ErrorText';
import Row from '../components/Row';
import {getErrorText} from '../format/errorText';

const ERROR_TEXTS = {
  offline: 'Deleting your account needs internet. Nothing was deleted.',
  deletion_unconfirmed:
    "The connection dropped before Lanyard answered. If your account was deleted, this phone is erased as soon as it's back online.",
};

const DeleteAccountRow = () => {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [error, setError] = useState(null);

  const submitDeletion = async () => {
    setError(null);
    setIsDeleting(true);
    await dispatch(deleteAccount()).catch(setError);
    setIsDeleting(false);
  };

  return (
    <>
      <Row
        isDestructive
        icon="account-remove-outline"
        title="Delete account"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        icon="account-remove-outline"
        tone="error"
        title="Delete your account?"
        message="Your keys, posts and waiting messages are removed from the server. Then all chats, contacts and files on this phone are erased. This can't be undone."
        confirm={{
          label: 'Delete',
          variant: 'destructive',
          isBusy: isDeleting,
          onPress: submitDeletion,
        }}
        onClose={() => !isDeleting && setIsConfirming(false)}
        onHidden={() => setError(null)}>
        {error && <ErrorText>{getErrorText(error, ERROR_TEXTS)}</ErrorText>}
      </Dialog>
    </>
  );
};

export default DeleteAccountRow;

import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {deleteAccount} from '../../redux/accountSlice';
import Dialog from '../components/Dialog';
import ErrorText from '../components/ErrorText';
import Row from '../components/Row';
import {useDescribeError} from '../hooks/useDescribeError';

const ERROR_TEXTS = {
  offline: 'Deleting your account needs internet. Nothing was deleted.',
  deletion_unconfirmed:
    "The connection dropped before Lanyard answered. If your account was deleted, this phone is erased as soon as it's back online.",
};

const DeleteAccountRow = () => {
  const dispatch = useDispatch();
  const describeError = useDescribeError();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorText, setErrorText] = useState(null);

  const submitDeletion = async () => {
    setErrorText(null);
    setIsDeleting(true);
    await dispatch(deleteAccount()).catch(error =>
      setErrorText(describeError(error, ERROR_TEXTS)),
    );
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
        onHidden={() => setErrorText(null)}>
        {errorText && <ErrorText>{errorText}</ErrorText>}
      </Dialog>
    </>
  );
};

export default DeleteAccountRow;

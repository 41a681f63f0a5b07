import {useSelector} from 'react-redux';

import {eraseStore, selectAccount, startClient} from '../../redux/accountSlice';
import Button from '../components/Button';
import {useConfirmAndRun} from '../hooks/useConfirmAndRun';
import {useRunAction} from '../hooks/useRunAction';
import FullScreenError from './FullScreenError';

const UnreadableStoreScreen = () => {
  const runAction = useRunAction();
  const confirmAndRun = useConfirmAndRun();
  const {signOutReason: wipeReason} = useSelector(selectAccount);
  const retryAction = {
    label: 'Try again',
    onPress: () => runAction(startClient()),
  };

  const confirmErase = () =>
    confirmAndRun(
      {
        title: 'Erase and start again?',
        message:
          "Your chats and contacts on this phone will be deleted. This can't be undone.",
        confirmLabel: 'Erase',
        isDestructive: true,
      },
      eraseStore(),
    );

  if (wipeReason) {
    return (
      <FullScreenError
        icon="database-remove-outline"
        tone="warning"
        title="Couldn't finish erasing"
        message="Some of your data may still be on this phone. Restart your phone, then try again."
        action={retryAction}
      />
    );
  }
  return (
    <FullScreenError
      icon="database-lock-outline"
      tone="warning"
      title="Can't open your chats"
      message="Nothing has been deleted. Restart your phone or update Lanyard, then try again."
      action={retryAction}>
      <Button
        variant="text"
        label="Erase and start again"
        onPress={confirmErase}
      />
    </FullScreenError>
  );
};

export default UnreadableStoreScreen;

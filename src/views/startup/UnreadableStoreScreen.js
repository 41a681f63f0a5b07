import {eraseStore, startClient} from '../../redux/accountSlice';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import {useFeedback} from '../hooks/useFeedback';
import {useRunAction} from '../hooks/useRunAction';

const UnreadableStoreScreen = () => {
  const runAction = useRunAction();
  const {confirmAction} = useFeedback();

  const confirmErase = async () => {
    const isConfirmed = await confirmAction({
      title: 'Erase and start again?',
      message:
        "Your chats and contacts on this phone will be deleted. This can't be undone.",
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (isConfirmed) {
      runAction(eraseStore());
    }
  };

  return (
    <EmptyState
      icon="database-lock-outline"
      tone="warning"
      title="Can't open your chats"
      message="Nothing has been deleted. Restart your phone or update Lanyard, then try again."
      action={{label: 'Try again', onPress: () => runAction(startClient())}}>
      <Button
        variant="text"
        label="Erase and start again"
        onPress={confirmErase}
      />
    </EmptyState>
  );
};

export default UnreadableStoreScreen;

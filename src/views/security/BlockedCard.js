import {unblockContact} from '../../redux/contactsSlice';
import {getContactName, getFirstName} from '../../text/names';
import Button from '../components/Button';
import NoticeCard from '../components/NoticeCard';
import {useRunAction} from '../hooks/useRunAction';

const BlockedCard = ({contact}) => {
  const runAction = useRunAction();
  return (
    <NoticeCard
      icon="cancel"
      tone="error"
      title={`You blocked ${getFirstName(getContactName(contact))}`}
      message="Their messages, calls and posts don't reach you.">
      <Button
        variant="tonal"
        label="Unblock"
        onPress={() => runAction(unblockContact(contact.id))}
      />
    </NoticeCard>
  );
};

export default BlockedCard;

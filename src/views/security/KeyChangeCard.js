import {useNavigation} from '@react-navigation/native';

import {acceptKeyChange} from '../../redux/contactsSlice';
import {getContactName, getFirstName} from '../../text/names';
import Button from '../components/Button';
import NoticeCard from '../components/NoticeCard';
import {useRunAction} from '../hooks/useRunAction';

const KeyChangeCard = ({
  contact,
  message = 'This usually means a new phone or a reinstall. Verify or accept it before you send.',
}) => {
  const navigation = useNavigation();
  const runAction = useRunAction();
  return (
    <NoticeCard
      icon="key-alert"
      tone="error"
      title={`${getFirstName(getContactName(contact))}'s encryption key changed`}
      message={message}>
      <Button
        variant="tonal"
        label="Accept"
        onPress={() => runAction(acceptKeyChange(contact.id))}
      />
      <Button
        label="Verify"
        onPress={() =>
          navigation.navigate('SafetyNumber', {contactId: contact.id})
        }
      />
    </NoticeCard>
  );
};

export default KeyChangeCard;

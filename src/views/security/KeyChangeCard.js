import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {acceptKeyChange} from '../../redux/contactsSlice';
import {selectSettings} from '../../redux/settingsSlice';
import {getContactName, getFirstName} from '../../text/names';
import Button from '../components/Button';
import NoticeCard from '../components/NoticeCard';
import {useRunAction} from '../hooks/useRunAction';

const KeyChangeCard = ({contact, message}) => {
  const {keyWarnings} = useSelector(selectSettings);
  const navigation = useNavigation();
  const runAction = useRunAction();
  const advice = keyWarnings
    ? 'Verify or accept it before you send.'
    : 'Your messages already go to the new key.';
  return (
    <NoticeCard
      icon="key-alert"
      tone="error"
      title={`${getFirstName(getContactName(contact))}'s encryption key changed`}
      message={
        message ?? `This usually means a new phone or a reinstall. ${advice}`
      }>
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

import {useNavigation} from '@react-navigation/native';

import {openConversation} from '../../navigation/actions';
import {
  acceptContactRequest,
  addContactFromDirectory,
} from '../../redux/contactsSlice';
import Button from '../components/Button';
import {useRunAction} from '../hooks/useRunAction';
import BlockedCard from './BlockedCard';

/** The main actions for a person, by their relation to the user. */
const ContactShortcuts = ({contact}) => {
  const navigation = useNavigation();
  const runAction = useRunAction();
  if (contact.blocked) {
    return <BlockedCard contact={contact} />;
  }
  if (contact.relation === 'request') {
    return (
      <Button
        icon="account-check"
        label="Accept request"
        onPress={() => runAction(acceptContactRequest(contact.id))}
      />
    );
  }
  if (contact.relation === 'none') {
    return (
      <Button
        icon="account-plus"
        label="Add to contacts"
        onPress={() => runAction(addContactFromDirectory(contact.id))}
      />
    );
  }
  return (
    <Button
      icon="chat"
      label="Message"
      onPress={() => navigation.dispatch(openConversation(contact.id))}
    />
  );
};

export default ContactShortcuts;

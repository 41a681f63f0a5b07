import {useNavigation} from '@react-navigation/native';

import {openConversation} from '../../navigation/actions';
import {
  acceptContactRequest,
  addContactFromDirectory,
} from '../../redux/contactsSlice';
import {useCallActions} from '../calls/useStartCall';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import {useRunAction} from '../hooks/useRunAction';
import BlockedCard from './BlockedCard';
import ShortcutButton from './ShortcutButton';

/** The main actions for a person, by their relation to the user. */
const ContactShortcuts = ({contact}) => {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const callActions = useCallActions(contact.id);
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
    <ButtonRow>
      <ShortcutButton
        icon="chat-outline"
        label="Message"
        onPress={() => navigation.dispatch(openConversation(contact.id))}
      />
      {callActions.map(action => (
        <ShortcutButton key={action.label} {...action} />
      ))}
    </ButtonRow>
  );
};

export default ContactShortcuts;

import {useNavigation} from '@react-navigation/native';

import {openConversation} from '../../navigation/actions';
import {useCallActions} from '../calls/useStartCall';
import ButtonRow from '../components/ButtonRow';
import AddContactButton from '../contacts/AddContactButton';
import BlockedCard from './BlockedCard';
import ShortcutButton from './ShortcutButton';

/** The main actions for a person, by their relation to the user. */
const ContactShortcuts = ({contact}) => {
  const navigation = useNavigation();
  const callActions = useCallActions(contact.id);
  if (contact.blocked) {
    return <BlockedCard contact={contact} />;
  }
  if (contact.relation !== 'accepted') {
    return <AddContactButton contact={contact} />;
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

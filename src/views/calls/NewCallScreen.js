import {useSelector} from 'react-redux';

import {selectActiveContacts} from '../../redux/contactsSlice';
import {getContactName} from '../../text/names';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import ContactList from '../contacts/ContactList';
import {CALL_MEDIA_STYLES} from './callText';
import {useStartCall} from './useStartCall';

const NewCallScreen = ({navigation}) => {
  const contacts = useSelector(selectActiveContacts);
  const startCall = useStartCall();

  const getRowProps = contact => ({
    trailing: Object.entries(CALL_MEDIA_STYLES).map(
      ([media, {icon, label}]) => (
        <IconButton
          key={media}
          icon={icon}
          label={`${label} ${getContactName(contact)}`}
          color="accent"
          onPress={() => startCall(contact.id, media)}
        />
      ),
    ),
  });

  return (
    <Screen isPlain title="New Call">
      {contacts.length === 0 ? (
        <EmptyState
          icon="account-multiple-outline"
          title="Nobody to call yet"
          message="Add a contact by QR code or link first."
          action={{
            label: 'Add Contact',
            icon: 'account-plus',
            onPress: () => navigation.navigate('AddContact'),
          }}
        />
      ) : (
        <ContactList
          sections={[{title: 'Contacts', data: contacts}]}
          getRowProps={getRowProps}
        />
      )}
    </Screen>
  );
};

export default NewCallScreen;

import {useSelector} from 'react-redux';

import {
  selectActiveContacts,
  selectContactRequests,
} from '../../redux/contactsSlice';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import ContactList from './ContactList';

const ContactsScreen = ({navigation}) => {
  const contacts = useSelector(selectActiveContacts);
  const requests = useSelector(selectContactRequests);
  const addContact = {
    icon: 'account-plus',
    label: 'Add Contact',
    onPress: () => navigation.navigate('AddContact'),
  };

  return (
    <Screen
      isTab
      isPlain
      title="Contacts"
      actions={[{...addContact, icon: 'account-plus-outline'}]}>
      {contacts.length + requests.length === 0 ? (
        <EmptyState
          icon="account-multiple-outline"
          title="No contacts yet"
          message="Add someone with a QR code or a link. No phone number needed."
          action={addContact}
        />
      ) : (
        <ContactList
          sections={[
            {title: 'Requests', data: requests},
            {title: 'All contacts', data: contacts},
          ]}
          getRowProps={({id, relation}) => ({
            onPress: () =>
              relation === 'request'
                ? navigation.navigate('Conversation', {conversationId: id})
                : navigation.navigate('ContactDetail', {contactId: id}),
          })}
        />
      )}
    </Screen>
  );
};

export default ContactsScreen;

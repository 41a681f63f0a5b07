import {useSelector} from 'react-redux';

import {
  selectActiveContacts,
  selectContactRequests,
} from '../../redux/contactsSlice';
import {selectLanContacts} from '../../redux/lanSlice';
import EmptyState from '../components/EmptyState';
import RouteBadge from '../components/RouteBadge';
import Screen from '../components/Screen';
import LanStatusRow from '../lan/LanStatusRow';
import ContactList from './ContactList';

const ContactsScreen = ({navigation}) => {
  const contacts = useSelector(selectActiveContacts);
  const requests = useSelector(selectContactRequests);
  const lanContacts = useSelector(selectLanContacts);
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
          header={<LanStatusRow />}
          sections={[
            {title: 'Requests', data: requests},
            {title: 'On this network', data: lanContacts, isLan: true},
            {title: 'All contacts', data: contacts},
          ]}
          getRowProps={({id, relation}, {isLan}) => ({
            ...(isLan && {trailing: <RouteBadge route="lan" />}),
            onPress: () =>
              relation === 'request' || isLan
                ? navigation.navigate('Conversation', {conversationId: id})
                : navigation.navigate('ContactDetail', {contactId: id}),
          })}
        />
      )}
    </Screen>
  );
};

export default ContactsScreen;

import {useCallback} from 'react';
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

const LAN_SECTION_TITLE = 'On this network';

const ContactsScreen = ({navigation}) => {
  const contacts = useSelector(selectActiveContacts);
  const requests = useSelector(selectContactRequests);
  const lanContacts = useSelector(selectLanContacts);
  const addContact = {
    icon: 'account-plus',
    label: 'Add Contact',
    onPress: () => navigation.navigate('AddContact'),
  };

  const getRowProps = useCallback(
    ({id, relation}, sectionTitle) => {
      const isLan = sectionTitle === LAN_SECTION_TITLE;
      return {
        ...(isLan && {trailing: <RouteBadge route="lan" />}),
        onPress: () =>
          relation === 'request' || isLan
            ? navigation.navigate('Conversation', {conversationId: id})
            : navigation.navigate('ContactDetail', {contactId: id}),
      };
    },
    [navigation],
  );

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
            {title: LAN_SECTION_TITLE, data: lanContacts},
            {title: 'All contacts', data: contacts},
          ]}
          getRowProps={getRowProps}
        />
      )}
    </Screen>
  );
};

export default ContactsScreen;

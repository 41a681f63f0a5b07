import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectContact} from '../../redux/contactsSlice';
import {isActiveContact} from '../../storage/contactRepository';
import {getContactName} from '../../text/names';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import {useContactActions} from '../contacts/useContactActions';
import ChatSettings from '../conversation/ChatSettings';
import {formatDayAndTime} from '../format/time';
import {usePlatform} from '../hooks/usePlatform';
import ContactShortcuts from './ContactShortcuts';
import ContactSummary from './ContactSummary';
import KeyChangeCard from './KeyChangeCard';
import NicknameDialog from './NicknameDialog';

const describeSafetyNumber = ({verified, keyChangedAt}, now) => {
  if (verified) {
    return 'You checked that it matches';
  }
  return keyChangedAt
    ? `Changed · ${formatDayAndTime(keyChangedAt, now)}`
    : "Check that it's really them";
};

const ContactDetailScreen = ({navigation, route}) => {
  const {contactId} = route.params;
  const {clock} = usePlatform();
  const {confirmBlock, confirmDelete} = useContactActions();
  const contact = useSelector(state => selectContact(state, contactId));
  const [isEditingNickname, setIsEditingNickname] = useState(false);
  const name = getContactName(contact);
  const canDelete = contact.relation !== 'none';

  const deleteContact = async () => {
    if (await confirmDelete(contactId, name)) {
      navigation.popToTop();
    }
  };

  return (
    <Screen isScrollable title="Contact Info">
      <ContactSummary contact={contact} />
      <ContactShortcuts contact={contact} />
      {contact.keyChangePending && !contact.blocked && (
        <KeyChangeCard contact={contact} />
      )}
      <RowGroup>
        <Row
          icon="account-circle-outline"
          title="Profile and posts"
          onPress={() =>
            navigation.navigate('Profile', {identityId: contactId})
          }
        />
        {contact.certificate && (
          <Row
            icon="shield-check-outline"
            title="Safety number"
            subtitle={describeSafetyNumber(contact, clock.now())}
            onPress={() => navigation.navigate('SafetyNumber', {contactId})}
          />
        )}
        <Row
          icon="pencil-outline"
          title="Nickname"
          subtitle={contact.nickname}
          onPress={() => setIsEditingNickname(true)}
        />
      </RowGroup>
      {isActiveContact(contact) && <ChatSettings conversationId={contactId} />}
      <RowGroup>
        {!contact.blocked && (
          <Row
            isDestructive
            icon="cancel"
            title="Block"
            trailing={null}
            onPress={() => confirmBlock(contactId, name)}
          />
        )}
        {canDelete && (
          <Row
            isDestructive
            icon="trash-can-outline"
            title="Delete contact"
            trailing={null}
            onPress={deleteContact}
          />
        )}
      </RowGroup>
      <NicknameDialog
        contact={contact}
        isVisible={isEditingNickname}
        onClose={() => setIsEditingNickname(false)}
      />
    </Screen>
  );
};

export default ContactDetailScreen;

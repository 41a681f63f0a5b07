import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {LIST_WINDOW_SIZE, SCREEN_MARGIN} from '../../assets/spacing';
import {selectBlockedContacts, unblockContact} from '../../redux/contactsSlice';
import {getContactName} from '../../text/names';
import AppText from '../components/AppText';
import EmptyState from '../components/EmptyState';
import IdentityAvatar from '../components/IdentityAvatar';
import Row from '../components/Row';
import Screen from '../components/Screen';
import {useConfirmAndRun} from '../hooks/useConfirmAndRun';

const BlockedContactsScreen = () => {
  const confirmAndRun = useConfirmAndRun();
  const contacts = useSelector(selectBlockedContacts);

  const confirmUnblock = contact =>
    confirmAndRun(
      {
        title: `Unblock ${getContactName(contact)}?`,
        message:
          "They can reach you again. You won't get what they sent while blocked.",
        confirmLabel: 'Unblock',
      },
      unblockContact(contact.id),
    );

  return (
    <Screen isPlain title="Blocked">
      {contacts.length === 0 ? (
        <EmptyState
          icon="cancel"
          title="Nobody is blocked"
          message="To block someone, open them in Contacts and tap Block."
        />
      ) : (
        <FlatList
          data={contacts}
          windowSize={LIST_WINDOW_SIZE}
          ListHeaderComponent={
            <AppText
              variant="secondary"
              color="textSecondary"
              style={styles.explanation}>
              Their messages, calls and posts don't reach you. They aren't told.
            </AppText>
          }
          renderItem={({item}) => (
            <Row
              title={getContactName(item)}
              label={`Unblock ${getContactName(item)}`}
              leading={<IdentityAvatar id={item.id} size={46} />}
              trailing={
                <AppText variant="secondaryStrong" color="accent">
                  Unblock
                </AppText>
              }
              onPress={() => confirmUnblock(item)}
            />
          )}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  explanation: {padding: SCREEN_MARGIN, paddingBottom: 8},
});

export default BlockedContactsScreen;

import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {openConversation} from '../../navigation/actions';
import {addContactFromLink} from '../../redux/contactsSlice';
import AppText from '../components/AppText';
import Avatar from '../components/Avatar';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import NoticeCard from '../components/NoticeCard';
import Screen from '../components/Screen';
import {usePeople} from '../hooks/usePeople';
import {useRunAction} from '../hooks/useRunAction';
import {useLinkPreview} from './useLinkPreview';

/** `savedName` is this phone's name for the identity; the link's own name proves nothing. */
const describeStatus = (status, savedName) =>
  ({
    new: {
      buttonLabel: 'Add',
      icon: 'lock',
      tone: 'success',
      title: 'End-to-end encrypted',
      message:
        "They'll get a request with your name. You can write to them right away.",
    },
    existing: {
      buttonLabel: 'Open chat',
      icon: 'account-check',
      tone: 'notice',
      title: 'Already in your contacts',
      message: `This is ${savedName}'s link.`,
    },
    blocked: {
      buttonLabel: 'Unblock and add',
      icon: 'cancel',
      tone: 'warning',
      title: `You blocked ${savedName}`,
      message: 'Adding them lets them message and call you again.',
    },
    replacesKey: {
      buttonLabel: 'Replace key',
      icon: 'key-alert',
      tone: 'error',
      title: `This replaces ${savedName}'s key`,
      message:
        'That usually means a new phone or a reinstall. Continue only if you got this link from them.',
    },
  })[status];

const ContactPreviewScreen = ({navigation, route}) => {
  const {link} = route.params;
  const runAction = useRunAction();
  const readLink = useLinkPreview();
  const {getName} = usePeople();
  const {preview, errorText} = useMemo(() => readLink(link), [readLink, link]);

  if (!preview) {
    return (
      <Screen isPlain title="Add Contact">
        <EmptyState
          icon="link-variant-off"
          tone="error"
          title="Can't use this link"
          message={errorText}
          action={{
            label: 'Add another way',
            onPress: () => navigation.replace('AddContact'),
          }}
        />
      </Screen>
    );
  }

  const {buttonLabel, ...notice} = describeStatus(
    preview.status,
    getName(preview.id),
  );
  const addContact = async () => {
    if (await runAction(addContactFromLink(link))) {
      navigation.dispatch(openConversation(preview.id));
    }
  };

  return (
    <Screen
      isScrollable
      title="Add Contact"
      footer={<Button label={buttonLabel} onPress={addContact} />}>
      <View style={styles.identity}>
        <Avatar id={preview.id} name={preview.displayName} size={112} />
        <AppText variant="title" isCentered>
          {preview.displayName}
        </AppText>
      </View>
      <NoticeCard {...notice} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: 16, paddingTop: 48, paddingBottom: 20},
});

export default ContactPreviewScreen;

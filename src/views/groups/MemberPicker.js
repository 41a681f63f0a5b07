import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {SCREEN_MARGIN} from '../../assets/spacing';
import {MAX_GROUP_MEMBERS} from '../../limits';
import {selectActiveContacts} from '../../redux/contactsSlice';
import AppText from '../components/AppText';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Icon from '../components/Icon';
import Screen from '../components/Screen';
import ContactList from '../contacts/ContactList';
import {useFeedback} from '../hooks/useFeedback';
import {GROUP_ERROR_TEXTS} from './groupErrorTexts';
import MemberChip from './MemberChip';

/** A screen for choosing contacts who are not among `memberIds` yet. */
const MemberPicker = ({
  title,
  memberIds,
  emptyMessage,
  submitLabel,
  isSubmitting,
  onSubmit,
}) => {
  const navigation = useNavigation();
  const {showToast} = useFeedback();
  const candidates = useSelector(selectActiveContacts).filter(
    ({id}) => !memberIds.includes(id),
  );
  const [selectedIds, setSelectedIds] = useState([]);
  const memberCount = new Set([...memberIds, ...selectedIds]).size;

  const toggleContact = id => {
    if (selectedIds.includes(id)) {
      setSelectedIds(selectedIds.filter(otherId => otherId !== id));
    } else if (memberCount < MAX_GROUP_MEMBERS) {
      setSelectedIds([...selectedIds, id]);
    } else {
      showToast(GROUP_ERROR_TEXTS.group_full);
    }
  };

  const getRowProps = ({id}) => {
    const isSelected = selectedIds.includes(id);
    return {
      role: 'checkbox',
      'aria-checked': isSelected,
      subtitle: null,
      trailing: isSelected ? (
        <Icon name="check-circle" color="accent" />
      ) : (
        <Icon name="circle-outline" color="outline" />
      ),
      onPress: () => toggleContact(id),
    };
  };

  if (candidates.length === 0 && selectedIds.length === 0) {
    return (
      <Screen isPlain title={title}>
        <EmptyState
          icon="account-group-outline"
          title="Nobody to add"
          message={emptyMessage}
          action={{
            label: 'Add Contact',
            icon: 'account-plus',
            onPress: () => navigation.navigate('AddContact'),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      isPlain
      title={title}
      footer={
        <>
          <AppText
            aria-live="polite"
            variant="secondary"
            color="textSecondary"
            isCentered>
            {`${memberCount} of ${MAX_GROUP_MEMBERS} members, including you`}
          </AppText>
          <Button
            label={submitLabel}
            disabled={selectedIds.length === 0}
            isBusy={isSubmitting}
            onPress={() => onSubmit(selectedIds)}
          />
        </>
      }>
      {selectedIds.length > 0 ? (
        <FlatList
          horizontal
          data={[...selectedIds].reverse()}
          keyExtractor={id => id}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.chipBar}
          contentContainerStyle={styles.chips}
          renderItem={({item}) => (
            <MemberChip contactId={item} onRemove={() => toggleContact(item)} />
          )}
        />
      ) : (
        <AppText variant="secondary" color="textSecondary" style={styles.hint}>
          Choose who to add.
        </AppText>
      )}
      <ContactList
        sections={[{title: 'Contacts', data: candidates}]}
        getRowProps={getRowProps}
      />
    </Screen>
  );
};

// The hint is as tall as the chips, so the first selection does not move the list.
const styles = StyleSheet.create({
  chipBar: {flexGrow: 0, flexShrink: 0},
  chips: {gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 16},
  hint: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 24, paddingBottom: 8},
});

export default MemberPicker;

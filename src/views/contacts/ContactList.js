import {useScrollToTop} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {SectionList, StyleSheet} from 'react-native';

import {LIST_WINDOW_SIZE, SCREEN_MARGIN} from '../../assets/spacing';
import {getContactName} from '../../text/names';
import {matchesQuery} from '../../text/search';
import EmptyState from '../components/EmptyState';
import SearchField from '../components/SearchField';
import SectionTitle from '../components/SectionTitle';
import ContactListItem from './ContactListItem';

/**
 * Searchable contacts in `sections` of `{title, data}`. `getRowProps(contact,
 * sectionTitle)` returns each row's props; while it keeps its identity, only changed
 * rows render again. `header` shows while nothing is typed.
 */
const ContactList = ({sections, header, getRowProps}) => {
  const [query, setQuery] = useState('');
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const isMatch = contact =>
    query === '' ||
    matchesQuery(`${getContactName(contact)} ${contact.displayName}`, query);
  const matches = sections
    .map(section => ({
      ...section,
      key: section.title,
      data: section.data.filter(isMatch),
    }))
    .filter(({data}) => data.length > 0);
  return (
    <>
      <SearchField
        label="Search contacts"
        value={query}
        onChangeText={setQuery}
      />
      {query && matches.length === 0 ? (
        <EmptyState
          icon="account-search-outline"
          title="Nobody found"
          message="Check the spelling or try another name."
        />
      ) : (
        <SectionList
          ref={listRef}
          sections={matches}
          windowSize={LIST_WINDOW_SIZE}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          stickySectionHeadersEnabled={false}
          ListHeaderComponent={query ? null : header}
          renderSectionHeader={({section}) => (
            <SectionTitle style={styles.sectionTitle}>
              {section.title}
            </SectionTitle>
          )}
          renderItem={({item, section}) => (
            <ContactListItem
              contact={item}
              sectionTitle={section.title}
              getRowProps={getRowProps}
            />
          )}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  sectionTitle: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 4,
  },
});

export default ContactList;

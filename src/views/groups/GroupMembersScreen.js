import {useState} from 'react';
import {FlatList} from 'react-native';
import {useSelector} from 'react-redux';

import {LIST_WINDOW_SIZE} from '../../assets/spacing';
import {selectConversation} from '../../redux/conversationsSlice';
import {isAdmin} from '../../services/groups/roster';
import {matchesQuery} from '../../text/search';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import {usePeople} from '../hooks/usePeople';
import MemberRow from './MemberRow';
import MemberSheet from './MemberSheet';
import {useMemberSheet} from './useMemberSheet';
import {useSortedMemberIds} from './useSortedMemberIds';

const GroupMembersScreen = ({route}) => {
  const group = useSelector(state =>
    selectConversation(state, route.params.conversationId),
  );
  const {getName} = usePeople();
  const {openSheet, sheetProps} = useMemberSheet();
  const [query, setQuery] = useState('');
  const matchingIds = useSortedMemberIds(group).filter(id =>
    matchesQuery(getName(id), query),
  );
  return (
    <Screen isPlain title="Members">
      <SearchField
        label="Search members"
        value={query}
        onChangeText={setQuery}
      />
      {matchingIds.length === 0 ? (
        <EmptyState
          icon="account-search-outline"
          title="Nobody found"
          message="No member of this group has that name."
        />
      ) : (
        <FlatList
          data={matchingIds}
          windowSize={LIST_WINDOW_SIZE}
          keyExtractor={id => id}
          keyboardShouldPersistTaps="handled"
          renderItem={({item}) => (
            <MemberRow
              memberId={item}
              isAdmin={isAdmin(group, item)}
              onSelect={openSheet}
            />
          )}
        />
      )}
      {group && <MemberSheet group={group} {...sheetProps} />}
    </Screen>
  );
};

export default GroupMembersScreen;

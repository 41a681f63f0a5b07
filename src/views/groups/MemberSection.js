import {useNavigation} from '@react-navigation/native';

import {MAX_GROUP_MEMBERS} from '../../limits';
import {isAdmin} from '../../services/groups/roster';
import IconTile from '../components/IconTile';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import {GROUP_ERROR_TEXTS} from './groupErrorTexts';
import MemberRow from './MemberRow';
import MemberSheet from './MemberSheet';
import {useMemberSheet} from './useMemberSheet';
import {useSortedMemberIds} from './useSortedMemberIds';

const MAX_LISTED_MEMBERS = 8;

const MemberSection = ({group, canEdit}) => {
  const navigation = useNavigation();
  const memberIds = useSortedMemberIds(group);
  const {openSheet, sheetProps} = useMemberSheet();
  const isFull = memberIds.length === MAX_GROUP_MEMBERS;
  const openScreen = name =>
    navigation.navigate(name, {conversationId: group.id});
  return (
    <>
      <RowGroup title="Members">
        {canEdit && (
          <Row
            title="Add members"
            subtitle={isFull && GROUP_ERROR_TEXTS.group_full}
            leading={<IconTile isRound icon="account-plus" size={40} />}
            trailing={null}
            disabled={isFull}
            onPress={() => openScreen('AddMembers')}
          />
        )}
        {memberIds.slice(0, MAX_LISTED_MEMBERS).map(id => (
          <MemberRow
            key={id}
            memberId={id}
            isAdmin={isAdmin(group, id)}
            onSelect={openSheet}
          />
        ))}
        {memberIds.length > MAX_LISTED_MEMBERS && (
          <Row
            title={`See all ${memberIds.length} members`}
            leading={<IconTile isRound icon="account-multiple" size={40} />}
            onPress={() => openScreen('GroupMembers')}
          />
        )}
      </RowGroup>
      <MemberSheet group={group} {...sheetProps} />
    </>
  );
};

export default MemberSection;

import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectSelfId} from '../../redux/accountSlice';
import {selectConversation} from '../../redux/conversationsSlice';
import {isAdmin, isMember} from '../../services/groups/roster';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ChatSettings from '../conversation/ChatSettings';
import FormerMemberCard from './FormerMemberCard';
import GroupSummary from './GroupSummary';
import MemberSection from './MemberSection';
import RenameGroupDialog from './RenameGroupDialog';
import {useGroupActions} from './useGroupActions';

const GroupInfoScreen = ({route}) => {
  const {conversationId} = route.params;
  const group = useSelector(state => selectConversation(state, conversationId));
  const selfId = useSelector(selectSelfId);
  const {confirmLeave, confirmDelete} = useGroupActions(group);
  const [isRenaming, setIsRenaming] = useState(false);

  // The screen is still closing when its group is deleted.
  if (!group) {
    return <Screen title="Group Info" />;
  }

  const canEdit = isAdmin(group, selfId) && !group.isRequest;
  const renameAction = {
    icon: 'pencil-outline',
    label: 'Rename group',
    onPress: () => setIsRenaming(true),
  };
  const exitAction = isMember(group, selfId)
    ? {icon: 'logout', title: 'Leave group', onPress: confirmLeave}
    : {icon: 'delete-outline', title: 'Delete group', onPress: confirmDelete};

  return (
    <Screen
      isScrollable
      title="Group Info"
      actions={canEdit ? [renameAction] : []}>
      <GroupSummary group={group} />
      {!isMember(group, selfId) && <FormerMemberCard group={group} />}
      <ChatSettings
        conversationId={conversationId}
        canSetTimer={isMember(group, selfId)}
      />
      {group.memberIds.length > 0 && (
        <MemberSection group={group} canEdit={canEdit} />
      )}
      <RowGroup>
        <Row isDestructive trailing={null} {...exitAction} />
      </RowGroup>
      <RenameGroupDialog
        group={group}
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
      />
    </Screen>
  );
};

export default GroupInfoScreen;

import {useNavigation} from '@react-navigation/native';

import {
  leaveGroup,
  promoteGroupMember,
  removeGroup,
  removeGroupMember,
} from '../../redux/groups';
import {isMember} from '../../services/groups/roster';
import {useConfirmAndRun} from '../hooks/useConfirmAndRun';
import {useFeedback} from '../hooks/useFeedback';
import {usePeople} from '../hooks/usePeople';
import {useRunAction} from '../hooks/useRunAction';
import {GROUP_ERROR_TEXTS} from './groupErrorTexts';

/** The changes to `group` that cannot be undone. */
export const useGroupActions = group => {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const {confirmAction} = useFeedback();
  const confirmAndRun = useConfirmAndRun();
  const {getName, selfId} = usePeople();

  const describeSuccession = () => {
    const successorId = group.memberIds.find(id => id !== selfId);
    return successorId && group.adminIds.every(id => id === selfId)
      ? ` ${getName(successorId)} becomes the admin.`
      : '';
  };

  const closeAndDelete = () => {
    navigation.popToTop();
    return runAction(removeGroup(group.id), GROUP_ERROR_TEXTS);
  };

  return {
    closeAndDelete,

    confirmDelete: async () =>
      (await confirmAction({
        title: `Delete “${group.title}”?`,
        message: isMember(group, selfId)
          ? 'You leave the group, and its messages are deleted from this phone.'
          : 'Its messages are deleted from this phone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      })) && closeAndDelete(),

    confirmLeave: () =>
      confirmAndRun(
        {
          title: `Leave “${group.title}”?`,
          message: `You keep the messages so far, but can't send or receive new ones.${describeSuccession()}`,
          confirmLabel: 'Leave',
          isDestructive: true,
        },
        leaveGroup(group.id),
      ),

    confirmRemove: memberId =>
      confirmAndRun(
        {
          title: `Remove ${getName(memberId)}?`,
          message: "They keep the messages so far, but won't get new ones.",
          confirmLabel: 'Remove',
          isDestructive: true,
        },
        removeGroupMember(group.id, memberId),
      ),

    confirmPromote: memberId =>
      confirmAndRun(
        {
          title: `Make ${getName(memberId)} an admin?`,
          message:
            'Admins rename the group and add or remove members. They stay an admin as long as they are in the group.',
          confirmLabel: 'Make admin',
        },
        promoteGroupMember(group.id, memberId),
      ),
  };
};

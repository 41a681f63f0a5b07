import {acceptGroupRequest} from '../../redux/groups';
import {getFirstName} from '../../text/names';
import Button from '../components/Button';
import NoticeCard from '../components/NoticeCard';
import {useContactActions} from '../contacts/useContactActions';
import {usePeople} from '../hooks/usePeople';
import {useRunAction} from '../hooks/useRunAction';
import {useGroupActions} from './useGroupActions';

const GroupRequestCard = ({group}) => {
  const runAction = useRunAction();
  const {confirmBlock} = useContactActions();
  const {closeAndDelete, confirmDelete} = useGroupActions(group);
  const inviterName = usePeople().getName(group.inviterId);

  const blockInviter = async () =>
    (await confirmBlock(group.inviterId, inviterName)) && closeAndDelete();

  return (
    <NoticeCard
      icon="account-group"
      title={`${getFirstName(inviterName)} invited you to this group`}
      message="Until you accept, its members can't see that you've read their messages.">
      <Button variant="tonal" label="Block" onPress={blockInviter} />
      <Button variant="tonal" label="Delete" onPress={confirmDelete} />
      <Button
        label="Accept"
        onPress={() => runAction(acceptGroupRequest(group.id))}
      />
    </NoticeCard>
  );
};

export default GroupRequestCard;

import {getFirstName} from '../../text/names';
import NoticeCard from '../components/NoticeCard';
import {usePeople} from '../hooks/usePeople';

const getReason = ({removedById}, {getName, selfId}) => {
  if (!removedById) {
    return 'Your invitation is no longer valid';
  }
  return removedById === selfId
    ? 'You left this group'
    : `${getFirstName(getName(removedById))} removed you from this group`;
};

const FormerMemberCard = ({group}) => (
  <NoticeCard
    icon="account-off-outline"
    title={getReason(group, usePeople())}
    message="You can read earlier messages, but can't send or receive new ones."
  />
);

export default FormerMemberCard;

import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {openConversation} from '../../navigation/actions';
import {selectContact} from '../../redux/contactsSlice';
import {canPromote, canRemove, isAdmin} from '../../services/groups/roster';
import ActionSheet from '../components/ActionSheet';
import {usePeople} from '../hooks/usePeople';
import {useGroupActions} from './useGroupActions';

const getMessage = (group, selfId, memberId, contact) => {
  if (!contact) {
    return "Their name shows once you're online, unless they deleted their account.";
  }
  if (isAdmin(group, selfId) && !canRemove(group, selfId, memberId)) {
    return "You can't remove an admin who joined before you.";
  }
  return contact.relation === 'accepted' ? null : 'Not in your contacts.';
};

const MemberSheet = ({group, memberId, ...sheetProps}) => {
  const navigation = useNavigation();
  const {getName, selfId} = usePeople();
  const {confirmPromote, confirmRemove} = useGroupActions(group);
  const contact = useSelector(state => selectContact(state, memberId));
  return (
    <ActionSheet
      title={getName(memberId)}
      message={getMessage(group, selfId, memberId, contact)}
      actions={[
        contact?.relation === 'accepted' && {
          title: 'Send a message',
          icon: 'chat-outline',
          onPress: () => navigation.dispatch(openConversation(memberId)),
        },
        contact && {
          title: 'View details',
          icon: 'account-outline',
          onPress: () =>
            navigation.push('ContactDetail', {contactId: memberId}),
        },
        canPromote(group, selfId, memberId) && {
          title: 'Make admin',
          icon: 'shield-account-outline',
          onPress: () => confirmPromote(memberId),
        },
        canRemove(group, selfId, memberId) && {
          title: 'Remove from group',
          icon: 'account-minus-outline',
          isDestructive: true,
          onPress: () => confirmRemove(memberId),
        },
      ]}
      {...sheetProps}
    />
  );
};

export default MemberSheet;

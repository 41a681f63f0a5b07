import {useSelector} from 'react-redux';

import {selectContact} from '../../redux/contactsSlice';
import Badge from '../components/Badge';
import Icon from '../components/Icon';
import IdentityAvatar from '../components/IdentityAvatar';
import Row from '../components/Row';
import {usePeople} from '../hooks/usePeople';

const getSubtitle = contact => {
  if (!contact) {
    return 'No name or key yet';
  }
  if (contact.blocked) {
    return 'Blocked. Their messages are hidden.';
  }
  return contact.keyChangePending ? 'Safety number changed' : null;
};

const MemberRow = ({memberId, isAdmin, onSelect}) => {
  const {getName, selfId} = usePeople();
  const contact = useSelector(state => selectContact(state, memberId));
  const isSelf = memberId === selfId;
  const name = getName(memberId);
  const subtitle = isSelf ? null : getSubtitle(contact);
  const labelParts = [
    name,
    isAdmin && 'Admin',
    contact?.verified && 'Verified',
    subtitle,
  ];
  return (
    <Row
      title={name}
      subtitle={subtitle}
      label={labelParts.filter(Boolean).join(', ')}
      leading={<IdentityAvatar id={memberId} size={40} />}
      trailing={
        <>
          {contact?.keyChangePending && (
            <Icon name="key-alert" size={20} color="error" />
          )}
          {contact?.verified && (
            <Icon name="check-decagram" size={20} color="success" />
          )}
          {isAdmin && <Badge label="Admin" />}
        </>
      }
      onPress={onSelect && !isSelf ? () => onSelect(memberId) : undefined}
    />
  );
};

export default MemberRow;

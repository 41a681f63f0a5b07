import {useSelector} from 'react-redux';

import {selectAccount} from '../../redux/accountSlice';
import {
  selectConversation,
  selectConversationTitle,
} from '../../redux/conversationsSlice';
import Avatar from './Avatar';

/** The avatar of a contact, a group or the user, by id. */
const IdentityAvatar = ({id, size}) => {
  const account = useSelector(selectAccount);
  const title = useSelector(state => selectConversationTitle(state, id));
  const isGroup = useSelector(
    state => selectConversation(state, id)?.type === 'group',
  );
  return (
    <Avatar
      id={id}
      name={id === account.identityId ? account.displayName : title}
      isGroup={isGroup}
      size={size}
    />
  );
};

export default IdentityAvatar;

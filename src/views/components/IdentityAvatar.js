import {memo, useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectAccount} from '../../redux/accountSlice';
import {selectContact} from '../../redux/contactsSlice';
import {
  selectConversation,
  selectConversationTitle,
} from '../../redux/conversationsSlice';
import {
  loadProfilePhoto,
  selectProfilePhotoUri,
} from '../../redux/profilePhotosSlice';
import Avatar from './Avatar';

/** The avatar of a contact, a group or the user, by id. `fallbackName` names someone this phone does not know. */
const IdentityAvatar = ({id, fallbackName, size}) => {
  const dispatch = useDispatch();
  const account = useSelector(selectAccount);
  const title = useSelector(state =>
    fallbackName && !selectContact(state, id)
      ? fallbackName
      : selectConversationTitle(state, id),
  );
  const isGroup = useSelector(
    state => selectConversation(state, id)?.type === 'group',
  );
  const photoUri = useSelector(state => selectProfilePhotoUri(state, id));
  useEffect(() => {
    dispatch(loadProfilePhoto(id));
  }, [dispatch, id]);
  return (
    <Avatar
      id={id}
      name={id === account.identityId ? account.displayName : title}
      photoUri={photoUri}
      isGroup={isGroup}
      size={size}
    />
  );
};

export default memo(IdentityAvatar);

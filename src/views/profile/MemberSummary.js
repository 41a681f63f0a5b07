import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {
  acceptContactRequest,
  addContactFromDirectory,
} from '../../redux/contactsSlice';
import {openConversation} from '../../navigation/actions';
import {getContactName} from '../../text/names';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import IdentityAvatar from '../components/IdentityAvatar';
import {useContactActions} from '../contacts/useContactActions';
import {useFeedback} from '../hooks/useFeedback';
import {useRunAction} from '../hooks/useRunAction';
import BlockedCard from '../security/BlockedCard';
import ProfileSummary, {PROFILE_AVATAR_SIZE} from './ProfileSummary';

const RELATION_TEXTS = {
  accepted: 'In your contacts',
  request: 'Wants to add you as a contact',
  none: 'Not in your contacts',
};

const MemberSummary = ({member}) => {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const {showToast} = useFeedback();
  const {confirmBlock} = useContactActions();
  const [isAdding, setIsAdding] = useState(false);
  const {id, relation} = member;
  const name = getContactName(member);

  const addContact = async () => {
    setIsAdding(true);
    const thunk =
      relation === 'request'
        ? acceptContactRequest(id)
        : addContactFromDirectory(id);
    if (await runAction(thunk)) {
      showToast('Contact added');
    }
    setIsAdding(false);
  };

  return (
    <ProfileSummary
      avatar={
        <IdentityAvatar
          id={id}
          fallbackName={name}
          size={PROFILE_AVATAR_SIZE}
        />
      }
      name={name}
      caption={RELATION_TEXTS[relation]}>
      {member.blocked ? (
        <BlockedCard contact={member} />
      ) : (
        <ButtonRow>
          {relation === 'accepted' ? (
            <Button
              icon="chat"
              label="Message"
              onPress={() => navigation.dispatch(openConversation(id))}
            />
          ) : (
            <Button
              icon="account-plus"
              label="Add Contact"
              isBusy={isAdding}
              onPress={addContact}
            />
          )}
          <Button
            variant="tonal"
            icon="cancel"
            label="Block"
            onPress={() => confirmBlock(id, name)}
          />
        </ButtonRow>
      )}
    </ProfileSummary>
  );
};

export default MemberSummary;

import {useNavigation} from '@react-navigation/native';

import {openConversation} from '../../navigation/actions';
import {getContactName} from '../../text/names';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import IdentityAvatar from '../components/IdentityAvatar';
import AddContactButton from '../contacts/AddContactButton';
import {useContactActions} from '../contacts/useContactActions';
import BlockedCard from '../security/BlockedCard';
import ProfileSummary, {PROFILE_AVATAR_SIZE} from './ProfileSummary';

const RELATION_TEXTS = {
  accepted: 'In your contacts',
  request: 'Wants to add you as a contact',
  none: 'Not in your contacts',
};

const MemberSummary = ({member}) => {
  const navigation = useNavigation();
  const {confirmBlock} = useContactActions();
  const {id, relation} = member;
  const name = getContactName(member);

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
            <AddContactButton contact={member} />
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

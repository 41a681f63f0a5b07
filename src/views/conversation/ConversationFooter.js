import {memo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {selectContact} from '../../redux/contactsSlice';
import {selectConversation} from '../../redux/conversationsSlice';
import {selectHeldMember} from '../../redux/groups';
import ContactRequestCard from '../contacts/ContactRequestCard';
import FormerMemberCard from '../groups/FormerMemberCard';
import GroupRequestCard from '../groups/GroupRequestCard';
import BlockedCard from '../security/BlockedCard';
import KeyChangeCard from '../security/KeyChangeCard';
import Composer from './Composer';
import {selectWriteRestriction} from './writeRestriction';

const HELD_MEMBER_TEXT =
  'Everyone else still gets your messages. Theirs wait until you verify or accept it.';

/** The composer, or the card that says why the user cannot write. A member's new key shows both. */
const ConversationFooter = ({conversationId}) => {
  const contact = useSelector(state => selectContact(state, conversationId));
  const restriction = useSelector(state =>
    selectWriteRestriction(state, conversationId),
  );
  const group = useSelector(
    state => restriction && selectConversation(state, conversationId),
  );
  const heldMember = useSelector(
    state => !contact && selectHeldMember(state, conversationId),
  );
  const card = restriction
    ? {
        blocked: <BlockedCard contact={contact} />,
        contactRequest: <ContactRequestCard contact={contact} />,
        keyChange: <KeyChangeCard contact={contact} />,
        formerMember: <FormerMemberCard group={group} />,
        groupRequest: <GroupRequestCard group={group} />,
      }[restriction]
    : heldMember && (
        <KeyChangeCard contact={heldMember} message={HELD_MEMBER_TEXT} />
      );

  return (
    <>
      {card && (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.card}>
          {card}
        </ScrollView>
      )}
      {!restriction && <Composer conversationId={conversationId} />}
    </>
  );
};

const styles = StyleSheet.create({
  // It scrolls when the keyboard or large text leaves too little height.
  card: {flexGrow: 0},
});

export default memo(ConversationFooter);

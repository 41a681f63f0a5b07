import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectSelfId} from '../../redux/accountSlice';
import {selectConversation} from '../../redux/conversationsSlice';
import {selectHeldMember} from '../../redux/groups';
import {isMember} from '../../services/groups/roster';
import KeyChangeCard from '../security/KeyChangeCard';
import FormerMemberCard from './FormerMemberCard';
import GroupRequestCard from './GroupRequestCard';

/** A group's `composer`, or the card that says why the user cannot write. */
const GroupFooter = ({conversationId, composer}) => {
  const group = useSelector(state => selectConversation(state, conversationId));
  const heldMember = useSelector(state =>
    selectHeldMember(state, conversationId),
  );
  const selfId = useSelector(selectSelfId);

  if (!group) {
    return null;
  }
  if (!isMember(group, selfId)) {
    return <FormerMemberCard group={group} />;
  }
  if (group.isRequest) {
    return <GroupRequestCard group={group} />;
  }
  return (
    <View style={styles.footer}>
      {heldMember && (
        <KeyChangeCard
          contact={heldMember}
          message="Everyone else still gets your messages. Theirs wait until you verify or accept it."
        />
      )}
      {composer}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {gap: 8},
});

export default GroupFooter;

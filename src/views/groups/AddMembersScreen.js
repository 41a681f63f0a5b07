import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectConversation} from '../../redux/conversationsSlice';
import {addGroupMembers} from '../../redux/groups';
import {useRunAction} from '../hooks/useRunAction';
import {GROUP_ERROR_TEXTS} from './groupErrorTexts';
import MemberPicker from './MemberPicker';

const AddMembersScreen = ({navigation, route}) => {
  const {conversationId} = route.params;
  const runAction = useRunAction();
  const group = useSelector(state => selectConversation(state, conversationId));
  const [isSubmitting, setIsSubmitting] = useState(false);

  const addMembers = async contactIds => {
    setIsSubmitting(true);
    if (
      await runAction(
        addGroupMembers(conversationId, contactIds),
        GROUP_ERROR_TEXTS,
      )
    ) {
      navigation.goBack();
    } else {
      setIsSubmitting(false);
    }
  };

  return (
    <MemberPicker
      title="Add Members"
      memberIds={group?.memberIds ?? []}
      emptyMessage="All of your contacts are already in this group."
      submitLabel="Add to group"
      isSubmitting={isSubmitting}
      onSubmit={addMembers}
    />
  );
};

export default AddMembersScreen;

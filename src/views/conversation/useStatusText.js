import {useSelector} from 'react-redux';

import {selectConversation} from '../../redux/conversationsSlice';

/** Returns the text beside the header's route badge, or null. */
export const useStatusText = (conversationId, route) => {
  const conversation = useSelector(state =>
    selectConversation(state, conversationId),
  );
  if (conversation?.type === 'group') {
    const memberCount = conversation.memberIds.length;
    return memberCount === 1 ? '1 member' : `${memberCount} members`;
  }
  return route === 'lan' ? 'On this Wi-Fi' : null;
};

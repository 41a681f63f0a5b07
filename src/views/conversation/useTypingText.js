import {useSelector} from 'react-redux';

import {selectContact} from '../../redux/contactsSlice';
import {selectTypingMemberIds} from '../../redux/typingSlice';
import {isolateDirection} from '../../text/direction';
import {getContactName, getFirstName} from '../../text/names';

/** Returns "typing…", with who in a group, or undefined when nobody is. */
export const useTypingText = conversationId =>
  useSelector(state => {
    const memberIds = selectTypingMemberIds(state, conversationId);
    if (memberIds.length === 0) {
      return undefined;
    }
    if (memberIds[0] === conversationId) {
      return 'typing…';
    }
    if (memberIds.length > 1) {
      return `${memberIds.length} people are typing…`;
    }
    const name = getContactName(selectContact(state, memberIds[0]));
    return `${isolateDirection(getFirstName(name))} is typing…`;
  });

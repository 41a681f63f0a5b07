import {useSelector} from 'react-redux';

import {selectContact} from '../../redux/contactsSlice';
import {selectIsHeldByKeyChange} from '../../redux/verification';
import ContactRequestCard from '../contacts/ContactRequestCard';
import GroupFooter from '../groups/GroupFooter';
import BlockedCard from '../security/BlockedCard';
import KeyChangeCard from '../security/KeyChangeCard';
import Composer from './Composer';

/** The composer, or the card that says why the user cannot write. */
const ConversationFooter = ({conversationId}) => {
  const contact = useSelector(state => selectContact(state, conversationId));
  const isHeldByKeyChange = useSelector(state =>
    selectIsHeldByKeyChange(state, conversationId),
  );
  const composer = <Composer conversationId={conversationId} />;

  // Only a direct chat has a contact's id.
  if (!contact) {
    return <GroupFooter conversationId={conversationId} composer={composer} />;
  }

  if (contact.blocked) {
    return <BlockedCard contact={contact} />;
  }
  if (contact.relation === 'request') {
    return <ContactRequestCard contact={contact} />;
  }
  return isHeldByKeyChange ? <KeyChangeCard contact={contact} /> : composer;
};

export default ConversationFooter;

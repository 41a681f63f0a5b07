import {useSelector} from 'react-redux';

import {selectContact} from '../../redux/contactsSlice';
import ContactRequestCard from '../contacts/ContactRequestCard';
import Composer from './Composer';

/** The composer, or the card that says why the user cannot write. */
const ConversationFooter = ({conversationId}) => {
  const contact = useSelector(state => selectContact(state, conversationId));
  const composer = <Composer conversationId={conversationId} />;

  // Only a direct chat has a contact's id.
  if (!contact) {
    return composer;
  }

  if (contact.relation === 'request') {
    return <ContactRequestCard contact={contact} />;
  }
  return composer;
};

export default ConversationFooter;

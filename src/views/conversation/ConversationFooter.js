import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectContact} from '../../redux/contactsSlice';
import ContactRequestCard from '../contacts/ContactRequestCard';
import Composer from './Composer';

/** The composer, or the card that says why the user cannot write. */
const ConversationFooter = ({conversationId}) => {
  const contact = useSelector(state => selectContact(state, conversationId));
  return (
    <View style={styles.footer}>
      {contact?.relation === 'request' ? (
        <ContactRequestCard contact={contact} />
      ) : (
        <Composer conversationId={conversationId} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {paddingHorizontal: 10, paddingVertical: 8},
});

export default ConversationFooter;

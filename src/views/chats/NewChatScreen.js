import {useSelector} from 'react-redux';

import {selectActiveContacts} from '../../redux/contactsSlice';
import IconTile from '../components/IconTile';
import Row from '../components/Row';
import Screen from '../components/Screen';
import ContactList from '../contacts/ContactList';

const NewChatScreen = ({navigation}) => {
  const contacts = useSelector(selectActiveContacts);
  return (
    <Screen isPlain title="New Chat">
      <ContactList
        header={
          <>
            <Row
              title="New Group"
              leading={<IconTile isRound icon="account-group" size={46} />}
              onPress={() => navigation.navigate('NewGroup')}
            />
            <Row
              title="Add Contact"
              leading={<IconTile isRound icon="account-plus" size={46} />}
              onPress={() => navigation.navigate('AddContact')}
            />
          </>
        }
        sections={[{title: 'Contacts', data: contacts}]}
        getRowProps={({id}) => ({
          onPress: () =>
            navigation.replace('Conversation', {conversationId: id}),
        })}
      />
    </Screen>
  );
};

export default NewChatScreen;

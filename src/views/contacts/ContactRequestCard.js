import {useNavigation} from '@react-navigation/native';

import {acceptContactRequest} from '../../redux/contactsSlice';
import {getContactName, getFirstName} from '../../text/names';
import Button from '../components/Button';
import NoticeCard from '../components/NoticeCard';
import {useRunAction} from '../hooks/useRunAction';
import {useContactActions} from './useContactActions';

const ContactRequestCard = ({contact}) => {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const {confirmBlock, confirmDelete} = useContactActions();
  const name = getContactName(contact);
  const closeAfter = async confirmAction =>
    (await confirmAction(contact.id, name)) && navigation.goBack();

  return (
    <NoticeCard
      icon="account-plus"
      title={`${getFirstName(name)} wants to add you`}
      message="Until you accept, they can't call you or see that you've read their messages.">
      <Button
        variant="tonal"
        label="Block"
        onPress={() => closeAfter(confirmBlock)}
      />
      <Button
        variant="tonal"
        label="Delete"
        onPress={() => closeAfter(confirmDelete)}
      />
      <Button
        label="Accept"
        onPress={() => runAction(acceptContactRequest(contact.id))}
      />
    </NoticeCard>
  );
};

export default ContactRequestCard;

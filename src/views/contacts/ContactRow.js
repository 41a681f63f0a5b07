import {getContactName} from '../../text/names';
import Icon from '../components/Icon';
import IdentityAvatar from '../components/IdentityAvatar';
import Row from '../components/Row';

const getVerificationState = contact => {
  if (contact.relation === 'request') {
    return {text: 'Wants to add you', icon: 'account-plus', color: 'accent'};
  }
  if (contact.keyChangePending) {
    return {text: 'Safety number changed', icon: 'key-alert', color: 'error'};
  }
  return contact.verified
    ? {text: 'Verified', icon: 'check-decagram', color: 'success'}
    : {text: 'Not verified'};
};

const ContactRow = ({contact, ...rowProps}) => {
  const {text, icon, color} = getVerificationState(contact);
  return (
    <Row
      title={getContactName(contact)}
      subtitle={text}
      leading={<IdentityAvatar id={contact.id} size={46} />}
      trailing={icon ? <Icon name={icon} size={20} color={color} /> : null}
      {...rowProps}
    />
  );
};

export default ContactRow;

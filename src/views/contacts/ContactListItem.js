import {memo} from 'react';

import ContactRow from './ContactRow';

const ContactListItem = ({contact, sectionTitle, getRowProps}) => (
  <ContactRow contact={contact} {...getRowProps(contact, sectionTitle)} />
);

export default memo(ContactListItem);

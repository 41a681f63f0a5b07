import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {selectSelfId} from '../../redux/accountSlice';
import {selectContactsById} from '../../redux/contactsSlice';
import {getContactName} from '../../text/names';

/** Returns `{getName(identityId), selfId}`. The user's own name is "You". */
export const usePeople = () => {
  const contacts = useSelector(selectContactsById);
  const selfId = useSelector(selectSelfId);
  return useMemo(
    () => ({
      selfId,
      getName: id => (id === selfId ? 'You' : getContactName(contacts[id])),
    }),
    [contacts, selfId],
  );
};

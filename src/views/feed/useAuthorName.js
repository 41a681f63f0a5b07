import {useSelector} from 'react-redux';

import {selectSelfId} from '../../redux/accountSlice';
import {selectContact} from '../../redux/contactsSlice';
import {getContactName} from '../../text/names';

/** "You", a contact's name on this phone, or the name that came with the post. */
export const useAuthorName = ({authorId, authorName}) =>
  useSelector(state =>
    authorId === selectSelfId(state)
      ? 'You'
      : getContactName(
          selectContact(state, authorId) ?? {displayName: authorName},
        ),
  );

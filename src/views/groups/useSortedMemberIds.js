import {useMemo} from 'react';

import {isAdmin} from '../../services/groups/roster';
import {usePeople} from '../hooks/usePeople';

/** Returns the user first, then the admins, then the others, each by name. */
export const useSortedMemberIds = group => {
  const {getName, selfId} = usePeople();
  return useMemo(() => {
    const collator = new Intl.Collator();
    return [...(group?.memberIds ?? [])].sort(
      (first, second) =>
        Number(second === selfId) - Number(first === selfId) ||
        Number(isAdmin(group, second)) - Number(isAdmin(group, first)) ||
        collator.compare(getName(first), getName(second)),
    );
  }, [group, getName, selfId]);
};

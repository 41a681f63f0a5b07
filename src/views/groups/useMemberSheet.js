import {useState} from 'react';

/** Returns `openSheet(memberId)` and the props of a MemberSheet, which keeps its member while it closes. */
export const useMemberSheet = () => {
  const [sheet, setSheet] = useState({memberId: null, isVisible: false});
  return {
    openSheet: memberId => setSheet({memberId, isVisible: true}),
    sheetProps: {
      ...sheet,
      onClose: () => setSheet({...sheet, isVisible: false}),
    },
  };
};

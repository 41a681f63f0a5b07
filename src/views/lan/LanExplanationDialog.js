import {useSelector} from 'react-redux';

import {
  dismissLanExplanation,
  requestLanPermission,
  selectLan,
} from '../../redux/lanSlice';
import PermissionDialog from '../components/PermissionDialog';
import {useRunAction} from '../hooks/useRunAction';
import LanPrivacyNote from './LanPrivacyNote';
import {EXPLANATION} from './lanText';

/** Appears once, with the first contact, before the system prompts for local network access. */
const LanExplanationDialog = () => {
  const {status, hasContacts, isExplanationDismissed} = useSelector(selectLan);
  const runAction = useRunAction();
  return (
    <PermissionDialog
      isVisible={
        status === 'permissionUndetermined' &&
        hasContacts &&
        !isExplanationDismissed
      }
      icon="wifi"
      tone="lan"
      {...EXPLANATION}
      onRequest={() => runAction(requestLanPermission())}
      onClose={() => runAction(dismissLanExplanation())}>
      <LanPrivacyNote />
    </PermissionDialog>
  );
};

export default LanExplanationDialog;

import {usePlatform} from '../hooks/usePlatform';
import Dialog from './Dialog';

/** Explains a permission before the system prompt, or links to settings after a denial. */
const PermissionDialog = ({isDenied, onRequest, onClose, ...dialogProps}) => {
  const {permissions} = usePlatform();
  const openSettings = () => {
    onClose();
    permissions.openSettings();
  };
  return (
    <Dialog
      cancelLabel="Not now"
      confirm={
        isDenied
          ? {label: 'Open settings', onPress: openSettings}
          : {label: 'Continue', onPress: onRequest}
      }
      onClose={onClose}
      {...dialogProps}
    />
  );
};

export default PermissionDialog;

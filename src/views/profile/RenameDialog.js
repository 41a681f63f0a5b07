import {MAX_DISPLAY_NAME_LENGTH} from '../../limits';
import {renameAccount} from '../../redux/accountSlice';
import {displayNameSchema} from '../../text/schemas';
import NameDialog from '../components/NameDialog';

const RenameDialog = ({displayName, ...dialogProps}) => (
  <NameDialog
    title="Edit your name"
    label="Name"
    hint="Your contacts see it, and so does anyone who reads your public posts."
    autoCapitalize="words"
    autoComplete="name"
    maxLength={MAX_DISPLAY_NAME_LENGTH}
    name={displayName}
    schema={displayNameSchema}
    createSaveAction={renameAccount}
    {...dialogProps}
  />
);

export default RenameDialog;

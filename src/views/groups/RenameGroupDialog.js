import {MAX_GROUP_NAME_LENGTH} from '../../limits';
import {renameGroup} from '../../redux/groups';
import {groupNameSchema} from '../../services/groups/operations';
import NameDialog from '../components/NameDialog';
import {GROUP_ERROR_TEXTS} from './groupErrorTexts';

const RenameGroupDialog = ({group, ...dialogProps}) => (
  <NameDialog
    title="Rename group"
    label="Group name"
    maxLength={MAX_GROUP_NAME_LENGTH}
    name={group.title}
    schema={groupNameSchema}
    createSaveAction={title => renameGroup(group.id, title)}
    errorTexts={GROUP_ERROR_TEXTS}
    {...dialogProps}
  />
);

export default RenameGroupDialog;

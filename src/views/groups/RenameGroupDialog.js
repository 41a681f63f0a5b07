import {renameGroup} from '../../redux/groups';
import Dialog from '../components/Dialog';
import TextField from '../components/TextField';
import {useRunAction} from '../hooks/useRunAction';
import {GROUP_ERROR_TEXTS} from './groupErrorTexts';
import {useGroupNameForm} from './useGroupNameForm';

const RenameGroupDialog = ({group, isVisible, onClose}) => {
  const runAction = useRunAction();
  const {form, fieldProps} = useGroupNameForm(group.title, async title => {
    if (await runAction(renameGroup(group.id, title), GROUP_ERROR_TEXTS)) {
      onClose();
    }
  });
  return (
    <Dialog
      isVisible={isVisible}
      title="Rename group"
      confirm={{
        label: 'Save',
        isBusy: form.isSubmitting,
        onPress: form.submitForm,
      }}
      onClose={onClose}
      onHidden={() => form.resetForm()}>
      <TextField {...fieldProps} />
    </Dialog>
  );
};

export default RenameGroupDialog;

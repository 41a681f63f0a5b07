import {useFormik} from 'formik';
import {z} from 'zod';

import {MAX_DISPLAY_NAME_LENGTH} from '../../limits';
import {setNickname} from '../../redux/contactsSlice';
import {nicknameSchema} from '../../text/nickname';
import Dialog from '../components/Dialog';
import TextField from '../components/TextField';
import {createFormValidator} from '../format/formValidation';
import {useRunAction} from '../hooks/useRunAction';

const validateForm = createFormValidator(z.object({nickname: nicknameSchema}));

const NicknameDialog = ({contact, isVisible, onClose}) => {
  const runAction = useRunAction();
  const form = useFormik({
    initialValues: {nickname: contact.nickname ?? ''},
    enableReinitialize: true,
    validate: validateForm,
    onSubmit: async ({nickname}) => {
      if (await runAction(setNickname(contact.id, nickname))) {
        onClose();
      }
    },
  });
  return (
    <Dialog
      isVisible={isVisible}
      title="Set a nickname"
      confirm={{label: 'Save', onPress: form.submitForm}}
      onClose={onClose}
      onHidden={() => form.resetForm()}>
      <TextField
        autoFocus
        label="Nickname"
        placeholder={contact.displayName}
        hint="Only you see it. Leave it empty to use their own name."
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        value={form.values.nickname}
        error={form.errors.nickname}
        onChangeText={form.handleChange('nickname')}
        onSubmitEditing={form.submitForm}
      />
    </Dialog>
  );
};

export default NicknameDialog;

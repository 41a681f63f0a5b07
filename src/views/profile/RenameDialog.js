import {useFormik} from 'formik';
import {useDispatch} from 'react-redux';
import {z} from 'zod';

import {MAX_DISPLAY_NAME_LENGTH} from '../../limits';
import {renameAccount} from '../../redux/accountSlice';
import {displayNameSchema} from '../../text/schemas';
import Dialog from '../components/Dialog';
import TextField from '../components/TextField';
import {getErrorText} from '../format/errorText';
import {createFormValidator} from '../format/formValidation';

const validateForm = createFormValidator(
  z.object({displayName: displayNameSchema}),
);

const RenameDialog = ({displayName, isVisible, onClose}) => {
  const dispatch = useDispatch();
  const form = useFormik({
    initialValues: {displayName},
    enableReinitialize: true,
    validate: validateForm,
    onSubmit: (values, {setFieldError}) =>
      dispatch(renameAccount(values.displayName)).then(onClose, error =>
        setFieldError('displayName', getErrorText(error)),
      ),
  });
  return (
    <Dialog
      isVisible={isVisible}
      title="Edit your name"
      confirm={{
        label: 'Save',
        isBusy: form.isSubmitting,
        onPress: form.submitForm,
      }}
      onClose={onClose}
      onHidden={() => form.resetForm()}>
      <TextField
        autoFocus
        label="Name"
        hint="Your contacts see it, and so does anyone who reads your public posts."
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        value={form.values.displayName}
        error={form.errors.displayName}
        onChangeText={form.handleChange('displayName')}
        onSubmitEditing={form.submitForm}
      />
    </Dialog>
  );
};

export default RenameDialog;

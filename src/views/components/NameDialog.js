import {useFormik} from 'formik';
import {useDispatch} from 'react-redux';
import {z} from 'zod';

import {createFormValidator} from '../format/formValidation';
import {useDescribeError} from '../hooks/useDescribeError';
import Dialog from './Dialog';
import TextField from './TextField';

/**
 * Edits `name`, and dispatches `createSaveAction(text)` once the text matches `schema`.
 * A failure is shown beside the field. `errorTexts` adds wording by error code.
 */
const NameDialog = ({
  title,
  name,
  schema,
  createSaveAction,
  errorTexts,
  isVisible,
  onClose,
  ...fieldProps
}) => {
  const dispatch = useDispatch();
  const describeError = useDescribeError();

  const saveName = async (values, {setFieldError}) => {
    try {
      await dispatch(createSaveAction(values.name));
      onClose();
    } catch (error) {
      setFieldError('name', describeError(error, errorTexts));
    }
  };

  const form = useFormik({
    initialValues: {name},
    enableReinitialize: true,
    validate: createFormValidator(z.object({name: schema})),
    onSubmit: saveName,
  });

  return (
    <Dialog
      isVisible={isVisible}
      title={title}
      confirm={{
        label: 'Save',
        isBusy: form.isSubmitting,
        onPress: form.submitForm,
      }}
      onClose={onClose}
      onHidden={() => form.resetForm()}>
      <TextField
        autoFocus
        enterKeyHint="done"
        value={form.values.name}
        error={form.errors.name}
        onChangeText={form.handleChange('name')}
        onSubmitEditing={() => !form.isSubmitting && form.submitForm()}
        {...fieldProps}
      />
    </Dialog>
  );
};

export default NameDialog;

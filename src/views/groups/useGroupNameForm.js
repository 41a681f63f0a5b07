import {useFormik} from 'formik';
import {z} from 'zod';

import {MAX_GROUP_NAME_LENGTH} from '../../limits';
import {groupNameSchema} from '../../services/groups/operations';
import {createFormValidator} from '../format/formValidation';

const validateForm = createFormValidator(z.object({title: groupNameSchema}));

/** Returns the Formik `form` and the `fieldProps` of its TextField. */
export const useGroupNameForm = (initialTitle, submitTitle) => {
  const form = useFormik({
    initialValues: {title: initialTitle},
    enableReinitialize: true,
    validate: validateForm,
    onSubmit: ({title}) => submitTitle(title),
  });
  return {
    form,
    fieldProps: {
      autoFocus: true,
      label: 'Group name',
      enterKeyHint: 'done',
      maxLength: MAX_GROUP_NAME_LENGTH,
      value: form.values.title,
      error: form.submitCount > 0 && form.errors.title,
      onChangeText: form.handleChange('title'),
      onSubmitEditing: () => !form.isSubmitting && form.submitForm(),
    },
  };
};

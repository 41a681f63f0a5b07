import {useFormik} from 'formik';
import {useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {z} from 'zod';

import {MAX_DISPLAY_NAME_LENGTH} from '../../limits';
import {requestCode, selectAccount} from '../../redux/accountSlice';
import {displayNameSchema, emailSchema} from '../../text/schemas';
import Button from '../components/Button';
import ErrorText from '../components/ErrorText';
import TextField from '../components/TextField';
import {createFormValidator} from '../format/formValidation';
import {useDescribeError} from '../hooks/useDescribeError';
import OnboardingStep from './OnboardingStep';

const formSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
});

const SignInScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const describeError = useDescribeError();
  const account = useSelector(selectAccount);
  const emailInput = useRef(null);
  const form = useFormik({
    initialValues: {displayName: account.displayName, email: ''},
    validate: createFormValidator(formSchema),
    onSubmit: async (values, {setStatus}) => {
      const {displayName, email} = formSchema.parse(values);
      setStatus(null);
      try {
        const challengeId = await dispatch(requestCode(email));
        if (navigation.isFocused()) {
          navigation.navigate('Code', {displayName, email, challengeId});
        }
      } catch (error) {
        setStatus(describeError(error));
      }
    },
  });

  return (
    <OnboardingStep
      title="Tell us who you are"
      message="New or returning, we'll email you a code."
      footer={
        <Button
          label={form.status ? 'Try again' : 'Send code'}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }>
      <TextField
        autoFocus
        label="Your name"
        hint="People you add will see this."
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        value={form.values.displayName}
        error={form.touched.displayName && form.errors.displayName}
        onChangeText={form.handleChange('displayName')}
        onSubmitEditing={() => emailInput.current.focus()}
      />
      <TextField
        ref={emailInput}
        label="Email"
        hint="Only for signing in. Nobody else sees it."
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        value={form.values.email}
        error={form.touched.email && form.errors.email}
        onChangeText={form.handleChange('email')}
        onSubmitEditing={() => !form.isSubmitting && form.submitForm()}
      />
      {form.status && <ErrorText>{form.status}</ErrorText>}
    </OnboardingStep>
  );
};

export default SignInScreen;

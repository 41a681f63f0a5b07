import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {TOUCH_TARGET} from '../../assets/spacing';
import {SECOND_MS} from '../../durations';
import {formatDuration} from '../../text/duration';
import {CODE_LENGTH} from '../../text/signInCode';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ErrorText from '../components/ErrorText';
import {useNow} from '../hooks/useNow';
import {useTheme} from '../theme/themeContext';
import CodeField from './CodeField';
import OnboardingStep from './OnboardingStep';
import {useCodeSignIn} from './useCodeSignIn';

const RESEND_DELAY_MS = 30 * SECOND_MS;
const REJECTED_CODE_ERRORS = [
  'code_incorrect',
  'code_expired',
  'too_many_attempts',
];
const STEP_TEXTS = {
  verifying: 'Checking the code…',
  creatingKeys: 'Creating your keys on this phone…',
  resending: 'Sending a new code…',
};

const CodeScreen = ({navigation, route}) => {
  const {colors} = useTheme();
  const [typedCode, setTypedCode] = useState('');
  const {step, error, sentAt, submitCode, resendCode, clearError} =
    useCodeSignIn({...route.params, onCancel: navigation.goBack});
  const secondsUntilResend = Math.ceil(
    (sentAt + RESEND_DELAY_MS - useNow(SECOND_MS)) / SECOND_MS,
  );
  const isRejected = REJECTED_CODE_ERRORS.includes(error?.code);
  const code = isRejected ? '' : typedCode;

  const changeCode = nextCode => {
    if (step) {
      return;
    }
    setTypedCode(nextCode);
    clearError();
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  };

  const requestNewCode = () => {
    setTypedCode('');
    resendCode();
  };

  return (
    <OnboardingStep
      title="Check your email"
      message={
        <>
          Enter the 6-digit code we sent to{' '}
          <AppText variant="bodyStrong">{route.params.email}</AppText>. It works
          for 10 minutes.
        </>
      }
      footer={
        error &&
        code.length === CODE_LENGTH && (
          <Button label="Try again" onPress={() => submitCode(code)} />
        )
      }>
      <CodeField value={code} isInvalid={isRejected} onChange={changeCode} />
      {error && <ErrorText>{error.text}</ErrorText>}
      {step ? (
        <View aria-live="polite" style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.stepText}>
            {STEP_TEXTS[step]}
          </AppText>
        </View>
      ) : (
        <View style={styles.actions}>
          {secondsUntilResend > 0 ? (
            <AppText variant="secondary" color="textSecondary">
              Send again in {formatDuration(secondsUntilResend)}
            </AppText>
          ) : (
            <Button
              variant="text"
              label="Send again"
              onPress={requestNewCode}
            />
          )}
          <Button
            variant="text"
            label="Change email"
            onPress={() => navigation.goBack()}
          />
        </View>
      )}
    </OnboardingStep>
  );
};

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET,
  },
  stepText: {flex: 1},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 16,
  },
});

export default CodeScreen;

import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {
  eraseStore,
  requestCode,
  signIn,
  verifyCode,
} from '../../redux/accountSlice';
import {useDescribeError} from '../hooks/useDescribeError';
import {useFeedback} from '../hooks/useFeedback';
import {usePlatform} from '../hooks/usePlatform';
import {useRunAction} from '../hooks/useRunAction';

const ERASE_QUESTION = {
  title: 'Erase the chats on this phone?',
  message:
    "They belong to a different account. Signing in erases them, and this can't be undone.",
  confirmLabel: 'Erase',
  isDestructive: true,
};

/**
 * The steps from an emailed code to a signed-in phone. `step` is null while it
 * waits for the user, and `error` is `{code, text}` or null.
 */
export const useCodeSignIn = ({displayName, email, challengeId, onCancel}) => {
  const dispatch = useDispatch();
  const {clock} = usePlatform();
  const describeError = useDescribeError();
  const runAction = useRunAction();
  const {confirmAction, showToast} = useFeedback();
  const [challenge, setChallenge] = useState(() => ({
    id: challengeId,
    sentAt: clock.now(),
  }));
  const [step, setStep] = useState(null);
  const [error, setError] = useState(null);
  // A code works once, so a retry continues from its result.
  const verified = useRef(null);

  const runStep = async (name, task) => {
    setStep(name);
    setError(null);
    await task().catch(cause =>
      setError({code: cause.code, text: describeError(cause)}),
    );
    setStep(null);
  };

  const submitCode = code =>
    runStep('verifying', async () => {
      verified.current ??= await dispatch(
        verifyCode({challengeId: challenge.id, code}),
      );
      const {verification, requiresErase} = verified.current;
      const signInAction = signIn({verification, displayName});
      if (!requiresErase) {
        setStep('creatingKeys');
        await dispatch(signInAction);
      } else if (await confirmAction(ERASE_QUESTION)) {
        await dispatch(eraseStore());
        // Erasing unmounts this screen, so progress and failure show as toasts.
        showToast('Signing you in…');
        await runAction(signInAction);
      } else {
        onCancel();
      }
    });

  const resendCode = () =>
    runStep('resending', async () => {
      setChallenge({
        id: await dispatch(requestCode(email)),
        sentAt: clock.now(),
      });
      verified.current = null;
    });

  return {
    step,
    error,
    sentAt: challenge.sentAt,
    submitCode,
    resendCode,
    clearError: () => setError(null),
  };
};

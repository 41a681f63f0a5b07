import {useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useSelector} from 'react-redux';

import {SECOND_MS} from '../../durations';
import {selectAccount} from '../../redux/accountSlice';
import {FeedbackContext} from '../hooks/useFeedback';
import Dialog from './Dialog';
import Toast from './Toast';

const TOAST_DURATION_MS = 4 * SECOND_MS;

/** Hosts the toast and the confirmation dialog of `useFeedback`. */
const FeedbackProvider = ({children}) => {
  const accountStatus = useSelector(state => selectAccount(state).status);
  const [toast, setToast] = useState(null);
  const [question, setQuestion] = useState(null);

  const feedback = useMemo(
    () => ({
      showToast: text => {
        setToast({text});
        AccessibilityInfo.announceForAccessibility(text);
      },
      confirmAction: options =>
        new Promise(resolve =>
          setQuestion({...options, resolve, answer: null}),
        ),
    }),
    [],
  );

  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  // A question can name a contact, so it must not outlast a sign-out or a wipe.
  useEffect(() => () => setQuestion(null), [accountStatus]);

  // A question that is replaced or removed before its answer counts as cancelled.
  const resolveQuestion = question?.resolve;
  useEffect(() => () => resolveQuestion?.(false), [resolveQuestion]);

  return (
    <FeedbackContext value={feedback}>
      {children}
      {toast && <Toast text={toast.text} />}
      {question && (
        <Dialog
          isVisible={question.answer === null}
          icon={question.icon}
          title={question.title}
          message={question.message}
          cancelLabel={question.cancelLabel}
          confirm={{
            label: question.confirmLabel,
            variant: question.isDestructive ? 'destructive' : 'filled',
            onPress: () => setQuestion({...question, answer: true}),
          }}
          onClose={() => setQuestion({...question, answer: false})}
          onHidden={() => resolveQuestion(question.answer)}
        />
      )}
    </FeedbackContext>
  );
};

export default FeedbackProvider;

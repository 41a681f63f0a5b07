import {useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectAccount} from '../../redux/accountSlice';
import {FeedbackContext} from '../hooks/useFeedback';
import {ToastContext, useToastState} from '../hooks/useToastState';
import Dialog from './Dialog';
import Toast from './Toast';

/** Hosts the toast and the confirmation dialog of `useFeedback`. */
const FeedbackProvider = ({children}) => {
  const accountStatus = useSelector(state => selectAccount(state).status);
  const toast = useToastState();
  const [question, setQuestion] = useState(null);

  const feedback = useMemo(
    () => ({
      showToast: toast.showToast,
      confirmAction: options =>
        new Promise(resolve =>
          setQuestion({...options, resolve, answer: null}),
        ),
    }),
    [toast.showToast],
  );

  // A question can name a contact, so it must not outlast a sign-out or a wipe.
  useEffect(() => () => setQuestion(null), [accountStatus]);

  // A question that is replaced or removed before its answer counts as cancelled.
  const resolveQuestion = question?.resolve;
  useEffect(() => () => resolveQuestion?.(false), [resolveQuestion]);

  return (
    <FeedbackContext value={feedback}>
      <ToastContext value={toast}>
        {children}
        {Boolean(toast.text) && !toast.outletId && <Toast text={toast.text} />}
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
      </ToastContext>
    </FeedbackContext>
  );
};

export default FeedbackProvider;

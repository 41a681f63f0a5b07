import {useState} from 'react';

import {MAX_MESSAGE_LENGTH} from '../../limits';
import {sendText} from '../../redux/messagesSlice';
import {isWithinLength} from '../../text/schemas';
import {useRunAction} from '../hooks/useRunAction';

/** The composer's text, and the function that sends it. */
export const useDraft = conversationId => {
  const runAction = useRunAction();
  const [text, setText] = useState('');
  const [isSending, setIsSending] = useState(false);
  const isEmpty = text.trim() === '';
  const canSend =
    !isEmpty && isWithinLength(text.trim(), MAX_MESSAGE_LENGTH) && !isSending;

  // The field clears only after the commit, and keeps what was typed meanwhile.
  const submitText = async () => {
    setIsSending(true);
    if (await runAction(sendText(conversationId, text))) {
      setText(current =>
        current.startsWith(text) ? current.slice(text.length) : current,
      );
    }
    setIsSending(false);
  };

  return {text, isEmpty, canSend, changeText: setText, submitText};
};

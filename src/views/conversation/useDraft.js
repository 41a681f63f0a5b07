import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {MAX_MESSAGE_LENGTH} from '../../limits';
import {
  saveDraftText,
  selectDraft,
  sendDraft,
  setReplyTarget,
} from '../../redux/draftsSlice';
import {reportKeystroke, stopTyping} from '../../redux/typingSlice';
import {isWithinLength} from '../../text/schemas';
import {useIsForeground} from '../hooks/useIsForeground';
import {useRunAction} from '../hooks/useRunAction';

const SAVE_DELAY_MS = 400;

/** The composer's text and quote. The text is stored after a pause, on leaving, and when the app is hidden. */
export const useDraft = conversationId => {
  const dispatch = useDispatch();
  const runAction = useRunAction();
  const isForeground = useIsForeground();
  const stored = useSelector(state => selectDraft(state, conversationId));
  const [text, setText] = useState(stored?.text ?? '');
  const [isSending, setIsSending] = useState(false);
  const savedText = useRef(text);
  const isEmpty = text.trim() === '';

  // While a send is pending, `text` is the message and must not become a draft again.
  const saveText = useEffectEvent(() => {
    if (text !== savedText.current && !isSending) {
      savedText.current = text;
      runAction(saveDraftText(conversationId, text));
    }
  });

  useEffect(() => {
    const timer = setTimeout(saveText, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, isSending]);

  useEffect(
    () => () => {
      saveText();
      dispatch(stopTyping());
    },
    [isForeground, dispatch],
  );

  const changeText = nextText => {
    setText(nextText);
    dispatch(nextText ? reportKeystroke(conversationId) : stopTyping());
  };

  // The field clears only after the commit, and keeps what was typed meanwhile.
  const submitText = async () => {
    setIsSending(true);
    if (await runAction(sendDraft(conversationId, text))) {
      savedText.current = '';
      setText(current =>
        current.startsWith(text) ? current.slice(text.length) : current,
      );
    }
    setIsSending(false);
  };

  return {
    text,
    quote: stored?.quote,
    isEmpty,
    canSend:
      !isEmpty && !isSending && isWithinLength(text.trim(), MAX_MESSAGE_LENGTH),
    changeText,
    submitText,
    cancelReply: () => runAction(setReplyTarget(conversationId, null)),
  };
};

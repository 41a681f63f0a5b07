import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {copyQuestionImage, submitQuestion} from '../../redux/assistantSlice';
import {discardMedia} from '../../redux/mediaThunks';
import {
  QUESTION_IMAGE_OPTIONS,
  isValidQuestion,
} from '../../services/assistant/assistantService';
import {useRunAction} from '../hooks/useRunAction';
import {useDiscardGuard} from '../media/useDiscardGuard';
import {useMediaPicker} from '../media/useMediaPicker';

/** The composer's text and image. `dialog` must be rendered. */
export const useQuestionDraft = () => {
  const dispatch = useDispatch();
  const runAction = useRunAction();
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const [image, setImage] = useState(null);
  const picker = useMediaPicker(
    ([media]) => setImage(media),
    QUESTION_IMAGE_OPTIONS,
  );

  useDiscardGuard(
    text.trim() !== '' || Boolean(image),
    'Discard your question?',
  );

  // Deletes the plaintext file once the image is sent, replaced, removed or abandoned.
  useEffect(
    () => () => {
      if (image) {
        dispatch(discardMedia([image]));
      }
    },
    [dispatch, image],
  );

  // Keeps what was typed while the question was being stored.
  const clearSentQuestion = () => {
    setText(current =>
      current.startsWith(text) ? current.slice(text.length) : current,
    );
    setImage(null);
  };

  const prependText = prefix => {
    setText(current =>
      current.startsWith(prefix) ? current : prefix + current,
    );
    inputRef.current.focus();
  };

  const restoreQuestion = async (question, {errorCode}) => {
    prependText(question.text);
    if (question.image && !image && errorCode !== 'image_unsupported') {
      await runAction(async () =>
        setImage(await dispatch(copyQuestionImage(question.id))),
      );
    }
  };

  return {
    text,
    image,
    inputRef,
    isPreparingImage: picker.isBusy,
    dialog: picker.dialog,
    canSend: !picker.isBusy && isValidQuestion({text, image}),
    changeText: setText,
    prependText,
    restoreQuestion,
    pickImage: () => picker.pickFromLibrary({mediaType: 'photo', maxCount: 1}),
    captureImage: () => picker.captureWithCamera({mediaType: 'photo'}),
    removeImage: () => setImage(null),
    submitQuestion: () =>
      runAction(submitQuestion({text, image}, clearSentQuestion)),
  };
};

import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {sendAttachments, startRecording} from '../../redux/attachmentsSlice';
import {discardMedia} from '../../redux/mediaThunks';
import {useFeedback} from '../hooks/useFeedback';
import {useRunAction} from '../hooks/useRunAction';
import {MEDIA_ERROR_TEXTS} from '../media/mediaErrorTexts';

const MIN_DURATION_SECONDS = 0.5;

/** `phase` is `idle`, `holding` (a finger is on the button), `locked` (hands-free) or `sending`. */
export const useVoiceRecording = (conversationId, replyToId) => {
  const runAction = useRunAction();
  const {showToast} = useFeedback();
  const [phase, setPhase] = useState('idle');
  const [recording, setRecording] = useState(null);
  // The finger can lift before the microphone has started. Resolves with null if it fails to.
  const startedRecording = useRef(null);

  const resetState = () => {
    startedRecording.current = null;
    setRecording(null);
    setPhase('idle');
  };

  const openMicrophone = async () => {
    let newRecording = null;
    await runAction(async dispatch => {
      newRecording = await dispatch(startRecording());
    }, MEDIA_ERROR_TEXTS);
    setRecording(newRecording);
    if (!newRecording) {
      resetState();
    }
    return newRecording;
  };

  const finishRecording = async () =>
    (await startedRecording.current)?.finish();

  const discardRecording = () =>
    runAction(async dispatch => {
      const finished = finishRecording();
      resetState();
      const item = await finished;
      return item && dispatch(discardMedia([item]));
    });

  /** After a failure the recording stays, so that it can be sent again. */
  const sendRecording = async () => {
    setPhase('sending');
    const isFinished = await runAction(async dispatch => {
      const item = await finishRecording();
      if (item?.durationSeconds >= MIN_DURATION_SECONDS) {
        await dispatch(sendAttachments(conversationId, [item], {replyToId}));
      } else if (item) {
        showToast('Hold to record, and release to send.');
        await dispatch(discardMedia([item]));
      }
    });
    if (isFinished) {
      resetState();
    } else {
      setPhase('locked');
    }
  };

  const handleUnmount = useEffectEvent(discardRecording);
  useEffect(
    () => () => {
      handleUnmount();
    },
    [],
  );

  return {
    phase,
    recording,
    beginRecording: initialPhase => {
      setRecording(null);
      setPhase(initialPhase);
      startedRecording.current ??= openMicrophone();
    },
    lockRecording: () =>
      setPhase(current => (current === 'holding' ? 'locked' : current)),
    discardRecording,
    sendRecording,
  };
};

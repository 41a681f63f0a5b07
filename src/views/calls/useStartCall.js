import {initiateCall} from '../../redux/callsSlice';
import {useFeedback} from '../hooks/useFeedback';
import {usePlatform} from '../hooks/usePlatform';
import {useRunAction} from '../hooks/useRunAction';
import {CALL_ERROR_TEXTS, CALL_MEDIA_STYLES} from './callText';

/** Returns `startCall(contactId, media)`, which shows why a call cannot start. */
export const useStartCall = () => {
  const runAction = useRunAction();
  const {confirmAction} = useFeedback();
  const {permissions} = usePlatform();

  const offerSettings = async error => {
    if (error.code !== 'microphone_denied') {
      throw error;
    }
    const isConfirmed = await confirmAction({
      icon: 'microphone',
      title: 'Calls need the microphone',
      message: CALL_ERROR_TEXTS.microphone_denied,
      cancelLabel: 'Not now',
      confirmLabel: 'Open settings',
    });
    if (isConfirmed) {
      await permissions.openSettings();
    }
  };

  return (contactId, media) =>
    runAction(
      dispatch =>
        dispatch(initiateCall(contactId, media))?.catch(offerSettings),
      CALL_ERROR_TEXTS,
    );
};

/** Returns the IconButton props of a video and a voice call to `contactId`. */
export const useCallActions = contactId => {
  const startCall = useStartCall();
  return Object.entries(CALL_MEDIA_STYLES).map(([media, style]) => ({
    ...style,
    onPress: () => startCall(contactId, media),
  }));
};

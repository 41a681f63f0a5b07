import {acceptCall, hangUpCall} from '../../redux/callsSlice';
import {useRunAction} from '../hooks/useRunAction';
import CallButton from './CallButton';
import CallButtonRow from './CallButtonRow';

const IncomingCallControls = ({call}) => {
  const runAction = useRunAction();
  const isVideo = call.media === 'video';
  return (
    <CallButtonRow>
      <CallButton
        icon="phone-hangup"
        label="Decline"
        fill="decline"
        onPress={() => runAction(hangUpCall())}
      />
      {isVideo && (
        <CallButton
          icon="video-off"
          label="Voice only"
          onPress={() => runAction(acceptCall({isCameraAllowed: false}))}
        />
      )}
      <CallButton
        icon={isVideo ? 'video' : 'phone'}
        label="Accept"
        fill="accept"
        onPress={() => runAction(acceptCall())}
      />
    </CallButtonRow>
  );
};

export default IncomingCallControls;

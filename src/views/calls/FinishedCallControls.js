import {useDispatch} from 'react-redux';

import {dismissCall} from '../../redux/callsSlice';
import CallButton from './CallButton';
import CallButtonRow from './CallButtonRow';
import {useStartCall} from './useStartCall';

const FinishedCallControls = ({call}) => {
  const dispatch = useDispatch();
  const startCall = useStartCall();

  // The call screen closes first, because it would cover the reason for a refusal.
  const redialContact = () => {
    dispatch(dismissCall());
    startCall(call.contactId, call.media);
  };

  return (
    <CallButtonRow>
      <CallButton
        icon="close"
        label="Close"
        onPress={() => dispatch(dismissCall())}
      />
      <CallButton
        icon={call.media === 'video' ? 'video' : 'phone'}
        label="Call again"
        fill="accept"
        onPress={redialContact}
      />
    </CallButtonRow>
  );
};

export default FinishedCallControls;

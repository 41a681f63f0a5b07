// A call owns the microphone and the audio session.
import {AppError} from '../../AppError';
import {isCallActive} from '../calls/callState';

export const assertNoCall = calls => {
  if (isCallActive(calls.getCall())) {
    throw new AppError('audio_in_call', 'a call is using the audio session');
  }
};

/** Returns the function that unsubscribes. */
export const onActiveCall = (calls, listener) =>
  calls.subscribe(call => isCallActive(call) && listener());

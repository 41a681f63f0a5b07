import {openCallSession} from './callSession';
import {registerCallSignals} from './callSignals';
import {isAwaitingAnswer, isCallActive} from './callState';

const EVENTS_BY_REMOTE_STATE = {
  ended: 'remoteHangUp',
  missed: 'remoteHangUp',
  declined: 'remoteDecline',
  busy: 'remoteBusy',
  failed: 'error',
};

/** Answers the peer's signals, and runs a session for as long as the call in `store` is active. */
export const createCallSignalling = (services, store) => {
  const {callLog} = services;
  let session = null;

  const openCall = fields => {
    store.open(fields);
    session = openCallSession(services, {store, sendSignal});
  };

  const isActiveCall = (contactId, callId) =>
    store.getActive()?.id === callId && store.get().contactId === contactId;

  /** Repeats a `callEnd` that was lost. Returns false for an unknown call. */
  const repeatEnding = (contactId, callId) => {
    const call =
      store.get()?.id === callId ? store.get() : callLog.records.get(callId);
    if (call && !isCallActive(call)) {
      sendSignal(contactId, 'callEnd', {callId, state: call.state});
    }
    return call !== null;
  };

  const handleInvite = async (contactId, {callId, media}) => {
    const call = store.getActive();
    if (!call) {
      if (!repeatEnding(contactId, callId)) {
        openCall({id: callId, contactId, direction: 'in', media});
        sendSignal(contactId, 'callRinging', {callId});
      }
    } else if (call.contactId !== contactId) {
      sendSignal(contactId, 'callEnd', {callId, state: 'busy'});
      await callLog.addMissedCall(contactId, {callId, media});
    } else if (call.id === callId) {
      sendSignal(contactId, 'callRinging', {callId});
    } else if (isAwaitingAnswer(call, 'out') && callId < call.id) {
      // Both dialled. The lower id survives, and the other side accepts it.
      session.accept({id: callId});
    } else if (call.state === 'reconnecting') {
      // The peer has lost the call and dials again; its next invitation rings.
      store.dispatch('remoteHangUp');
    }
  };

  const handleEnd = (contactId, {callId, state}) => {
    if (isActiveCall(contactId, callId)) {
      store.dispatch(EVENTS_BY_REMOTE_STATE[state]);
    }
  };

  const sendSignal = registerCallSignals(services, {
    callInvite: handleInvite,
    callRinging: (contactId, {callId}) =>
      isActiveCall(contactId, callId) && store.dispatch('remoteRing'),
    callFrame: (contactId, frame) =>
      isActiveCall(contactId, frame.callId)
        ? session.receiveFrame(frame)
        : repeatEnding(contactId, frame.callId),
    callEnd: handleEnd,
  });

  callLog.onMissedCallPayload((contactId, callId) =>
    handleEnd(contactId, {callId, state: 'ended'}),
  );

  store.subscribe((call, previous) => {
    if (isCallActive(previous) && !isCallActive(call)) {
      session.close();
      session = null;
      sendSignal(call.contactId, 'callEnd', {
        callId: call.id,
        state: call.state,
      });
    }
  });

  return {openCall, getSession: () => session};
};

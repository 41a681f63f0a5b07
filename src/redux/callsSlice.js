import {createSelector} from '@reduxjs/toolkit';

import {isCallActive, isCallScreenVisible} from '../services/calls/callState';
import {createServiceThunk} from './createServiceThunk';
import {createCollectionSlice, createSnapshotSlice} from './mirrorSlices';

export const callSlice = createSnapshotSlice({
  name: 'call',
  initialState: null,
  getSnapshot: ({calls}) => calls.getCall(),
  subscribe: ({calls}, listener) => calls.subscribe(listener),
});

export const callLogSlice = createCollectionSlice({
  name: 'callLog',
  getCollection: ({callLog}) => callLog.records,
});

export const selectCall = callSlice.selectSnapshot;
export const selectIsCallActive = state => isCallActive(selectCall(state));
export const selectIsCallScreenVisible = state =>
  isCallScreenVisible(selectCall(state));

/** Finished calls, newest first. */
export const selectCallHistory = createSelector(
  callLogSlice.selectAll,
  records => records.filter(record => !isCallActive(record)).reverse(),
);
export const selectMissedCallCount = createSelector(
  callLogSlice.selectAll,
  records => records.filter(record => record.isUnseen).length,
);

export const initiateCall = createServiceThunk(({calls}, contactId, media) =>
  calls.initiate(contactId, media),
);
export const acceptCall = createServiceThunk(({calls}, options) =>
  calls.accept(options),
);
export const hangUpCall = createServiceThunk(({calls}) => calls.hangUp());
export const dismissCall = createServiceThunk(({calls}) => calls.dismiss());
export const clearCallError = createServiceThunk(({calls}) =>
  calls.clearError(),
);
export const setCallMinimized = createServiceThunk(({calls}, isMinimized) =>
  calls.setMinimized(isMinimized),
);
export const setCallMuted = createServiceThunk(({calls}, isMuted) =>
  calls.setMuted(isMuted),
);
export const setSpeakerOn = createServiceThunk(({calls}, isSpeakerOn) =>
  calls.setSpeakerOn(isSpeakerOn),
);
export const setCameraOn = createServiceThunk(({calls}, isCameraOn) =>
  calls.setCameraOn(isCameraOn),
);
export const setFrontCamera = createServiceThunk(({calls}, isFrontCamera) =>
  calls.setFrontCamera(isFrontCamera),
);

export const markCallsAsSeen = createServiceThunk(({callLog}) =>
  callLog.markAllAsSeen(),
);
export const removeCallRecord = createServiceThunk(({callLog}, id) =>
  callLog.remove(id),
);
export const clearCallHistory = createServiceThunk(({callLog}) =>
  callLog.clear(),
);

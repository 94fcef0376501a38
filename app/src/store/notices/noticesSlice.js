// What the app shows after a call. It is held in memory only: there is no call log.

import { createSlice } from '@reduxjs/toolkit';

import { callChanged } from '../call/callSlice';
import { identityEnded } from '../identity/identitySlice';

const initialState = { endedCall: null, hasMissedCall: false };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    /** `wasRinging` is true for an incoming call that this user never accepted. */
    callEnded(state, { payload: { call, wasRinging } }) {
      const { peerNumber, direction, endReason, connectedAt } = call;
      if (wasRinging && endReason !== 'declined') {
        state.hasMissedCall = true;
      } else {
        state.endedCall = { peerNumber, direction, endReason, wasConnected: connectedAt !== null };
      }
    },
    endedCallNoticeDismissed(state) {
      state.endedCall = null;
    },
    missedCallNoticeDismissed(state) {
      state.hasMissedCall = false;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(callChanged, (state, { payload: call }) => {
        if (call) state.endedCall = null;
      })
      .addCase(identityEnded, () => initialState);
  },
  selectors: {
    selectEndedCallNotice: (state) => state.endedCall,
    selectHasMissedCall: (state) => state.hasMissedCall,
  },
});

export const { callEnded, endedCallNoticeDismissed, missedCallNoticeDismissed } =
  noticesSlice.actions;

export const { selectEndedCallNotice, selectHasMissedCall } = noticesSlice.selectors;

import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** The call engine's call. An ended call stays briefly, so that its screen can say why. */
  call: null,
  /** Covers the microphone prompt, during which an outgoing `call` does not exist yet. */
  isBeingPlaced: false,
  isMinimized: false,
  /** Set once the app has been in the background while this call was ringing. */
  isRingingInNotification: false,
  audioRoute: 'earpiece',
};

export const callSlice = createSlice({
  name: 'call',
  initialState,
  reducers: {
    callChanged(state, { payload: call }) {
      if (call?.roomId !== state.call?.roomId) {
        state.isMinimized = false;
        state.isRingingInNotification = false;
      }
      state.call = call;
    },
    ringingMovedToNotification(state) {
      state.isRingingInNotification = true;
    },
    callPlacementChanged(state, { payload: isBeingPlaced }) {
      state.isBeingPlaced = isBeingPlaced;
    },
    callMinimized(state) {
      state.isMinimized = true;
    },
    callRestored(state) {
      state.isMinimized = false;
    },
    audioRouteChanged(state, { payload: audioRoute }) {
      state.audioRoute = audioRoute;
    },
  },
  selectors: {
    selectCall: (state) => state.call,
    selectActiveCall: ({ call }) => (call?.state === 'ended' ? null : call),
    selectIsCallInSetup: ({ call, isBeingPlaced }) =>
      isBeingPlaced || call?.state === 'ringing' || call?.state === 'connecting',
    selectIsRinging: ({ call }) => call?.direction === 'incoming' && call.state === 'ringing',
    selectIsRingingInNotification: (state) => state.isRingingInNotification,
    selectIsCallMinimized: (state) => state.isMinimized,
    selectAudioRoute: (state) => state.audioRoute,
  },
});

export const {
  callChanged,
  ringingMovedToNotification,
  callPlacementChanged,
  callMinimized,
  callRestored,
  audioRouteChanged,
} = callSlice.actions;

export const {
  selectCall,
  selectActiveCall,
  selectIsCallInSetup,
  selectIsRinging,
  selectIsRingingInNotification,
  selectIsCallMinimized,
  selectAudioRoute,
} = callSlice.selectors;

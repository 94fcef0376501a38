import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** The call engine's call. An ended call stays briefly, so that its screen can say why. */
  call: null,
  isMinimized: false,
  audioRoute: 'earpiece',
};

export const callSlice = createSlice({
  name: 'call',
  initialState,
  reducers: {
    callChanged: (state, { payload: call }) => {
      if (call?.roomId !== state.call?.roomId) state.isMinimized = false;
      state.call = call;
    },
    callMinimized: (state) => {
      state.isMinimized = true;
    },
    callRestored: (state) => {
      state.isMinimized = false;
    },
    audioRouteChanged: (state, { payload: audioRoute }) => {
      state.audioRoute = audioRoute;
    },
  },
  selectors: {
    selectCall: (state) => state.call,
    selectActiveCall: ({ call }) => (call?.state === 'ended' ? null : call),
    selectIsRinging: ({ call }) => call?.direction === 'incoming' && call.state === 'ringing',
    selectIsCallMinimized: (state) => state.isMinimized,
    selectAudioRoute: (state) => state.audioRoute,
  },
});

export const { callChanged, callMinimized, callRestored, audioRouteChanged } = callSlice.actions;

export const {
  selectCall,
  selectActiveCall,
  selectIsRinging,
  selectIsCallMinimized,
  selectAudioRoute,
} = callSlice.selectors;

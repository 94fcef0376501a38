import { createAction, createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** loading, generatingKeys, registering, failed, storageFailed, ready or released */
  phase: 'loading',
  /** The cause of the `failed` phase, in the user's words. */
  errorText: null,
  number: null,
  publicKey: null,
  /** `null` after a reinstall, until the first heartbeat. */
  numberState: null,
  releaseCause: null,
  /** The server's time minus this device's. */
  clockOffsetMs: 0,
};

export const identitySlice = createSlice({
  name: 'identity',
  initialState,
  reducers: {
    setupPhaseChanged: (state, { payload: phase }) => ({ ...initialState, phase }),
    registrationFailed: (state, { payload: errorText }) => ({
      ...initialState,
      phase: 'failed',
      errorText,
    }),
    /** The number is known, from storage or from the registry. Features load their data. */
    identityLoaded: (state, { payload }) => ({ ...initialState, ...payload, phase: 'ready' }),
    /**
     * This device holds no number. Features erase the data that belonged to one. The payload is
     * the release cause, if the user is to be told.
     */
    identityEnded: (state, { payload: releaseCause = null }) => ({
      ...initialState,
      phase: releaseCause ? 'released' : 'loading',
      releaseCause,
    }),
    numberStatusChanged(state, { payload: { numberState, clockOffsetMs } }) {
      state.numberState = numberState;
      state.clockOffsetMs = clockOffsetMs;
    },
  },
  selectors: {
    selectIdentity: (state) => state,
    selectHasNumber: (state) => state.phase === 'ready',
    selectOwnNumber: (state) => state.number,
    selectNumberState: (state) => state.numberState,
    selectClockOffsetMs: (state) => state.clockOffsetMs,
  },
});

/** The app is signed in on a fresh connection. Features subscribe again and retry pending work. */
export const sessionStarted = createAction('identity/sessionStarted');

/** A Firestore listener has failed. The app checks its sign-in and starts a new session. */
export const sessionInterrupted = createAction('identity/sessionInterrupted');

export const {
  setupPhaseChanged,
  registrationFailed,
  identityLoaded,
  identityEnded,
  numberStatusChanged,
} = identitySlice.actions;

export const {
  selectIdentity,
  selectHasNumber,
  selectOwnNumber,
  selectNumberState,
  selectClockOffsetMs,
} = identitySlice.selectors;

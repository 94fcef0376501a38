import {
  callPlacementChanged,
  selectActiveCall,
  selectAudioRoute,
  selectIsRinging,
} from './callSlice';

export function placeCall({ peerNumber, peerPublicKey }) {
  return async (dispatch, getState, { callEngine, identity }) => {
    dispatch(callPlacementChanged(true));
    try {
      await identity.runSignedIn(() => callEngine.placeCall({ peerNumber, peerPublicKey }));
    } finally {
      dispatch(callPlacementChanged(false));
    }
  };
}

export function acceptCall() {
  return (dispatch, getState, { callEngine }) => callEngine.acceptCall();
}

export function endCall() {
  return (dispatch, getState, { callEngine }) => callEngine.endCall();
}

/** Does nothing unless a call from `peerNumber` is ringing. */
export function declineCallFrom(peerNumber) {
  return (dispatch, getState) => {
    const state = getState();
    const isPeerRinging =
      selectIsRinging(state) && selectActiveCall(state).peerNumber === peerNumber;
    if (isPeerRinging) dispatch(endCall());
  };
}

export function toggleMute() {
  return (dispatch, getState, { callEngine }) => {
    const call = selectActiveCall(getState());
    if (call) callEngine.setMuted(!call.isMuted);
  };
}

export function toggleSpeaker() {
  return (dispatch, getState, { callAudio }) => {
    callAudio.setSpeakerOn(selectAudioRoute(getState()) !== 'speaker');
  };
}

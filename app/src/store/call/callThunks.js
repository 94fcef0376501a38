import { selectActiveCall, selectAudioRoute } from './callSlice';

export function placeCall({ peerNumber, peerPublicKey }) {
  return (dispatch, getState, { callEngine, identity }) =>
    identity.runSignedIn(() => callEngine.placeCall({ peerNumber, peerPublicKey }));
}

export function acceptCall() {
  return (dispatch, getState, { callEngine }) => callEngine.acceptCall();
}

export function endCall() {
  return (dispatch, getState, { callEngine }) => callEngine.endCall();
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

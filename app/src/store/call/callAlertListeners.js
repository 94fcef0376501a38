// Derives the ringtone, the audio session and the call's notification from the state of the call.

import { getPeerName } from '@fiveline/client/presentation/numberText.js';

import { appForegrounded, selectAppState } from '../device/deviceSlice';
import { watchState } from '../watchState';
import {
  ringingMovedToNotification,
  selectActiveCall,
  selectCall,
  selectIsRinging,
  selectIsRingingInNotification,
} from './callSlice';

function selectIsRingingInBackground(state) {
  return selectIsRinging(state) && selectAppState(state) === 'background';
}

// Ringing never moves back into the app. Android's full-screen notification activates the app for
// a moment behind the lock screen, and clearing the notification then would start a loop.
function selectIsRingingInApp(state) {
  return (
    selectIsRinging(state) &&
    !selectIsRingingInBackground(state) &&
    !selectIsRingingInNotification(state)
  );
}

function selectHasMicrophone(state) {
  return selectActiveCall(state) !== null && !selectIsRinging(state);
}

function selectIsRingingBack(state) {
  return selectHasMicrophone(state) && selectCall(state).state === 'ringing';
}

// The key includes the room, which changes when two people dial each other.
function selectNotificationKey(state) {
  const call = selectActiveCall(state);
  return call && !selectIsRingingInApp(state) ? `${call.roomId}:${selectIsRinging(state)}` : null;
}

function updateNotification(state, notifications) {
  const call = selectActiveCall(state);
  if (!call || selectIsRingingInApp(state)) return notifications.clearCall();
  const { roomId, peerNumber } = call;
  return selectIsRinging(state)
    ? notifications.showIncomingCall({ roomId, peerName: getPeerName(peerNumber) })
    : notifications.showOngoingCall({ roomId });
}

export function addCallAlertListeners(startListening) {
  watchState(startListening, selectIsRingingInBackground, (isInBackground, { dispatch }) => {
    if (isInBackground) dispatch(ringingMovedToNotification());
  });

  watchState(startListening, selectIsRingingInApp, (isRinging, { extra: { callAudio } }) =>
    isRinging ? callAudio.startRingtone() : callAudio.stopRingtone(),
  );

  watchState(startListening, selectHasMicrophone, (hasMicrophone, { extra: { callAudio } }) =>
    hasMicrophone ? callAudio.startSession() : callAudio.stopSession(),
  );

  watchState(startListening, selectIsRingingBack, (isRingingBack, { extra: { callAudio } }) =>
    isRingingBack ? callAudio.startRingback() : callAudio.stopRingback(),
  );

  watchState(startListening, selectNotificationKey, (key, { extra, getState }) =>
    updateNotification(getState(), extra.notifications),
  );

  // On iOS, the alert of a call that rang while the app was suspended outlasts that call.
  startListening({
    actionCreator: appForegrounded,
    effect: async (action, { extra: { notifications }, getState }) => {
      if (!selectActiveCall(getState())) await notifications.clearCall();
    },
  });
}

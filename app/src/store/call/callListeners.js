// Keeps the call engine in step with the identity, the session and the network.

import { logError } from '@fiveline/client/logError.js';
import { isAnyOf } from '@reduxjs/toolkit';

import { networkSwitched } from '../device/deviceSlice';
import {
  identityEnded,
  identityLoaded,
  sessionInterrupted,
  sessionStarted,
} from '../identity/identitySlice';
import { callEnded } from '../notices/noticesSlice';
import { callChanged, selectActiveCall, selectCall, selectIsRinging } from './callSlice';

const ENDED_CALL_DISPLAY_MS = 1_200;

async function listenForCalls(action, { dispatch, extra: { callEngine }, take }) {
  const stopListening = callEngine.listenForCalls((error) => {
    logError('listenForCalls', error);
    dispatch(sessionInterrupted());
  });
  try {
    await take(isAnyOf(sessionStarted, identityEnded));
  } finally {
    stopListening();
  }
}

async function dismissEndedCall({ payload: call }, listenerApi) {
  const { condition, dispatch, getOriginalState } = listenerApi;
  const wasRinging = selectIsRinging(getOriginalState());
  if (!wasRinging) {
    const isReplaced = await condition(
      (action, state) => selectCall(state)?.roomId !== call.roomId,
      ENDED_CALL_DISPLAY_MS,
    );
    if (isReplaced) return;
  }
  dispatch(callChanged(null));
  dispatch(callEnded({ call, wasRinging }));
}

export function addCallListeners(startListening) {
  startListening({
    actionCreator: identityLoaded,
    effect: (action, { extra: { callEngine, identity } }) =>
      callEngine.setIdentity(identity.getCredentials()),
  });

  startListening({
    actionCreator: identityEnded,
    effect: async (action, { extra: { callEngine, joinedRooms } }) => {
      callEngine.endCall();
      callEngine.setIdentity(null);
      await joinedRooms.clearRooms();
    },
  });

  startListening({ actionCreator: sessionStarted, effect: listenForCalls });

  startListening({
    actionCreator: sessionStarted,
    effect: (action, { extra: { joinedRooms }, getState }) =>
      joinedRooms.endAbandonedRooms((roomId) => selectActiveCall(getState())?.roomId === roomId),
  });

  startListening({
    actionCreator: networkSwitched,
    effect: (action, { extra: { callEngine } }) => callEngine.handleNetworkChange(),
  });

  startListening({
    predicate: (action) => callChanged.match(action) && action.payload?.state === 'ended',
    effect: dismissEndedCall,
  });
}

// Keeps the call engine in step with the identity, the session and the network.

import { logError } from '@fiveline/client/logError.js';

import { networkSwitched } from '../device/deviceSlice';
import {
  identityEnded,
  identityLoaded,
  sessionInterrupted,
  sessionStarted,
} from '../identity/identitySlice';
import { callEnded } from '../notices/noticesSlice';
import { callChanged, selectCall, selectIsRinging } from './callSlice';

const ENDED_CALL_DISPLAY_MS = 1_200;

async function listenForCalls(action, listenerApi) {
  const { cancelActiveListeners, dispatch, extra, pause, take } = listenerApi;
  const { callEngine, joinedRooms } = extra;
  cancelActiveListeners();

  // This comes first, so that a room whose keys were lost with an earlier process does not ring.
  const roomIds = await pause(joinedRooms.loadRoomIds());
  roomIds.forEach((roomId) => callEngine.closeLeftoverRoom(roomId));

  const stopListening = callEngine.listenForCalls((error) => {
    logError('listenForCalls', error);
    dispatch(sessionInterrupted());
  });
  try {
    await take(identityEnded.match);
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
      callEngine.setIdentity(null);
      await joinedRooms.clearRooms();
    },
  });

  startListening({ actionCreator: sessionStarted, effect: listenForCalls });

  startListening({
    actionCreator: networkSwitched,
    effect: (action, { extra: { callEngine } }) => callEngine.handleNetworkChange(),
  });

  startListening({
    predicate: (action) => callChanged.match(action) && action.payload?.state === 'ended',
    effect: dismissEndedCall,
  });
}

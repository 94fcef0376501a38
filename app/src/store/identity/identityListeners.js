import { logError } from '@fiveline/client/logError.js';
import { isAnyOf } from '@reduxjs/toolkit';

import {
  appForegrounded,
  networkSwitched,
  selectAppState,
  selectIsOnline,
} from '../device/deviceSlice';
import { identityLoaded, selectHasNumber, sessionInterrupted } from './identitySlice';
import { sendHeartbeat, startSession } from './identityThunks';

const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Starts a session and checks in, retrying until that succeeds or a newer attempt replaces it. */
async function maintainSession(action, { cancelActiveListeners, delay, dispatch, getState }) {
  cancelActiveListeners();
  if (sessionInterrupted.match(action)) await delay(MIN_RETRY_DELAY_MS);

  let retryDelayMs = MIN_RETRY_DELAY_MS;
  while (selectHasNumber(getState()) && selectIsOnline(getState())) {
    try {
      await dispatch(startSession({ shouldReconnect: !identityLoaded.match(action) }));
      // A push wake is not a visit: it must not keep an abandoned number alive.
      if (selectAppState(getState()) !== 'background') await dispatch(sendHeartbeat());
      return;
    } catch (error) {
      logError('maintainSession', error);
    }
    await delay(retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}

export function addIdentityListeners(startListening) {
  startListening({
    matcher: isAnyOf(identityLoaded, appForegrounded, networkSwitched, sessionInterrupted),
    effect: maintainSession,
  });
}

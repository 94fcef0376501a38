import { isAnyOf } from '@reduxjs/toolkit';

import { appForegrounded, networkSwitched, selectAppState } from '../device/deviceSlice';
import { MIN_RETRY_DELAY_MS, retryWhileOnline } from '../retryWhileOnline';
import { identityLoaded, sessionInterrupted } from './identitySlice';
import { sendHeartbeat, startSession } from './identityThunks';

async function maintainSession(action, listenerApi) {
  const { cancelActiveListeners, delay, dispatch, getState } = listenerApi;
  cancelActiveListeners();
  if (sessionInterrupted.match(action)) await delay(MIN_RETRY_DELAY_MS);

  await retryWhileOnline('maintainSession', listenerApi, async () => {
    await dispatch(startSession({ shouldReconnect: !identityLoaded.match(action) }));
    // A push wake is not a visit: it must not keep an abandoned number alive.
    if (selectAppState(getState()) !== 'background') await dispatch(sendHeartbeat());
  });
}

export function addIdentityListeners(startListening) {
  startListening({
    matcher: isAnyOf(identityLoaded, appForegrounded, networkSwitched, sessionInterrupted),
    effect: maintainSession,
  });
}

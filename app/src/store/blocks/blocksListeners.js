import { logError } from '@fiveline/client/logError.js';

import { identityEnded, identityLoaded, sessionStarted } from '../identity/identitySlice';
import { blocksLoaded } from './blocksSlice';
import { loadBlocks, sendAllPendingActions } from './blocksThunks';

export const RETRY_DELAY_MS = 60_000;

/** Each attempt loads the entries again, so this repeats until no action is pending. */
async function retryPendingActions({ payload: entries }, listenerApi) {
  listenerApi.cancelActiveListeners();
  if (!entries.some((entry) => entry.pendingAction)) return;
  await listenerApi.delay(RETRY_DELAY_MS);
  await listenerApi.dispatch(sendAllPendingActions());
}

export function addBlocksListeners(startListening) {
  startListening({
    actionCreator: identityLoaded,
    effect: (action, { dispatch }) => dispatch(loadBlocks()),
  });
  startListening({
    actionCreator: sessionStarted,
    effect: (action, { dispatch }) => dispatch(sendAllPendingActions()),
  });
  startListening({ actionCreator: blocksLoaded, effect: retryPendingActions });
  startListening({
    actionCreator: identityEnded,
    effect: (action, { extra: { blocks } }) =>
      blocks.clearEntries().catch((error) => logError('clearBlocks', error)),
  });
}

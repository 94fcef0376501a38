import { logError } from '@fiveline/client/logError.js';

import { identityEnded, identityLoaded, sessionStarted } from '../identity/identitySlice';
import { loadBlocks, sendAllPendingActions } from './blocksThunks';

export function addBlocksListeners(startListening) {
  startListening({
    actionCreator: identityLoaded,
    effect: (action, { dispatch }) => dispatch(loadBlocks()),
  });
  startListening({
    actionCreator: sessionStarted,
    effect: (action, { dispatch }) => dispatch(sendAllPendingActions()),
  });
  startListening({
    actionCreator: identityEnded,
    effect: (action, { extra: services }) =>
      services.blocks.clearEntries().catch((error) => logError('clearBlocks', error)),
  });
}

import { logError } from '@fiveline/client/logError.js';
import { ERROR_CODES } from '@fiveline/contract/errors.js';

import { assertOnline } from '../device/assertOnline';
import { selectIsOnline } from '../device/deviceSlice';
import { assertOtherNumber } from '../keys/assertOtherNumber';
import {
  blocksLoaded,
  blocksLoadFailed,
  hiddenBlockDeleted,
  hiddenBlocksListed,
  selectBlockEntries,
  selectBlockEntry,
} from './blocksSlice';

export function loadBlocks() {
  return async (dispatch, getState, { blocks }) => {
    try {
      dispatch(blocksLoaded(await blocks.listEntries()));
    } catch (error) {
      logError('loadBlocks', error);
      dispatch(blocksLoadFailed());
    }
  };
}

/**
 * Sends the pending action of `number`, and resolves whether the server confirmed it. If not, the
 * action stays pending and is sent again every minute and at the start of each session.
 *
 * @throws {FivelineError} `rate-limited`, or a final refusal, which also removes the entry.
 */
function sendPendingAction(number) {
  return async (dispatch, getState, { blocks }) => {
    await dispatch(loadBlocks());
    if (!selectIsOnline(getState())) return false;
    try {
      await blocks.sendPendingAction(number).finally(() => dispatch(loadBlocks()));
      return true;
    } catch (error) {
      const isRefusalFinal = selectBlockEntry(getState(), number) === null;
      if (isRefusalFinal || error.code === ERROR_CODES.rateLimited) throw error;
      logError('sendPendingAction', error);
      return false;
    }
  };
}

export function blockNumber(number) {
  return async (dispatch, getState, { blocks }) => {
    assertOtherNumber(getState(), number);
    await blocks.stageBlock(number);
    return dispatch(sendPendingAction(number));
  };
}

export function unblockNumber(number) {
  return async (dispatch, getState, { blocks }) => {
    await blocks.stageUnblock(number);
    return dispatch(sendPendingAction(number));
  };
}

export function sendAllPendingActions() {
  return async (dispatch, getState) => {
    await dispatch(loadBlocks());
    const pendingEntries = selectBlockEntries(getState()).filter((entry) => entry.pendingAction);
    for (const { number } of pendingEntries) {
      await dispatch(sendPendingAction(number)).catch((error) =>
        logError('sendAllPendingActions', error),
      );
    }
  };
}

/** Brings the list in line with the server's blocks. */
export function reconcileBlocks() {
  return async (dispatch, getState, { blocks }) => {
    await dispatch(sendAllPendingActions());
    assertOnline(getState());
    dispatch(hiddenBlocksListed(await blocks.reconcileEntries()));
    await dispatch(loadBlocks());
  };
}

/** Resolves `true` as `unblockNumber` does, but throws instead of leaving the action pending. */
export function deleteHiddenBlock(blockId) {
  return async (dispatch, getState, { blocks }) => {
    assertOnline(getState());
    await blocks.deleteHiddenBlock(blockId);
    dispatch(hiddenBlockDeleted(blockId));
    return true;
  };
}

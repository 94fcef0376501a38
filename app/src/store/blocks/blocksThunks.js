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

export const loadBlocks = () => async (dispatch, getState, services) => {
  try {
    dispatch(blocksLoaded(await services.blocks.listEntries()));
  } catch (error) {
    logError('loadBlocks', error);
    dispatch(blocksLoadFailed());
  }
};

/**
 * Sends the pending action of `number`, and resolves whether the server confirmed it. If not, the
 * action stays pending and is sent again every minute and at the start of each session.
 *
 * @throws {FivelineError} `rate-limited`, or a final refusal, which also removes the entry.
 */
export const sendPendingAction = (number) => async (dispatch, getState, services) => {
  await dispatch(loadBlocks());
  if (!selectIsOnline(getState())) return false;
  try {
    await services.blocks.sendPendingAction(number).finally(() => dispatch(loadBlocks()));
    return true;
  } catch (error) {
    const isRefusedForGood = selectBlockEntry(getState(), number) === null;
    if (isRefusedForGood || error.code === ERROR_CODES.rateLimited) throw error;
    logError('sendPendingAction', error);
    return false;
  }
};

export const blockNumber = (number) => async (dispatch, getState, services) => {
  assertOtherNumber(getState(), number);
  await services.blocks.stageBlock(number);
  return dispatch(sendPendingAction(number));
};

export const unblockNumber = (number) => async (dispatch, getState, services) => {
  await services.blocks.stageUnblock(number);
  return dispatch(sendPendingAction(number));
};

export const sendAllPendingActions = () => async (dispatch, getState) => {
  await dispatch(loadBlocks());
  const pendingEntries = selectBlockEntries(getState()).filter((entry) => entry.pendingAction);
  for (const { number } of pendingEntries) {
    await dispatch(sendPendingAction(number)).catch((error) =>
      logError('sendAllPendingActions', error),
    );
  }
};

/** Brings the list in line with the server's blocks. */
export const reconcileBlocks = () => async (dispatch, getState, services) => {
  await dispatch(sendAllPendingActions());
  assertOnline(getState());
  dispatch(hiddenBlocksListed(await services.blocks.reconcileEntries()));
  await dispatch(loadBlocks());
};

/** Resolves `true` as `unblockNumber` does, but throws instead of leaving the action pending. */
export const deleteHiddenBlock = (blockId) => async (dispatch, getState, services) => {
  assertOnline(getState());
  await services.blocks.deleteHiddenBlock(blockId);
  dispatch(hiddenBlockDeleted(blockId));
  return true;
};

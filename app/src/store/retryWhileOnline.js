import { logError } from '@fiveline/client/logError.js';

import { selectIsOnline } from './device/deviceSlice';
import { selectHasNumber } from './identity/identitySlice';

export const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Runs `task` in a store listener, with exponential backoff, until it succeeds, the listener is
 * cancelled, or the device is offline or holds no number.
 */
export async function retryWhileOnline(operation, { delay, getState }, task) {
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  while (selectHasNumber(getState()) && selectIsOnline(getState())) {
    try {
      await task();
      return;
    } catch (error) {
      logError(operation, error);
    }
    await delay(retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}

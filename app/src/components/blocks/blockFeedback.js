import { showToast } from '../ui/showToast';

export const BLOCK_EFFECT_TEXT =
  "Their calls ring out and their messages never arrive. They aren't told.";

export const BLOCK_FAILURE_TEXT = "Couldn't block this number. Try again.";

/** @param {boolean} isConfirmed Whether the server has confirmed the block. */
export function showBlockToast(number, isConfirmed) {
  if (isConfirmed) showToast(`${number} blocked`, { tone: 'success' });
  else showToast(`${number} will be blocked once Fiveline reconnects`, { tone: 'warning' });
}

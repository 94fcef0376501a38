import { RING_TIMEOUT_MS } from '@fiveline/contract/limits.js';

import { selectIsCallInSetup } from '../call/callSlice';
import { selectAppState } from '../device/deviceSlice';

/**
 * Calls `onExit` when the user leaves the app, and returns a function that unsubscribes.
 *
 * Android reports its own prompts as `background`, so two cases do not count: being there from the
 * start (the passcode screen), and going there while a call is set up (the microphone prompt).
 */
export function subscribeToAppExit(store, onExit) {
  const isInBackground = () => selectAppState(store.getState()) === 'background';
  const isCallInSetup = () => selectIsCallInSetup(store.getState());
  let wasInBackground = isInBackground();
  let backgroundedAt = null;

  return store.subscribe(() => {
    if (isInBackground() && !wasInBackground) backgroundedAt = Date.now();
    wasInBackground = isInBackground();
    if (backgroundedAt === null) return;

    // A suspended app learns that the call has ended only after it is back in the foreground.
    const hasOutlastedRinging = Math.abs(Date.now() - backgroundedAt) > RING_TIMEOUT_MS;
    const isExit = hasOutlastedRinging || (isInBackground() && !isCallInSetup());
    if (isExit || !isInBackground()) backgroundedAt = null;
    if (isExit) onExit();
  });
}

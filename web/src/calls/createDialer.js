import { logError } from '@fiveline/client/logError.js';
import { parseNumber } from '@fiveline/contract/parseNumber.js';

/**
 * @typedef {object} DialerState
 * @property {string} input The content of the number field.
 * @property {null | 'preparing' | 'dialing'} pendingStep `preparing` waits for the engine and the
 *   microphone, `dialing` for the server.
 * @property {import('@fiveline/client/calls/callState.js').Call | null} call Set once the server
 *   has started the call, so a refused call never shows as ringing.
 * @property {Error | null} error Why the last call did not start.
 * @property {boolean} hasLoadFailed
 */
const NO_CALL = { pendingStep: null, call: null, error: null };

/** Holds the page's state, and connects it to a call engine that loads after the first paint. */
export function createDialer({ loadEngine, ringback }) {
  const listeners = new Set();
  let state = { ...NO_CALL, input: '', hasLoadFailed: false };
  let engine = null;
  let enginePromise = null;
  // Identifies the current `placeCall`, so that a cancelled one changes nothing when it settles.
  let currentAttempt = null;

  function updateState(changes) {
    state = { ...state, ...changes };
    if (state.call?.state === 'ringing') ringback.start();
    else if (!state.pendingStep) ringback.release();
    for (const listener of listeners) listener();
  }

  function handleCallChange(call) {
    if (state.call) updateState({ call });
    else if (state.pendingStep && call?.state === 'ringing')
      updateState({ pendingStep: 'dialing' });
  }

  async function initializeEngine() {
    try {
      engine = await loadEngine();
      engine.subscribe(handleCallChange);
    } catch (error) {
      logError('loadEngine', error);
      currentAttempt = null;
      updateState({ ...NO_CALL, hasLoadFailed: true });
    }
  }

  function preloadEngine() {
    enginePromise ??= initializeEngine();
    return enginePromise;
  }

  async function placeCall() {
    const { digits, isComplete } = parseNumber(state.input);
    const isCallActive = state.call && state.call.state !== 'ended';
    if (!isComplete || state.pendingStep || isCallActive || state.hasLoadFailed) return;

    const attempt = Symbol('attempt');
    currentAttempt = attempt;
    updateState({ ...NO_CALL, pendingStep: 'preparing' });
    try {
      ringback.prepare();
      await preloadEngine();
      if (currentAttempt !== attempt) return;
      await engine.placeWebCall({ peerNumber: digits });
      if (currentAttempt === attempt) updateState({ ...NO_CALL, call: engine.getCall() });
    } catch (error) {
      if (currentAttempt === attempt) updateState({ ...NO_CALL, error });
    }
  }

  function cancelCall() {
    currentAttempt = null;
    updateState(NO_CALL);
    engine?.endCall();
  }

  return {
    /** @returns {DialerState} */
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    preloadEngine,
    placeCall,
    /** Ends the call or the attempt at one, and returns to the number field. */
    cancelCall,
    setInput: (input) => updateState({ input, error: null }),
    endCall: () => engine.endCall(),
    toggleMute: () => engine.setMuted(!state.call.isMuted),
    getPeerAudioLevel: () => engine.getPeerAudioLevel(),
    handleNetworkChange: () => engine?.handleNetworkChange(),

    /** Like `cancelCall`, and also erases the number. */
    reset() {
      cancelCall();
      updateState({ input: '' });
    },
  };
}

// The call engine of the app and the website. It holds one call at a time, and every method is safe
// to call twice. docs/protocol.md specifies what it sends.

import { createActiveCall } from './createActiveCall.js';
import { createIncomingCalls } from './createIncomingCalls.js';
import { createOutgoingCalls } from './createOutgoingCalls.js';
import { createRoomRequests } from './createRoomRequests.js';

/**
 * @param {object} dependencies
 * @param {ReturnType<import('../backend/createBackend.js').createBackend>} dependencies.backend
 * @param {import('../crypto/sodium.js').Sodium} dependencies.sodium
 * @param {ReturnType<import('../browser/createBrowserWebRtc.js').createBrowserWebRtc>}
 *   dependencies.webRtc
 * @param {(roomId: string) => void} [dependencies.onRoomJoined] Precedes the first request or write
 *   for a room.
 * @param {(roomId: string) => void} [dependencies.onRoomClosed] Follows once the server is known to
 *   have ended the room. Pass a room that was joined and not closed to `closeLeftoverRoom`.
 */
export function createCallEngine(dependencies) {
  let identity = null;
  const activeCall = createActiveCall(dependencies);
  const roomRequests = createRoomRequests(dependencies);
  const context = { ...dependencies, activeCall, roomRequests, getIdentity: () => identity };
  const { placeCall, placeWebCall, abandonPendingRequest } = createOutgoingCalls(context);

  /** Declines, cancels or hangs up, according to the state of the call. */
  function endCall() {
    abandonPendingRequest();
    activeCall.getOngoingSession()?.dispatchEvent({ type: 'endedByUser' });
  }

  return {
    placeCall,
    placeWebCall,
    ...createIncomingCalls(context),
    endCall,

    /** An ended call stays until the next one. @returns {import('./callState.js').Call | null} */
    getCall: activeCall.getCall,
    subscribe: activeCall.subscribe,

    /** @param {{ number: string, publicKey: string, secretKey: string } | null} nextIdentity */
    setIdentity(nextIdentity) {
      const hasChanged = nextIdentity?.publicKey !== identity?.publicKey;
      identity = nextIdentity;
      if (hasChanged) endCall();
    },

    setMuted(isMuted) {
      activeCall.getOngoingSession()?.dispatchEvent({ type: 'muteChanged', isMuted });
    },

    /** @returns {Promise<number>} From 0 to 1. */
    getPeerAudioLevel: async () => activeCall.getOngoingSession()?.getPeerAudioLevel() ?? 0,

    handleNetworkChange() {
      activeCall.getOngoingSession()?.restartIce();
    },

    /** Resolves once no call is ongoing and no `endCall` request is in flight. */
    async waitUntilIdle() {
      while (activeCall.getOngoingSession() || roomRequests.hasPendingClosures()) {
        if (activeCall.getOngoingSession()) await activeCall.waitForChange();
        else await roomRequests.waitForPendingClosures();
      }
    },
  };
}

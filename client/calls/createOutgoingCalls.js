import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { WEB_CALLER } from '@fiveline/contract/fields.js';

import { generateKeyPair } from '../crypto/keyPair.js';
import { generateId } from '../crypto/random.js';
import { computeKeyCommitment } from './callKeys.js';
import { isRingingWithPeer } from './callState.js';

const WEB_IDENTITY = { number: WEB_CALLER, publicKey: null, secretKey: null };

function createCallInProgressError() {
  return new FivelineError(ERROR_CODES.callInProgress, 'Another call is in progress');
}

export function createOutgoingCalls({ sodium, webRtc, activeCall, roomRequests, getIdentity }) {
  // The request that is waiting for the microphone, and so has no call yet.
  let pendingRequest = null;

  async function ringPeer({ peer, identity, openRoom }, microphone) {
    const roomId = generateId(sodium);
    const ephemeralKeyPair = generateKeyPair(sodium);
    const invitation = {
      roomId,
      from: identity.number,
      to: peer.peerNumber,
      callerPublicKey: identity.publicKey,
      calleePublicKey: peer.peerPublicKey,
      keyCommitment: computeKeyCommitment(sodium, roomId, ephemeralKeyPair.publicKey),
    };
    const { opening, closeRoom } = openRoom(invitation);
    const session = activeCall.createSession({ roomId, direction: 'outgoing', ...peer }, closeRoom);
    session.attachMicrophone(microphone);
    activeCall.setSession(session);

    try {
      const { iceServers, calleePublicKey } = await opening;
      const handshake = {
        role: 'caller',
        invitation: { ...invitation, calleePublicKey },
        identitySecretKey: identity.secretKey,
        ephemeralKeyPair,
      };
      session.startHandshake(handshake, iceServers);
    } catch (error) {
      // After a hang-up the server refuses the request, as intended.
      if (session !== activeCall.getOngoingSession()) return;
      activeCall.setSession(null);
      session.dispatchEvent({ type: 'failed' });
      throw error;
    }
  }

  async function runRequest(request) {
    let microphone;
    let isAbandoned;
    try {
      microphone = await webRtc.openMicrophone();
    } finally {
      isAbandoned = pendingRequest !== request;
      if (!isAbandoned) pendingRequest = null;
    }

    const session = activeCall.getOngoingSession();
    if (isAbandoned) {
      webRtc.closeMicrophone(microphone);
    } else if (!session) {
      await ringPeer(request, microphone);
    } else if (isRingingWithPeer(session.getCall(), 'incoming', request.peer)) {
      await session.acceptCall(microphone);
    } else {
      webRtc.closeMicrophone(microphone);
      throw createCallInProgressError();
    }
  }

  async function submitRequest(request) {
    const { peer } = request;
    if (pendingRequest?.peer.peerNumber === peer.peerNumber) return pendingRequest.completion;
    const call = activeCall.getOngoingSession()?.getCall();
    if (call?.direction === 'outgoing' && call.peerNumber === peer.peerNumber) return undefined;
    if (pendingRequest || (call && !isRingingWithPeer(call, 'incoming', peer))) {
      throw createCallInProgressError();
    }

    pendingRequest = request;
    request.completion = runRequest(request);
    return request.completion;
  }

  return {
    /**
     * Opens the microphone, shows the call as ringing, and resolves once the server has the room.
     *
     * @throws {FivelineError} The microphone's or the server's refusal. No call remains.
     */
    async placeCall({ peerNumber, peerPublicKey }) {
      const identity = getIdentity();
      if (!identity) throw new FivelineError(ERROR_CODES.unauthenticated, 'identity is not set');
      const peer = { peerNumber, peerPublicKey };
      return submitRequest({ peer, identity, openRoom: roomRequests.openAppRoom });
    },

    /** Like `placeCall`, for a caller without a number. */
    placeWebCall({ peerNumber }) {
      const peer = { peerNumber, peerPublicKey: null };
      return submitRequest({ peer, identity: WEB_IDENTITY, openRoom: roomRequests.openWebRoom });
    },

    abandonPendingRequest() {
      pendingRequest = null;
    },
  };
}

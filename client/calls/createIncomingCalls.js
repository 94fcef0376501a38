import { WEB_CALLER } from '@fiveline/contract/fields.js';

import { generateKeyPair } from '../crypto/keyPair.js';
import { isRingingWithPeer } from './callState.js';
import { readRoom } from './readRoom.js';

function isAddressedTo(identity, { from, to, callerPublicKey, calleePublicKey }) {
  return (
    to === identity.number &&
    calleePublicKey === identity.publicKey &&
    // Without this check, a room could show a number whose key takes no part in the handshake.
    (from === WEB_CALLER) === (callerPublicKey === null)
  );
}

function getPeer(invitation) {
  return { peerNumber: invitation.from, peerPublicKey: invitation.callerPublicKey };
}

export function createIncomingCalls(dependencies) {
  const { backend, sodium, webRtc, activeCall, roomRequests, getIdentity, onRoomJoined } =
    dependencies;
  const handledRoomIds = new Set();
  const acceptanceBySession = new WeakMap();
  let latestInvitations = [];

  function joinCall({ iceServers, ...invitation }) {
    const { roomId } = invitation;
    onRoomJoined?.(roomId);
    const session = activeCall.createSession(
      { roomId, direction: 'incoming', ...getPeer(invitation) },
      (endReason) => roomRequests.closeRoom(roomId, endReason),
    );
    const handshake = {
      role: 'callee',
      invitation,
      identitySecretKey: getIdentity().secretKey,
      ephemeralKeyPair: generateKeyPair(sodium),
    };
    session.startHandshake(handshake, iceServers);
    return session;
  }

  // Dialling the peer was this user's consent to talk, so the peer's call connects without ringing.
  function replaceOutgoingCall(outgoingSession, invitation) {
    const session = joinCall(invitation);
    session.dispatchEvent({ type: 'muteChanged', isMuted: outgoingSession.getCall().isMuted });
    // A session has no link before its handshake, so it leaves `ringing` synchronously.
    session.acceptCall(outgoingSession.detachMicrophone());
    activeCall.setSession(session);
    outgoingSession.dispatchEvent({ type: 'endedByUser' });
  }

  function handleInvitation(invitation) {
    const { roomId } = invitation;
    const identity = getIdentity();
    if (!identity || handledRoomIds.has(roomId)) return;

    const session = activeCall.getOngoingSession();
    const isCollision =
      session !== null && isRingingWithPeer(session.getCall(), 'outgoing', getPeer(invitation));
    // When both ends dial, the lower room id survives, and the owner of the other room cancels it.
    if (isCollision && session.getCall().roomId < roomId) return;

    handledRoomIds.add(roomId);
    if (!isAddressedTo(identity, invitation)) roomRequests.closeRoom(roomId, 'failed');
    else if (isCollision) replaceOutgoingCall(session, invitation);
    else if (session) roomRequests.closeRoom(roomId, 'busy');
    else activeCall.setSession(joinCall(invitation));
  }

  function handleInvitations(invitations) {
    latestInvitations = invitations;
    invitations.forEach(handleInvitation);
  }

  // A room that lost a collision still rings if the outgoing call never reached its owner.
  activeCall.subscribe((call) => {
    if (call === null || call.state === 'ended') {
      queueMicrotask(() => handleInvitations(latestInvitations));
    }
  });

  const isOngoing = (roomId) => activeCall.getOngoingSession()?.getCall().roomId === roomId;

  return {
    /** Requires an identity. Returns a function that stops listening. */
    listenForCalls(onError) {
      const { number } = getIdentity();
      const unsubscribe = backend.subscribeToIncomingCalls(number, handleInvitations, onError);
      return () => {
        latestInvitations = [];
        unsubscribe();
      };
    },

    /** Rings for the room that a push names. Resolves whether that room is the ongoing call. */
    async checkForCall(roomId) {
      if (!handledRoomIds.has(roomId)) {
        const room = await readRoom(backend, roomId);
        if (room?.state === 'ringing') handleInvitation({ ...room, roomId });
      }
      return isOngoing(roomId);
    },

    /** @throws {FivelineError} If the microphone does not open. The call keeps ringing. */
    async acceptCall() {
      const session = activeCall.getOngoingSession();
      const call = session?.getCall();
      if (call?.state !== 'ringing' || call.direction !== 'incoming') return;

      if (!acceptanceBySession.has(session)) {
        const acceptance = webRtc.openMicrophone().then(session.acceptCall);
        acceptanceBySession.set(session, acceptance);
      }
      try {
        await acceptanceBySession.get(session);
      } finally {
        acceptanceBySession.delete(session);
      }
    },

    /** Ends a room that was joined but never closed, so that it cannot ring again. Never rejects. */
    async closeLeftoverRoom(roomId) {
      if (isOngoing(roomId)) return;
      handledRoomIds.add(roomId);
      await roomRequests.retryCloseRoom(roomId);
    },
  };
}

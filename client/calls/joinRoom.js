// One end's use of a room on the server: the key handshake, and the signals that follow it.

import { ERROR_CODES } from '@fiveline/contract/errors.js';

import { logError } from '../logError.js';
import { computeKeyCommitment, deriveCallKeys, getPeerRole } from './callKeys.js';
import { createParticipantWriter } from './createParticipantWriter.js';
import { createSignalCodec } from './createSignalCodec.js';
import { createProtocolError } from './protocolError.js';

const FROZEN_FIELDS = ['from', 'to', 'callerPublicKey', 'calleePublicKey', 'keyCommitment'];
const TOMBSTONE_TIMEOUT_MS = 2_000;

/**
 * @param {Omit<Parameters<typeof deriveCallKeys>[1], 'peerEphemeralKey'>} handshake The keys derive
 *   from this `invitation`. A room that later differs from it is an error.
 * @param {object} handlers
 * @param {(keys: ReturnType<typeof deriveCallKeys>) => void} handlers.onKeys
 * @param {(signal: object) => void} handlers.onSignal
 * @param {() => void} handlers.onAccepted
 * @param {(endReason: string) => void} handlers.onRoomEnded
 * @param {(error: Error) => void} handlers.onError
 */
export function joinRoom({ backend, sodium }, handshake, handlers) {
  const { role, invitation, ephemeralKeyPair } = handshake;
  const { roomId } = invitation;
  const signalsBeforeKeys = [];
  let peerEphemeralKey = null;
  let codec = null;
  let tombstoneTimerId = null;
  let hasLeft = false;

  // Ending a room revokes access to its participant documents. That denial can arrive before the
  // tombstone, which holds the reason.
  function handleParticipantError(error) {
    if (hasLeft) return;
    if (error.code !== ERROR_CODES.unauthenticated) handlers.onError(error);
    else tombstoneTimerId ??= setTimeout(() => handlers.onError(error), TOMBSTONE_TIMEOUT_MS);
  }

  const writer = createParticipantWriter(backend, {
    roomId,
    role,
    ephemeralKey: ephemeralKeyPair.publicKey,
    onError: handleParticipantError,
  });

  function completeHandshake(ephemeralKey) {
    const isCommitmentBroken =
      role === 'callee' &&
      computeKeyCommitment(sodium, roomId, ephemeralKey) !== invitation.keyCommitment;
    if (isCommitmentBroken) throw createProtocolError('ephemeralKey does not match keyCommitment');

    peerEphemeralKey = ephemeralKey;
    const keys = deriveCallKeys(sodium, { ...handshake, peerEphemeralKey });
    codec = createSignalCodec(sodium, { roomId, role, transport: 'server', ...keys });
    // The caller reveals its key only now that the callee's key is fixed.
    if (role === 'caller') writer.appendSignals(signalsBeforeKeys.map(codec.encodeSignal));
    handlers.onKeys(keys);
  }

  function handleParticipant(participant) {
    if (!participant) return;
    if (peerEphemeralKey === null) completeHandshake(participant.ephemeralKey);
    if (participant.ephemeralKey !== peerEphemeralKey) {
      throw createProtocolError("The peer's ephemeralKey changed");
    }
    if (role === 'caller' && participant.acceptedAt !== undefined) handlers.onAccepted();
    participant.signals.map(codec.decodeSignal).filter(Boolean).forEach(handlers.onSignal);
  }

  function handleRoom(room) {
    if (!room || room.state === 'ended') {
      handlers.onRoomEnded(room?.endReason ?? 'failed');
      return;
    }
    const changedField = FROZEN_FIELDS.find((field) => room[field] !== invitation[field]);
    if (changedField) throw createProtocolError(`The room's ${changedField} changed`);
  }

  const createListener = (handleSnapshot) => (snapshot) => {
    if (hasLeft) return;
    try {
      handleSnapshot(snapshot);
    } catch (error) {
      handlers.onError(error);
    }
  };

  if (role === 'callee') writer.appendSignals([]);
  const unsubscribeFromRoom = backend.subscribeToRoom(
    roomId,
    createListener(handleRoom),
    handlers.onError,
  );
  const unsubscribeFromPeer = backend.subscribeToParticipant(
    roomId,
    getPeerRole(role),
    createListener(handleParticipant),
    handleParticipantError,
  );

  return {
    sendSignal(signal) {
      if (codec) writer.appendSignals([codec.encodeSignal(signal)]);
      else signalsBeforeKeys.push(signal);
    },

    /**
     * Stops the server's ring timeout. A denial does not end the call: Firestore resends a committed
     * write after a reconnection, and the server itself ends a room that was accepted too late.
     */
    markAccepted() {
      backend.writeAcceptedAt(roomId).catch((error) => logError('writeAcceptedAt', error));
    },

    leaveRoom() {
      hasLeft = true;
      clearTimeout(tombstoneTimerId);
      writer.stopWriting();
      unsubscribeFromRoom();
      unsubscribeFromPeer();
    },
  };
}

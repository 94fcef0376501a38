// The requests that open and close rooms on the server.

import { ERROR_CODES } from '@fiveline/contract/errors.js';

import { isOutcomeUnknown } from '../isOutcomeUnknown.js';
import { logError } from '../logError.js';

const LOST_RESPONSE_CODES = [ERROR_CODES.noConnection, ERROR_CODES.serverError];

// The server answers a repeated request as it did the first, and rings only once.
async function retryLostResponse(sendRequest) {
  try {
    return await sendRequest();
  } catch (error) {
    if (!LOST_RESPONSE_CODES.includes(error.code)) throw error;
    return sendRequest();
  }
}

/**
 * @typedef {object} OutgoingRoom
 * @property {Promise<{ iceServers: RTCIceServer[], calleePublicKey: string }>} opening
 * @property {(endReason: string | null) => void} closeRoom Also valid before `opening` settles: the
 *   tombstone then stops the request from ringing.
 */

export function createRoomRequests({ backend, onRoomJoined, onRoomClosed }) {
  const pendingClosures = new Set();
  const unconfirmedEndReasons = new Map();
  let webSignOut = Promise.resolve();

  async function sendEndCall(roomId, endReason) {
    if (endReason) {
      unconfirmedEndReasons.set(roomId, endReason);
      await retryLostResponse(() => backend.endCall({ roomId, endReason }));
    }
    unconfirmedEndReasons.delete(roomId);
    onRoomClosed?.(roomId);
  }

  /** Never rejects. An `endReason` of `null` means that the server has no open room to end. */
  async function closeRoom(roomId, endReason) {
    const closure = sendEndCall(roomId, endReason).catch((error) => logError('endCall', error));
    pendingClosures.add(closure);
    await closure;
    pendingClosures.delete(closure);
  }

  /** @returns {OutgoingRoom} */
  function openRoom(roomId, sendRequest) {
    let attemptCount = 0;
    let isRefused = false;

    async function attemptRequest() {
      attemptCount += 1;
      try {
        return await sendRequest();
      } catch (error) {
        isRefused = attemptCount === 1 && !isOutcomeUnknown(error);
        throw error;
      }
    }

    onRoomJoined?.(roomId);
    return {
      opening: retryLostResponse(attemptRequest),
      closeRoom: (endReason) => closeRoom(roomId, isRefused ? null : endReason),
    };
  }

  return {
    closeRoom,
    retryCloseRoom: (roomId) => closeRoom(roomId, unconfirmedEndReasons.get(roomId) ?? 'failed'),
    hasPendingClosures: () => pendingClosures.size > 0,
    waitForPendingClosures: () => Promise.all(pendingClosures),

    openAppRoom({ roomId, to, calleePublicKey, keyCommitment }) {
      return openRoom(roomId, async () => ({
        ...(await backend.startCall({ roomId, to, calleePublicKey, keyCommitment })),
        calleePublicKey,
      }));
    },

    /** A web caller's sign-in is valid for one room, so it must not overlap the next call. */
    openWebRoom({ roomId, to, keyCommitment }) {
      const previousSignOut = webSignOut;
      let isClosed = false;
      const room = openRoom(roomId, async () => {
        await previousSignOut;
        return backend.webCall({ roomId, to, keyCommitment });
      });
      const opening = room.opening.then(async ({ customToken, ...fields }) => {
        if (!isClosed) await retryLostResponse(() => backend.signIn(customToken));
        return fields;
      });

      return {
        opening,
        closeRoom(endReason) {
          isClosed = true;
          webSignOut = Promise.allSettled([room.closeRoom(endReason), opening])
            .then(() => backend.signOut())
            .catch((error) => logError('signOut', error));
        },
      };
    },
  };
}

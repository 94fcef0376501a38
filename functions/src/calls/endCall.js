import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { WEB_CALLER } from '@fiveline/contract/fields.js';

import { retryOnConflict } from '../firestore/conflicts.js';
import { readOwnRecord } from '../numbers/numberRecords.js';
import { consumeRateLimit } from '../rate-limits/counters.js';
import { createTombstone, endRoom, getRoomReference, isOpen } from './rooms.js';

/**
 * Returns the reason to store for `room`.
 *
 * @throws {FivelineError} `unauthenticated` or `not-found` unless a participant sent the request.
 */
async function authorizeEnd(db, request, room) {
  const { auth, data } = request;
  if (room.get('from') === WEB_CALLER) {
    if (auth?.token.roomId === room.id) return data.endReason;
    // A tab can close before it has signed in, so the room id suffices to stop the ringing.
    if (!auth && room.get('state') === 'ringing') return 'cancelled';
  }

  const record = await readOwnRecord(db, request);
  if (record.id === room.get('from') || record.id === room.get('to')) return data.endReason;
  throw new FivelineError(ERROR_CODES.notFound, 'auth is not a participant of data.roomId');
}

/** The first reason wins. For an unknown room, the tombstone stops a late `startCall` from ringing. */
export async function endCall(dependencies, request) {
  const { db, clock } = dependencies;
  await retryOnConflict(async () => {
    const room = await getRoomReference(db, request.data.roomId).get();
    if (isOpen(room)) {
      await endRoom(dependencies, room, await authorizeEnd(db, request, room));
    } else if (!room.exists) {
      const subject = request.auth?.token.registrationId ?? request.address;
      await consumeRateLimit(dependencies, 'unknownRoomEndsPerHour', subject);
      await room.ref.create(createTombstone(clock, request.data.endReason));
    }
  });
  return {};
}

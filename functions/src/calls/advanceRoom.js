import { MAX_CALL_DURATION_MS } from '@fiveline/contract/limits.js';

import { getUnchangedPrecondition, retryOnConflict } from '../firestore/conflicts.js';
import { endRoom, getParticipantReference, getRoomReference, isOpen } from './rooms.js';

/**
 * Applies what has happened to an open room: it becomes `accepted` once the callee has accepted,
 * and it ends once its ring timeout or the maximum call duration has elapsed.
 */
export function advanceRoom(dependencies, roomId) {
  const { db, clock } = dependencies;
  return retryOnConflict(async () => {
    // Taken before the read: the rules admit `acceptedAt` until `expiresAt`.
    const now = clock.now();
    const [room, callee] = await db.getAll(
      getRoomReference(db, roomId),
      getParticipantReference(db, roomId, 'callee'),
    );
    if (!isOpen(room)) return;

    const acceptedAt = callee.get('acceptedAt');
    const expiresAt = acceptedAt
      ? acceptedAt.toMillis() + MAX_CALL_DURATION_MS
      : room.get('expiresAt').toMillis();
    if (expiresAt <= now) {
      await endRoom(dependencies, room, acceptedAt ? 'hangUp' : 'noAnswer');
    } else if (acceptedAt) {
      const changes = { state: 'accepted', expiresAt: new Date(expiresAt) };
      await room.ref.update(changes, getUnchangedPrecondition(room));
    }
  });
}

import { COLLECTIONS } from '@fiveline/contract/documents.js';

import { deleteAuthUser } from '../authUsers.js';
import { forEachPage, queryExpired } from '../firestore/paging.js';
import { advanceRoom } from './advanceRoom.js';
import { addParticipantDeletions, getWebCallerUid, isOpen } from './rooms.js';

/**
 * Also deletes what a client can create as its call ends: a participant document, and the Auth user
 * of a web caller that signs in late. A tombstone does not say where its caller came from.
 */
async function deleteTombstones({ db, auth }, tombstones) {
  if (tombstones.length === 0) return;
  const { users } = await auth.getUsers(tombstones.map(({ id }) => ({ uid: getWebCallerUid(id) })));
  for (const { uid } of users) await deleteAuthUser(auth, uid);

  const batch = db.batch();
  for (const tombstone of tombstones) {
    batch.delete(tombstone.ref);
    addParticipantDeletions(db, batch, tombstone.id);
  }
  await batch.commit();
}

/** Ends the rooms that no participant ended, and deletes expired tombstones. */
export function sweepCalls(dependencies) {
  return forEachPage(queryExpired(dependencies, COLLECTIONS.calls), async (rooms) => {
    for (const room of rooms.filter(isOpen)) await advanceRoom(dependencies, room.id);
    await deleteTombstones(
      dependencies,
      rooms.filter((room) => !isOpen(room)),
    );
  });
}

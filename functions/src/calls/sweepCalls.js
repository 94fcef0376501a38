import { COLLECTIONS } from '@fiveline/contract/documents.js';

import { forEachPage, queryExpired } from '../firestore/paging.js';
import { advanceRoom } from './advanceRoom.js';
import { getWebCallerUid, isOpen } from './rooms.js';

// A web caller that signs in after its call has ended recreates its Auth user. A tombstone does not
// say whether its caller came from the website, and `deleteUsers` ignores unknown uids.
async function deleteTombstones({ db, auth }, tombstones) {
  if (tombstones.length === 0) return;
  const { errors } = await auth.deleteUsers(tombstones.map(({ id }) => getWebCallerUid(id)));
  if (errors.length > 0) throw errors[0].error;

  const batch = db.batch();
  for (const tombstone of tombstones) batch.delete(tombstone.ref);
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

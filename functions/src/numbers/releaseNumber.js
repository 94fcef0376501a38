import { MINUTE_MS } from '@fiveline/contract/limits.js';

import { deleteAuthUser } from '../authUsers.js';
import { getBlockListReference } from '../blocks/blockLists.js';
import { endRoomsOfNumber } from '../calls/rooms.js';
import { PRIVATE_COLLECTIONS } from '../firestore/collections.js';
import { replaceIfUnchanged, retryOnConflict } from '../firestore/conflicts.js';
import { deleteMessagesOfNumber } from '../messages/messageDocuments.js';
import { getClaims, getRecordReference, requireHolder } from './numberRecords.js';

/** Exceeds the timeout of every callable, so each request that saw the number in use has ended. */
const SECOND_PURGE_DELAY_MS = 2 * MINUTE_MS;

/** Deletes everything that refers to a released number, apart from its record. It is idempotent. */
export async function purgeNumber(dependencies, number) {
  await Promise.all([
    endRoomsOfNumber(dependencies, number),
    deleteMessagesOfNumber(dependencies, number),
    getBlockListReference(dependencies, number).delete(),
    deleteAuthUser(dependencies.auth, number),
  ]);
}

/**
 * Releases the number, unless `record` has changed since it was read. The entry in
 * `pendingReleases` makes the sweep purge it again: that finishes an interrupted purge, and deletes
 * what a concurrent request wrote.
 */
export async function releaseRecord(dependencies, record) {
  const { db, clock } = dependencies;
  const batch = db.batch();
  replaceIfUnchanged(batch, record, { status: 'released', releasedAt: new Date(clock.now()) });
  batch.delete(db.collection(PRIVATE_COLLECTIONS.registrations).doc(record.get('registrationId')));
  batch.set(db.collection(PRIVATE_COLLECTIONS.pendingReleases).doc(record.id), {
    expiresAt: new Date(clock.now() + SECOND_PURGE_DELAY_MS),
  });
  await batch.commit();
  await purgeNumber(dependencies, record.id);
}

export async function releaseNumber(dependencies, request) {
  const claims = getClaims(request);
  await retryOnConflict(async () => {
    const record = await getRecordReference(dependencies.db, claims.number).get();
    const isRetry = record.get('status') === 'released';
    if (isRetry) return purgeNumber(dependencies, claims.number);
    requireHolder(record, claims);
    return releaseRecord(dependencies, record);
  });
  return {};
}

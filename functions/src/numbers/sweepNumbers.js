import { COLLECTIONS } from '@fiveline/contract/documents.js';
import {
  DAY_MS,
  NUMBER_LIFETIME_DAYS,
  NUMBER_REUSE_DELAY_DAYS,
} from '@fiveline/contract/limits.js';

import { deleteAuthUser } from '../authUsers.js';
import { PRIVATE_COLLECTIONS } from '../firestore/collections.js';
import { getUnchangedPrecondition, retryOnConflict } from '../firestore/conflicts.js';
import { forEachDocument, queryExpired } from '../firestore/paging.js';
import { purgeNumber, releaseRecord } from './releaseNumber.js';

function getDateDaysAgo(clock, dayCount) {
  return new Date(clock.now() - dayCount * DAY_MS);
}

function releaseLapsedNumbers(dependencies, status) {
  const cutoff = getDateDaysAgo(dependencies.clock, NUMBER_LIFETIME_DAYS[status]);
  const query = dependencies.db
    .collection(COLLECTIONS.numbers)
    .where('status', '==', status)
    .where('lastSeenAt', '<=', cutoff);

  // The holder may have checked in since the query ran, so the record is read again.
  return forEachDocument(query, ({ ref }) =>
    retryOnConflict(async () => {
      const record = await ref.get();
      const isLapsed =
        record.get('status') === status && record.get('lastSeenAt').toDate() <= cutoff;
      if (isLapsed) await releaseRecord(dependencies, record);
    }),
  );
}

function completePendingReleases(dependencies) {
  const query = queryExpired(dependencies, PRIVATE_COLLECTIONS.pendingReleases);
  return forEachDocument(query, async (pendingRelease) => {
    await purgeNumber(dependencies, pendingRelease.id);
    await pendingRelease.ref.delete();
  });
}

function freeReleasedNumbers(dependencies) {
  const query = dependencies.db
    .collection(COLLECTIONS.numbers)
    .where('releasedAt', '<=', getDateDaysAgo(dependencies.clock, NUMBER_REUSE_DELAY_DAYS));

  // A custom token outlives the release by up to an hour, and signing in recreates the Auth user.
  return forEachDocument(query, async (record) => {
    await deleteAuthUser(dependencies.auth, record.id);
    await record.ref.delete(getUnchangedPrecondition(record));
  });
}

/** A number is freed only after its pending release, so no purge reaches the next holder's data. */
export async function sweepNumbers(dependencies) {
  await completePendingReleases(dependencies);
  await releaseLapsedNumbers(dependencies, 'temporary');
  await releaseLapsedNumbers(dependencies, 'reserved');
  await freeReleasedNumbers(dependencies);
}

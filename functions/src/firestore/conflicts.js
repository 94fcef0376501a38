// Optimistic concurrency: an operation reads, then commits on condition that what it read is
// unchanged. Unlike a transaction it holds no lock, so concurrent requests never wait or deadlock.

import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 25;
const CONFLICT_STATUSES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
  // The commit may have succeeded. The next attempt reads its result, like that of any other write.
  GrpcStatus.UNKNOWN,
];

/** Runs `operation` again whenever a concurrent write makes its commit fail. */
export async function retryOnConflict(operation) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await operation();
    } catch (error) {
      if (!CONFLICT_STATUSES.includes(error.code) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}

/** Returns the precondition that the document of `snapshot` has not changed since it was read. */
export function getUnchangedPrecondition(snapshot) {
  return { lastUpdateTime: snapshot.updateTime };
}

/** Replaces all fields of an unchanged document. `batch.set` accepts no precondition. */
export function replaceIfUnchanged(batch, snapshot, fields) {
  const deletions = Object.keys(snapshot.data()).map((name) => [name, FieldValue.delete()]);
  const changes = { ...Object.fromEntries(deletions), ...fields };
  batch.update(snapshot.ref, changes, getUnchangedPrecondition(snapshot));
}

// Every request of a holder that names another number goes through this module, so that each one
// is rate-limited and each miss is counted.

import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';

import { getCounter, incrementCounter, requireWithinLimit } from '../rate-limits/counters.js';
import { getClaims, getRecordReference, isInUse, requireHolder } from './numberRecords.js';

/** Counts the request against `limitName`, and returns the look-up that `readLookup` performs. */
export async function startLookup(dependencies, request, { number, limitName }) {
  const claims = getClaims(request);
  const requestCounter = getCounter(dependencies, limitName, claims.registrationId);
  const missCounter = getCounter(dependencies, 'missesPerNumberPerHour', claims.registrationId);
  await incrementCounter(requestCounter);
  return { number, claims, requestCounter, missCounter };
}

/**
 * Reads both number records, both counters and `extraReferences` in one round trip.
 *
 * @throws {FivelineError} `unauthenticated`
 */
export async function readLookup(db, lookup, extraReferences = []) {
  const [ownRecord, targetRecord, requestCount, missCount, ...extraSnapshots] = await db.getAll(
    getRecordReference(db, lookup.claims.number),
    getRecordReference(db, lookup.number),
    lookup.requestCounter.reference,
    lookup.missCounter.reference,
    ...extraReferences,
  );
  requireHolder(ownRecord, lookup.claims);
  return {
    ...lookup,
    ownRecord,
    targetRecord,
    requestCount: requestCount.get('count') ?? 0,
    missCount: missCount.get('count') ?? 0,
    extraSnapshots,
  };
}

/**
 * Returns the fields of the target's record, or `null` if the number is not in use. Once the miss
 * limit is reached it refuses hits too, or the refusal itself would reveal a miss.
 *
 * @throws {FivelineError} `rate-limited`
 */
async function findTarget({ targetRecord, requestCounter, requestCount, missCounter, missCount }) {
  requireWithinLimit(requestCounter, requestCount);
  requireWithinLimit(missCounter, missCount + 1);
  if (isInUse(targetRecord)) return targetRecord.data();
  await incrementCounter(missCounter);
  return null;
}

export function createNumberNotInUseError() {
  return new FivelineError(ERROR_CODES.numberNotInUse, 'The target number is not in use');
}

/**
 * @param result The result of `readLookup`.
 * @param {string} [expectedPublicKey]
 * @throws {FivelineError} `rate-limited`, `number-not-in-use`, `own-number` or `key-changed`.
 */
export async function requireTarget(result, expectedPublicKey) {
  const target = await findTarget(result);
  if (!target) throw createNumberNotInUseError();
  if (target.number === result.claims.number) {
    throw new FivelineError(ERROR_CODES.ownNumber, 'The target number equals auth.uid');
  }
  if (expectedPublicKey && expectedPublicKey !== target.publicKey) {
    throw new FivelineError(ERROR_CODES.keyChanged, 'The target number has another public key');
  }
  return target;
}

export async function checkNumber(dependencies, request) {
  const lookup = await startLookup(dependencies, request, {
    number: request.data.number,
    limitName: 'lookupsPerNumberPerHour',
  });
  const target = await findTarget(await readLookup(dependencies.db, lookup));
  return target ? { isInUse: true, publicKey: target.publicKey } : { isInUse: false };
}

// `numbers/{number}` and the check that a request comes from the number's current holder.

import { COLLECTIONS } from '@fiveline/contract/documents.js';
import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { DAY_MS, NUMBER_LIFETIME_DAYS } from '@fiveline/contract/limits.js';

export function getRecordReference(db, number) {
  return db.collection(COLLECTIONS.numbers).doc(number);
}

export function isInUse(record) {
  return record.exists && record.get('status') !== 'released';
}

function createUnauthenticatedError() {
  return new FivelineError(ERROR_CODES.unauthenticated, 'auth does not hold a number');
}

/**
 * Returns the number and registration that the token claims. `requireHolder` verifies them.
 *
 * @throws {FivelineError} `unauthenticated` for a signed-out client or a web caller.
 */
export function getClaims({ auth }) {
  if (!auth?.token.registrationId) throw createUnauthenticatedError();
  return { number: auth.uid, registrationId: auth.token.registrationId };
}

/** @throws {FivelineError} `unauthenticated` if the claimed number was released or reassigned. */
export function requireHolder(record, claims) {
  if (record.get('registrationId') !== claims.registrationId) throw createUnauthenticatedError();
}

/** @throws {FivelineError} `unauthenticated` unless the request comes from a current holder. */
export async function readOwnRecord(db, request) {
  const claims = getClaims(request);
  const record = await getRecordReference(db, claims.number).get();
  requireHolder(record, claims);
  return record;
}

export function createNumberStateResponse(recordFields, serverTime) {
  const { status, lastSeenAt, allowsWebCallers, isDoNotDisturbOn } = recordFields;
  const expiresAt = lastSeenAt.toMillis() + NUMBER_LIFETIME_DAYS[status] * DAY_MS;
  return { numberState: { status, expiresAt, allowsWebCallers, isDoNotDisturbOn }, serverTime };
}

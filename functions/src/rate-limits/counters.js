// Fixed-window request counters. A counter's id is a keyed hash of its limit, subject and window.

import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { DAY_MS, HOUR_MS } from '@fiveline/contract/limits.js';
import { FieldValue } from 'firebase-admin/firestore';

import { PRIVATE_COLLECTIONS } from '../firestore/collections.js';
import { deleteDocuments, queryExpired } from '../firestore/paging.js';
import { computeKeyedHash } from '../hashes.js';

/**
 * Returns the counter of `subject` for the current window.
 *
 * @param {string} limitName A key of `DEFAULT_RATE_LIMITS` that ends in `PerDay` or `PerHour`.
 */
export function getCounter({ db, clock, settings }, limitName, subject) {
  const now = clock.now();
  const windowMs = limitName.endsWith('PerDay') ? DAY_MS : HOUR_MS;
  const expiresAt = (Math.floor(now / windowMs) + 1) * windowMs;
  const id = computeKeyedHash(settings, 'counter', limitName, subject, expiresAt);
  return {
    limitName,
    limit: settings.rateLimits[limitName],
    reference: db.collection(PRIVATE_COLLECTIONS.rateLimitCounters).doc(id),
    expiresAt,
    retryAfterSeconds: Math.ceil((expiresAt - now) / 1_000),
  };
}

export async function incrementCounter({ reference, expiresAt }) {
  await reference.set(
    { count: FieldValue.increment(1), expiresAt: new Date(expiresAt) },
    { merge: true },
  );
}

/** @throws {FivelineError} `rate-limited` if `count` exceeds the limit of `counter`. */
export function requireWithinLimit({ limitName, limit, retryAfterSeconds }, count) {
  if (count <= limit) return;
  const message = `The limit ${limitName} was exceeded`;
  throw new FivelineError(ERROR_CODES.rateLimited, message, { retryAfterSeconds });
}

/**
 * Counts one request. It increments before it reads, so concurrent requests cannot exceed the limit
 * and do not contend for a lock.
 *
 * @throws {FivelineError} `rate-limited`
 */
export async function consumeRateLimit(dependencies, limitName, subject) {
  const counter = getCounter(dependencies, limitName, subject);
  await incrementCounter(counter);
  const snapshot = await counter.reference.get();
  requireWithinLimit(counter, snapshot.get('count') ?? 0);
}

export function sweepCounters(dependencies) {
  return deleteDocuments(queryExpired(dependencies, PRIVATE_COLLECTIONS.rateLimitCounters));
}

// Selects a number uniformly at random among those that have no record.

import { randomInt } from 'node:crypto';

import { COLLECTIONS } from '@fiveline/contract/documents.js';
import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { MAX_NUMBER, MIN_NUMBER } from '@fiveline/contract/limits.js';
import { FieldPath } from 'firebase-admin/firestore';

import { getRecordReference } from './numberRecords.js';

/** With the pool 99% full, all probes miss in 0.6% of registrations. */
const PROBE_BATCH_SIZES = [4, 128, 384];
/** The pool splits into ranges of these sizes. Each size divides the previous one. */
const RANGE_SIZES = [10_000, 1_000, 100];

/** Returns the members of `candidates` that are free, in the same order. */
async function filterFreeNumbers(db, candidates) {
  const references = candidates.map((candidate) => getRecordReference(db, String(candidate)));
  const records = await db.getAll(...references, { fieldMask: [] });
  return records.filter((record) => !record.exists).map((record) => record.id);
}

async function probeForFreeNumber(db) {
  for (const length of PROBE_BATCH_SIZES) {
    const candidates = Array.from({ length }, () => randomInt(MIN_NUMBER, MAX_NUMBER + 1));
    const [number] = await filterFreeNumbers(db, candidates);
    if (number) return number;
  }
  return null;
}

function splitRange({ start, size }, subrangeSize) {
  return Array.from({ length: size / subrangeSize }, (_, index) => ({
    start: start + index * subrangeSize,
    size: subrangeSize,
  }));
}

export async function countFreeNumbers(db, { start, size }) {
  const aggregate = await db
    .collection(COLLECTIONS.numbers)
    .where(FieldPath.documentId(), '>=', String(start))
    .where(FieldPath.documentId(), '<=', String(start + size - 1))
    .count()
    .get();
  return size - aggregate.data().count;
}

/** Returns an index with a probability proportional to its weight, or -1 if all weights are 0. */
function selectWeightedIndex(weights) {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  if (totalWeight === 0) return -1;
  let remainder = randomInt(totalWeight);
  return weights.findIndex((weight) => (remainder -= weight) < 0);
}

/**
 * Descends into ever smaller ranges, each selected in proportion to its free numbers. A count costs
 * one read per 1,000 records, so the search costs at most 210 reads.
 */
async function searchForFreeNumber(db) {
  const pool = { start: MIN_NUMBER, size: MAX_NUMBER - MIN_NUMBER + 1 };
  let range = pool;
  for (const subrangeSize of RANGE_SIZES) {
    const subranges = splitRange(range, subrangeSize);
    const freeCounts = await Promise.all(subranges.map((item) => countFreeNumbers(db, item)));
    const subrange = subranges[selectWeightedIndex(freeCounts)];
    if (!subrange && range === pool) {
      throw new FivelineError(ERROR_CODES.poolExhausted, 'The pool has no free number');
    }
    // A concurrent registration can take the last free number of the selected range.
    if (!subrange) return searchForFreeNumber(db);
    range = subrange;
  }

  const candidates = splitRange(range, 1).map(({ start }) => start);
  const numbers = await filterFreeNumbers(db, candidates);
  return numbers.length > 0 ? numbers[randomInt(numbers.length)] : searchForFreeNumber(db);
}

/**
 * The number is not locked: the caller claims it with `create`, and tries again if that fails.
 *
 * @throws {FivelineError} `pool-exhausted`
 */
export async function findFreeNumber(db) {
  return (await probeForFreeNumber(db)) ?? searchForFreeNumber(db);
}

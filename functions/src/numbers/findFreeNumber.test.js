// An in-memory pool stands in for Firestore, so that no test has to seed 90,000 documents.

import { MAX_NUMBER, MIN_NUMBER } from '@fiveline/contract/limits.js';
import { expect, test, vi } from 'vitest';

import { findFreeNumber } from './findFreeNumber.js';

// A seeded Park-Miller generator makes the measured shares repeatable.
vi.mock('node:crypto', () => {
  let state = 1;
  const randomInt = (...bounds) => {
    const [max, min = 0] = bounds.reverse();
    state = (state * 48_271) % 2_147_483_647;
    return min + Math.floor((state / 2_147_483_647) * (max - min));
  };
  return { randomInt };
});

const MAX_READ_COUNT = 726;

function createPool(freeNumbers) {
  const freeIds = new Set(freeNumbers.map(String));
  const pool = { readCount: 0, freeIds };

  function createRangeQuery(bounds) {
    const countRecords = async () => {
      const [first, last] = bounds;
      const freeCount = [...freeIds].filter((id) => id >= first && id <= last).length;
      const count = last - first + 1 - freeCount;
      pool.readCount += Math.max(1, Math.ceil(count / 1_000));
      return { data: () => ({ count }) };
    };
    return {
      where: (field, operator, id) => createRangeQuery([...bounds, id]),
      count: () => ({ get: countRecords }),
    };
  }

  pool.db = {
    collection: () => ({ ...createRangeQuery([]), doc: (id) => id }),
    async getAll(...idsAndOptions) {
      const ids = idsAndOptions.slice(0, -1);
      pool.readCount += ids.length;
      return ids.map((id) => ({ id, exists: !freeIds.has(id) }));
    },
  };
  return pool;
}

function createNumbers(first, length) {
  return Array.from({ length }, (_, index) => first + index);
}

/** Returns the share of 500 allocations that `isCounted` selects. */
async function measureShare(db, isCounted) {
  const numbers = await Promise.all(Array.from({ length: 500 }, () => findFreeNumber(db)));
  return numbers.filter((number) => isCounted(Number(number))).length / numbers.length;
}

test.each([MIN_NUMBER, 54_321, MAX_NUMBER])('finds %i as the last free number', async (number) => {
  const pool = createPool([number]);

  expect(await findFreeNumber(pool.db)).toBe(String(number));
  expect(pool.readCount).toBeLessThanOrEqual(MAX_READ_COUNT);
});

test('reports a full pool as exhausted after a bounded number of reads', async () => {
  const pool = createPool([]);

  await expect(findFreeNumber(pool.db)).rejects.toMatchObject({ code: 'pool-exhausted' });
  expect(pool.readCount).toBeLessThanOrEqual(MAX_READ_COUNT);
});

test('reports exhaustion if the last free number is taken during the search', async () => {
  const pool = createPool([54_321]);
  const { getAll } = pool.db;
  pool.db.getAll = (...ids) => {
    if (ids.includes('54321')) pool.freeIds.clear();
    return getAll(...ids);
  };

  await expect(findFreeNumber(pool.db)).rejects.toMatchObject({ code: 'pool-exhausted' });
});

test('selects from both halves of an empty pool equally often', async () => {
  const pool = createPool(createNumbers(MIN_NUMBER, 90_000));

  const share = await measureShare(pool.db, (number) => number < 55_000);

  expect(share).toBeCloseTo(0.5, 1);
});

test('does not favour an isolated free number over adjacent ones in a nearly full pool', async () => {
  const pool = createPool([...createNumbers(20_000, 9), 90_000]);

  const share = await measureShare(pool.db, (number) => number === 90_000);

  expect(share).toBeCloseTo(0.1, 1);
});

test('does not favour the lowest of adjacent free numbers in a nearly full pool', async () => {
  const pool = createPool(createNumbers(20_000, 4));

  const share = await measureShare(pool.db, (number) => number === 20_000);

  expect(share).toBeCloseTo(0.25, 1);
});

import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { MAX_PHONEBOOK_ENTRIES } from '@fiveline/contract/limits.js';

import { createTaskQueue } from '../createTaskQueue';
import { migrateDatabase } from './migrateDatabase';
import { PHONEBOOK_MIGRATIONS } from './phonebookMigrations';

/**
 * @typedef {object} PhonebookEntry
 * @property {number} id
 * @property {string} number
 * @property {number} position From 0, without gaps.
 * @property {number} addedAt
 * @property {string | null} publicKey The pinned key, or `null` until one has been seen.
 */

function insertAt(numbers, index, number) {
  return [...numbers.slice(0, index), number, ...numbers.slice(index)];
}

function excludeNumber(numbers, excludedNumber) {
  return numbers.filter((number) => number !== excludedNumber);
}

function readEntries(database) {
  return database.getAllAsync(
    `SELECT id, number, position, added_at AS addedAt, public_key AS publicKey
     FROM phonebook_entries ORDER BY position`,
  );
}

async function writePositions(database, numbers) {
  for (const [position, number] of numbers.entries()) {
    await database.runAsync('UPDATE phonebook_entries SET position = ? WHERE number = ?', [
      position,
      number,
    ]);
  }
}

function assertCanAdd(savedNumbers, number) {
  if (savedNumbers.includes(number)) {
    throw new FivelineError(ERROR_CODES.alreadySaved, 'number already has an entry');
  }
  if (savedNumbers.length >= MAX_PHONEBOOK_ENTRIES) {
    const message = `phonebook already has ${MAX_PHONEBOOK_ENTRIES} entries`;
    throw new FivelineError(ERROR_CODES.phonebookFull, message);
  }
}

/** Every method resolves all `PhonebookEntry` values, in order, as they are afterwards. */
export function createPhonebookService({ openDatabase }) {
  // A transaction includes every statement on the connection, so operations must not interleave.
  const enqueueTask = createTaskQueue();
  let preparedDatabase = null;

  async function prepareDatabase() {
    const database = await openDatabase();
    // SQLite otherwise leaves the bytes of a deleted row in the file.
    await database.execAsync('PRAGMA secure_delete = ON');
    await migrateDatabase(database, PHONEBOOK_MIGRATIONS);
    return database;
  }

  function runOperation(operation) {
    return enqueueTask(async () => {
      preparedDatabase ??= await prepareDatabase();
      await operation?.(preparedDatabase);
      return readEntries(preparedDatabase);
    });
  }

  function runTransaction(applyChange) {
    return runOperation((database) =>
      database.withTransactionAsync(async () => {
        const savedNumbers = (await readEntries(database)).map((entry) => entry.number);
        await applyChange(database, savedNumbers);
      }),
    );
  }

  return {
    listEntries: () => runOperation(),

    /**
     * Appends an entry, or restores a deleted one at its `position`.
     *
     * @throws {FivelineError} `already-saved` or `phonebook-full`.
     */
    addEntry: ({ number, publicKey, position = MAX_PHONEBOOK_ENTRIES, addedAt = Date.now() }) =>
      runTransaction(async (database, savedNumbers) => {
        assertCanAdd(savedNumbers, number);
        await database.runAsync(
          'INSERT INTO phonebook_entries (number, position, added_at, public_key) VALUES (?, 0, ?, ?)',
          [number, addedAt, publicKey],
        );
        await writePositions(database, insertAt(savedNumbers, position, number));
      }),

    deleteEntry: (number) =>
      runTransaction(async (database, savedNumbers) => {
        await database.runAsync('DELETE FROM phonebook_entries WHERE number = ?', [number]);
        await writePositions(database, excludeNumber(savedNumbers, number));
      }),

    moveEntry: ({ number, position }) =>
      runTransaction(async (database, savedNumbers) => {
        if (!savedNumbers.includes(number)) return;
        const otherNumbers = excludeNumber(savedNumbers, number);
        await writePositions(database, insertAt(otherNumbers, position, number));
      }),

    /** Stores nothing unless `number` has an entry. */
    pinKey: ({ number, publicKey }) =>
      runOperation((database) =>
        database.runAsync('UPDATE phonebook_entries SET public_key = ? WHERE number = ?', [
          publicKey,
          number,
        ]),
      ),
  };
}

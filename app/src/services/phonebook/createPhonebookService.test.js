import { createFakeAdapters } from '@fiveline/dev/fakes/createFakeAdapters.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { createPhonebookService } from './createPhonebookService';

const sqlJs = initSqlJs();
const PUBLIC_KEY = 'K'.repeat(43);
const NINE_NUMBERS = Array.from({ length: 9 }, (value, index) => String(20_001 + index));

async function createPhonebook({ numbers = [], disk } = {}) {
  const { adapters, controls } = createFakeAdapters({ platform: 'ios', sqlJs, disk });
  const phonebook = createPhonebookService(adapters);
  for (const number of numbers) await phonebook.addEntry({ number, publicKey: null });
  return { phonebook, controls };
}

const getOrder = (entries) => entries.map(({ position, number }) => [position, number]);
const readFileText = (controls) => Buffer.from(controls.disk.database.load()).toString('latin1');

test('keeps entries, in the order they were added, across a relaunch', async () => {
  const { controls } = await createPhonebook({ numbers: ['73059', '19406'] });

  const { phonebook } = await createPhonebook({ disk: controls.disk });

  expect(await phonebook.listEntries()).toEqual([
    { id: 1, number: '73059', position: 0, addedAt: expect.any(Number), publicKey: null },
    { id: 2, number: '19406', position: 1, addedAt: expect.any(Number), publicKey: null },
  ]);
});

test('stores one entry when the same number is added twice at once', async () => {
  const { phonebook } = await createPhonebook();
  const entry = { number: '73059', publicKey: null };

  const results = await Promise.allSettled([phonebook.addEntry(entry), phonebook.addEntry(entry)]);

  expect(results[1].reason.code).toBe('already-saved');
  expect(await phonebook.listEntries()).toHaveLength(1);
});

test('accepts a tenth entry and refuses a concurrent eleventh', async () => {
  const { phonebook } = await createPhonebook({ numbers: NINE_NUMBERS });

  const results = await Promise.allSettled(
    ['73059', '19406'].map((number) => phonebook.addEntry({ number, publicKey: null })),
  );

  expect(results[1].reason.code).toBe('phonebook-full');
  expect(await phonebook.listEntries()).toHaveLength(10);
});

test('refuses a value that is not a number', async () => {
  const { phonebook } = await createPhonebook();

  const addition = phonebook.addEntry({ number: 'Alice', publicKey: null });

  await expect(addition).rejects.toThrow('CHECK constraint failed');
});

test('closes the gap that a deleted entry leaves', async () => {
  const { phonebook } = await createPhonebook({ numbers: ['11111', '22222', '33333'] });

  const entries = await phonebook.deleteEntry('22222');

  expect(getOrder(entries)).toEqual([
    [0, '11111'],
    [1, '33333'],
  ]);
});

test('leaves no byte of a deleted entry in the database file', async () => {
  const { phonebook, controls } = await createPhonebook({ numbers: ['11111', '73059', '33333'] });
  await phonebook.pinKey({ number: '73059', publicKey: PUBLIC_KEY });
  expect(readFileText(controls)).toContain(PUBLIC_KEY);

  await phonebook.deleteEntry('73059');

  expect(readFileText(controls)).not.toContain('73059');
  expect(readFileText(controls)).not.toContain(PUBLIC_KEY.slice(-10));
});

test('restores a deleted entry with its position, time and key', async () => {
  const { phonebook } = await createPhonebook({ numbers: ['11111', '22222', '33333'] });
  const [, entry] = await phonebook.pinKey({ number: '22222', publicKey: PUBLIC_KEY });
  await phonebook.deleteEntry('22222');

  const entries = await phonebook.addEntry(entry);

  expect(entries[1]).toEqual({ ...entry, id: expect.any(Number) });
});

test.each([
  ['11111', 2, ['22222', '33333', '11111']],
  ['33333', 0, ['33333', '11111', '22222']],
  ['99999', 0, ['11111', '22222', '33333']],
])('moves %s to position %i', async (number, position, expectedNumbers) => {
  const { phonebook } = await createPhonebook({ numbers: ['11111', '22222', '33333'] });

  const entries = await phonebook.moveEntry({ number, position });

  expect(getOrder(entries)).toEqual([...expectedNumbers.entries()]);
});

test('stores no key for a number without an entry', async () => {
  const { phonebook, controls } = await createPhonebook({ numbers: ['11111'] });

  await phonebook.pinKey({ number: '73059', publicKey: PUBLIC_KEY });

  expect(readFileText(controls)).not.toContain(PUBLIC_KEY);
});

test('changes nothing when a write fails', async () => {
  const { phonebook, controls } = await createPhonebook({ numbers: ['11111'] });
  controls.failNextDatabaseWrite();

  await expect(phonebook.deleteEntry('11111')).rejects.toThrow('write failed');

  expect(getOrder(await phonebook.listEntries())).toEqual([[0, '11111']]);
});

test('opens the database again after a failure', async () => {
  const { phonebook, controls } = await createPhonebook();
  controls.failNextDatabaseOpen();
  await expect(phonebook.listEntries()).rejects.toThrow('could not be opened');

  expect(await phonebook.listEntries()).toEqual([]);
});

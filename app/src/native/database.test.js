import { sqliteModule } from './test/expoModules';

import { randomBytes } from 'node:crypto';

import { createFakeAdapters } from '@fiveline/dev/fakes/createFakeAdapters.js';

import { createDatabaseOpener } from './database';

const sodium = {
  randombytes_buf: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  to_hex: (bytes) => Buffer.from(bytes).toString('hex'),
};

async function openDatabase({ secureStorage }) {
  const { databasePath, nativeDatabase } = await createDatabaseOpener({ secureStorage, sodium })();
  return { databasePath, statements: nativeDatabase.execAsync.mock.calls.flat() };
}

beforeEach(() => sqliteModule.NativeDatabase.mockClear());

test('sets a 256-bit key before any other statement', async () => {
  const { statements } = await openDatabase(createFakeAdapters().adapters);

  expect(statements).toEqual([expect.stringMatching(/^PRAGMA key = "x'[0-9a-f]{64}'"$/)]);
});

test('opens the same file with the same key after a relaunch', async () => {
  const { adapters } = createFakeAdapters();
  const firstLaunch = await openDatabase(adapters);

  expect(await openDatabase(adapters)).toEqual(firstLaunch);
});

test('opens another file with another key when a restore has lost the key', async () => {
  const beforeRestore = await openDatabase(createFakeAdapters().adapters);

  const afterRestore = await openDatabase(createFakeAdapters().adapters);

  expect(afterRestore.databasePath).not.toBe(beforeRestore.databasePath);
  expect(afterRestore.statements).not.toEqual(beforeRestore.statements);
});

test('keeps the key when secure storage is unreadable for a while', async () => {
  const { adapters, controls } = createFakeAdapters();
  const firstLaunch = await openDatabase(adapters);
  controls.failNextSecureStorageRead();

  await expect(openDatabase(adapters)).rejects.toThrow('read failed');

  expect(await openDatabase(adapters)).toEqual(firstLaunch);
});

test('opens no file if its key cannot be stored', async () => {
  const { adapters, controls } = createFakeAdapters();
  controls.failNextSecureStorageWrite();

  await expect(openDatabase(adapters)).rejects.toThrow('write failed');

  expect(sqliteModule.NativeDatabase).not.toHaveBeenCalled();
});

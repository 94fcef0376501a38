import { createFakeAdapters } from '@fiveline/dev/fakes/createFakeAdapters.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { migrateDatabase } from './migrateDatabase';

const sqlJs = initSqlJs();
const CREATE_TABLE = "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('first')";
const ADD_COLUMN = 'ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 7';

function openDatabase() {
  return createFakeAdapters({ platform: 'ios', sqlJs }).adapters.openDatabase();
}

async function getVersion(database) {
  return (await database.getFirstAsync('PRAGMA user_version')).user_version;
}

test('applies every migration to a new database', async () => {
  const database = await openDatabase();

  await migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

  expect(await getVersion(database)).toBe(2);
});

test('applies only the missing migrations, and keeps the rows', async () => {
  const database = await openDatabase();
  await migrateDatabase(database, [CREATE_TABLE]);

  await migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

  expect(await database.getAllAsync('SELECT * FROM items')).toEqual([{ name: 'first', size: 7 }]);
});

test('rolls a failed migration back to the previous version', async () => {
  const database = await openDatabase();

  const migration = migrateDatabase(database, [CREATE_TABLE, `${ADD_COLUMN}; INVALID SQL`]);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await getVersion(database)).toBe(1);
  expect(await database.getAllAsync('SELECT * FROM items')).toEqual([{ name: 'first' }]);
});

test('refuses a database that a newer release wrote', async () => {
  const database = await openDatabase();
  await migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

  const migration = migrateDatabase(database, [CREATE_TABLE]);

  await expect(migration).rejects.toThrow('user_version 2 exceeds migration count 1');
});

import { createFailureSwitch } from './createFailureSwitch.js';

/** expo-sqlite takes parameters as separate arguments, as one array or as one object. */
function normalizeParameters(parameters) {
  const [first] = parameters;
  const isCollection = typeof first === 'object' && first !== null && !ArrayBuffer.isView(first);
  return parameters.length === 1 && isCollection ? first : parameters;
}

function selectRows(connection, sql, parameters) {
  const statement = connection.prepare(sql, normalizeParameters(parameters));
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

function openConnection(connection, saveDatabase, { readFailure, writeFailure }) {
  let isInTransaction = false;

  // `export` reopens the connection, which rolls a transaction back and resets `secure_delete`.
  function saveIfCommitted() {
    if (isInTransaction) return;
    const [{ secure_delete: secureDelete }] = selectRows(connection, 'PRAGMA secure_delete', []);
    saveDatabase(connection.export());
    connection.exec(`PRAGMA secure_delete = ${secureDelete}`);
  }

  async function getAllAsync(sql, ...parameters) {
    readFailure.throwIfArmed();
    return selectRows(connection, sql, parameters);
  }

  return {
    getAllAsync,
    getFirstAsync: async (sql, ...parameters) => (await getAllAsync(sql, ...parameters))[0] ?? null,
    async execAsync(sql) {
      connection.exec(sql);
      saveIfCommitted();
    },
    async runAsync(sql, ...parameters) {
      writeFailure.throwIfArmed();
      selectRows(connection, sql, parameters);
      const [result] = selectRows(
        connection,
        'SELECT last_insert_rowid() AS lastInsertRowId, changes() AS changes',
        [],
      );
      saveIfCommitted();
      return result;
    },
    // As in expo-sqlite, transactions do not queue: a second BEGIN fails and rolls the first back.
    async withTransactionAsync(task) {
      try {
        connection.exec('BEGIN');
        isInTransaction = true;
        await task();
        connection.exec('COMMIT');
      } catch (error) {
        connection.exec('ROLLBACK');
        throw error;
      } finally {
        isInTransaction = false;
        saveIfCommitted();
      }
    },
  };
}

/**
 * expo-sqlite, running real SQL on sql.js.
 *
 * @param {object | Promise<object>} sqlJs The result of sql.js's `initSqlJs()`.
 * @param {import('./createFakeDisk.js').FakeDisk['database']} databaseFile
 */
export function createFakeDatabase(sqlJs, { load, save }) {
  const openFailure = createFailureSwitch('The database could not be opened.');
  const readFailure = createFailureSwitch('The database read failed.');
  const writeFailure = createFailureSwitch('The database write failed.');
  let database = null;

  async function openDatabase() {
    openFailure.throwIfArmed();
    const { Database } = await sqlJs;
    database ??= openConnection(new Database(load()), save, { readFailure, writeFailure });
    return database;
  }

  return {
    adapters: { openDatabase },
    controls: {
      failNextDatabaseOpen: openFailure.arm,
      failNextDatabaseRead: readFailure.arm,
      failNextDatabaseWrite: writeFailure.arm,
    },
  };
}

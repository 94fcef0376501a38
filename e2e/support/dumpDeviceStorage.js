import initSqlJs from 'sql.js';

async function dumpDatabase(fileText) {
  const { Database } = await initSqlJs();
  const database = new Database(Buffer.from(fileText, 'latin1'));
  const selectRows = (sql) =>
    database
      .exec(sql)
      .flatMap(({ columns, values }) =>
        values.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]]))),
      );
  const tables = selectRows("SELECT name FROM sqlite_master WHERE type = 'table'");
  return Object.fromEntries(tables.map(({ name }) => [name, selectRows(`SELECT * FROM ${name}`)]));
}

/**
 * Returns everything that a preview phone has stored, whether or not its app is running. `text` is
 * all of it in one string, with the raw bytes of the SQLite file.
 */
export async function dumpDeviceStorage(context) {
  const { origins } = await context.storageState();
  const areas = { secureStorage: {}, storage: {}, temporaryFiles: {}, files: {}, system: {} };
  for (const { name, value } of origins.flatMap((origin) => origin.localStorage)) {
    const [, areaName, ...keyParts] = name.split('/');
    areas[areaName][keyParts.join('/')] = value;
  }
  const { system, files, ...appAreas } = areas;
  return {
    ...appAreas,
    database: await dumpDatabase(files.database ?? ''),
    text: [files, ...Object.values(appAreas)].flatMap(Object.entries).flat().join('\n'),
  };
}

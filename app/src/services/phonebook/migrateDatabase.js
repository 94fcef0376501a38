/**
 * Applies the `migrations` that `database` lacks. `user_version` counts those already applied, and
 * each commits together with its count, so an interrupted upgrade resumes where it stopped.
 *
 * @param {import('../adapters').Database} database
 * @param {string[]} migrations SQL scripts, oldest first.
 * @throws {Error} If a newer release of the app wrote `database`.
 */
export async function migrateDatabase(database, migrations) {
  const { user_version: storedVersion } = await database.getFirstAsync('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new Error(`user_version ${storedVersion} exceeds migration count ${migrations.length}`);
  }

  for (let version = storedVersion; version < migrations.length; version += 1) {
    await database.withTransactionAsync(async () => {
      await database.execAsync(migrations[version]);
      await database.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}

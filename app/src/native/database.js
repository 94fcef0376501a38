// iOS copies the database file to iCloud backups, and no Expo module can exclude it. SQLCipher
// therefore encrypts it, with a key that never leaves the phone.

import { generateId } from '@fiveline/client/crypto/random.js';
import { KEY_BYTES } from '@fiveline/contract/limits.js';
import { openDatabaseAsync } from 'expo-sqlite';
import * as v from 'valibot';

import { createStoredRecord } from '../services/createStoredRecord';

const DatabaseSecretsSchema = v.object({
  fileName: v.string(),
  hexKey: v.pipe(v.string(), v.hexadecimal()),
});

/** @returns {() => Promise<import('../services/adapters').Database>} */
export function createDatabaseOpener({ secureStorage, sodium }) {
  const secretsRecord = createStoredRecord({
    storage: secureStorage,
    key: 'database',
    version: 1,
    schema: DatabaseSecretsSchema,
  });

  // Each key has a file of its own, so a file restored without its key is never opened.
  function generateSecrets() {
    return {
      fileName: `${generateId(sodium)}.db`,
      hexKey: sodium.to_hex(sodium.randombytes_buf(KEY_BYTES)),
    };
  }

  return async function openDatabase() {
    const { fileName, hexKey } =
      (await secretsRecord.readValue()) ??
      (await secretsRecord.updateValue((secrets) => secrets ?? generateSecrets()));
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    await database.execAsync(`PRAGMA key = "x'${hexKey}'"`);
    return database;
  };
}

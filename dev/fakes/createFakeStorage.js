import { createFailureSwitch } from './createFailureSwitch.js';

const SECURE_STORE_KEY_PATTERN = /^[\w.-]+$/;

function createKeyValueStorage(entries, isValidKey) {
  const readFailure = createFailureSwitch('The storage read failed.');
  const writeFailure = createFailureSwitch('The storage write failed.');

  function validateKey(key) {
    if (typeof key !== 'string' || !isValidKey(key)) throw new Error('key is not a valid key.');
  }

  const storage = {
    async getItem(key) {
      validateKey(key);
      readFailure.throwIfArmed();
      return entries.get(key) ?? null;
    },
    async setItem(key, value) {
      validateKey(key);
      if (typeof value !== 'string') throw new Error('value must be a string.');
      writeFailure.throwIfArmed();
      entries.set(key, value);
    },
    async removeItem(key) {
      validateKey(key);
      writeFailure.throwIfArmed();
      entries.delete(key);
    },
  };
  return { storage, failNextRead: readFailure.arm, failNextWrite: writeFailure.arm };
}

/** AsyncStorage and expo-secure-store. */
export function createFakeStorage(disk) {
  const plain = createKeyValueStorage(disk.storage, (key) => key !== '');
  const secure = createKeyValueStorage(disk.secureStorage, (key) =>
    SECURE_STORE_KEY_PATTERN.test(key),
  );
  return {
    adapters: { storage: plain.storage, secureStorage: secure.storage },
    controls: {
      failNextStorageRead: plain.failNextRead,
      failNextStorageWrite: plain.failNextWrite,
      failNextSecureStorageRead: secure.failNextRead,
      failNextSecureStorageWrite: secure.failNextWrite,
    },
  };
}

import * as v from 'valibot';

import { createTaskQueue } from './createTaskQueue';

/**
 * One versioned JSON value in a key-value storage. Operations run in the order they were called.
 *
 * @param {object} options
 * @param {import('./adapters').KeyValueStorage} options.storage
 * @param {string} options.key
 * @param {number} options.version
 * @param {v.GenericSchema} options.schema
 */
export function createStoredRecord({ storage, key, version, schema }) {
  const storedSchema = v.object({ version: v.literal(version), value: schema });
  const enqueueTask = createTaskQueue();

  async function readValue() {
    const json = await storage.getItem(key);
    if (json === null) return null;
    const result = v.safeParse(storedSchema, JSON.parse(json));
    if (!result.success) throw new Error(`Stored record ${key} is not version ${version}`);
    return result.output.value;
  }

  function writeValue(value) {
    if (value === null) return storage.removeItem(key);
    return storage.setItem(key, JSON.stringify({ version, value }));
  }

  return {
    /** Resolves `null` only if nothing is stored. An unreadable value rejects. */
    readValue: () => enqueueTask(readValue),
    /** `null` removes the record. */
    writeValue: (value) => enqueueTask(() => writeValue(value)),
    /** Stores and resolves the result of `getNextValue(storedValue)`. */
    updateValue: (getNextValue) =>
      enqueueTask(async () => {
        const value = getNextValue(await readValue());
        await writeValue(value);
        return value;
      }),
  };
}

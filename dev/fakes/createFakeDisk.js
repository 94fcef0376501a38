/**
 * What outlives the app's process. Two `createFakeAdapters` calls with one disk are a relaunch.
 * The preview supplies its own members, with the same methods, over `localStorage`.
 *
 * @typedef {Pick<Map<string, string>, 'get' | 'set' | 'delete'>} KeyValueEntries
 * @typedef {object} FakeDisk
 * @property {KeyValueEntries} secureStorage
 * @property {KeyValueEntries} storage
 * @property {{ load(): Uint8Array | null, save(bytes: Uint8Array): void }} database
 * @property {Map<string, object>} temporaryFiles Images by URI.
 * @returns {FakeDisk}
 */
export function createFakeDisk() {
  let databaseBytes = null;
  return {
    secureStorage: new Map(),
    storage: new Map(),
    database: {
      load: () => databaseBytes,
      save(bytes) {
        databaseBytes = bytes;
      },
    },
    temporaryFiles: new Map(),
  };
}

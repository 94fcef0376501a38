/** Returns the entries of `localStorage` whose keys start with `prefix`, with a Map's methods. */
function createEntries(prefix) {
  const getKeys = () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  const deleteEntry = (key) => localStorage.removeItem(prefix + key);
  return {
    get: (key) => localStorage.getItem(prefix + key),
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: deleteEntry,
    keys: getKeys,
    clear: () => getKeys().forEach(deleteEntry),
  };
}

/**
 * Returns the storage of `deviceName`, which outlives the page.
 *
 * @returns {import('../../fakes/createFakeDisk.js').FakeDisk & { system: object }}
 */
export function createBrowserDisk(deviceName) {
  const createArea = (areaName) => createEntries(`${encodeURIComponent(deviceName)}/${areaName}/`);
  const files = createArea('files');
  return {
    secureStorage: createArea('secureStorage'),
    storage: createArea('storage'),
    temporaryFiles: createArea('temporaryFiles'),
    /** The operating system's own settings, which the app cannot read. */
    system: createArea('system'),
    // The file is stored with one character per byte.
    database: {
      load() {
        const text = files.get('database');
        return text && Uint8Array.from(text, (character) => character.charCodeAt(0));
      },
      save(bytes) {
        files.set('database', Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
      },
    },
  };
}

/**
 * Firebase records each date on which it ran in an IndexedDB database, which would be a log of
 * visits, and has no option against that. Without IndexedDB it keeps the dates in memory.
 */
export function disableIndexedDb() {
  delete window.indexedDB;
}

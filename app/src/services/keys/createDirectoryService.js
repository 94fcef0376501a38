export const LOOKUP_CACHE_TTL_MS = 30_000;

/** Asks the registry whether a number is in use, and for its key. Results stay in memory. */
export function createDirectoryService({ backend, identity }) {
  const lookupsByNumber = new Map();

  function evictLookup(number, lookup) {
    if (lookupsByNumber.get(number) === lookup) lookupsByNumber.delete(number);
  }

  function evictExpiredLookups() {
    for (const [number, lookup] of lookupsByNumber) {
      // The absolute value keeps the TTL short when the device clock is set back.
      if (Math.abs(Date.now() - lookup.startedAt) >= LOOKUP_CACHE_TTL_MS) {
        lookupsByNumber.delete(number);
      }
    }
  }

  function startLookup(number) {
    const lookup = {
      startedAt: Date.now(),
      result: identity.runSignedIn(() => backend.checkNumber({ number })),
    };
    lookupsByNumber.set(number, lookup);
    lookup.result.catch(() => evictLookup(number, lookup));
    return lookup.result;
  }

  return {
    /**
     * Shares a pending or recent request for `number`, so a prefetch costs no second look-up.
     *
     * @returns {Promise<{ isInUse: false } | { isInUse: true, publicKey: string }>}
     */
    lookUpNumber(number) {
      evictExpiredLookups();
      return lookupsByNumber.get(number)?.result ?? startLookup(number);
    },

    clearCache: () => lookupsByNumber.clear(),
  };
}

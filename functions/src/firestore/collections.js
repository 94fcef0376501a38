/** The collections that no client can read. The contract lists the others. */
export const PRIVATE_COLLECTIONS = Object.freeze({
  registrations: 'registrations',
  pendingReleases: 'pendingReleases',
  blockedRegistrations: 'blockedRegistrations',
  unreadSlots: 'unreadSlots',
  sendTombstones: 'sendTombstones',
  rateLimitCounters: 'rateLimitCounters',
});

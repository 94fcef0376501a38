/** The parameter `RATE_LIMITS` overrides these by name. */
export const DEFAULT_RATE_LIMITS = Object.freeze({
  registrationsPerAddressPerDay: 20,
  registrationsPerDay: 2_000,
  lookupsPerNumberPerHour: 120,
  callsPerNumberPerHour: 60,
  messagesPerNumberPerHour: 120,
  /** Look-ups, blocks, calls and messages whose target is not in use. */
  missesPerNumberPerHour: 30,
  webCallsPerAddressPerHour: 20,
  webCallsPerCalleePerHour: 30,
  /** `endCall` requests for a room that does not exist, per number or else per address. */
  unknownRoomEndsPerHour: 120,
  /** Unread messages of one sender in one inbox. */
  unreadMessagesPerSender: 20,
  unreadMessagesPerRecipient: 200,
});

// Limits that the server enforces and that the clients apply before they send a request.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const NUMBER_LENGTH = 5;
export const MIN_NUMBER = 10_000;
export const MAX_NUMBER = 99_999;

/** Days without a heartbeat after which a number is released, by status. */
export const NUMBER_LIFETIME_DAYS = { temporary: 30, reserved: 180 };
export const NUMBER_REUSE_DELAY_DAYS = 90;

export const REQUEST_TIMEOUT_MS = 15_000;

export const KEY_BYTES = 32;
export const NONCE_BYTES = 24;

export const MESSAGE_LIFETIME_DAYS = 7;
export const MAX_TEXT_CODE_POINTS = 2_000;
export const TEXT_PADDING_BYTES = 1_024;
/** Holds `MAX_TEXT_CODE_POINTS` four-byte code points, the header and the authentication tag. */
export const MAX_TEXT_CIPHERTEXT_BYTES = 8 * TEXT_PADDING_BYTES;
export const IMAGE_PADDING_BYTES = 60_000;
export const MAX_IMAGE_CIPHERTEXT_BYTES = 3_000_000;
export const MAX_IMAGE_EDGE_PX = 1_600;

export const RING_TIMEOUT_MS = 45_000;
export const RECONNECT_TIMEOUT_MS = 30_000;
export const MAX_CALL_DURATION_MS = 4 * HOUR_MS;
/** Bounds of `signals` in a participant document. `firestore.rules` repeats them. */
export const MAX_SIGNAL_COUNT = 64;
export const MAX_SIGNALS_TOTAL_LENGTH = 65_536;

export const MAX_PHONEBOOK_ENTRIES = 10;
export const MAX_BLOCKED_NUMBERS = 500;

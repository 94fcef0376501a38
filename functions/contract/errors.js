/** Every expected failure. The server sends one as `details.code` of an `HttpsError`. */
export const ERROR_CODES = Object.freeze({
  // Raised by the server.
  invalidRequest: 'invalid-request',
  unauthenticated: 'unauthenticated',
  notFound: 'not-found',
  numberNotInUse: 'number-not-in-use',
  ownNumber: 'own-number',
  keyChanged: 'key-changed',
  poolExhausted: 'pool-exhausted',
  rateLimited: 'rate-limited',
  inboxFull: 'inbox-full',
  blockListFull: 'block-list-full',
  callEnded: 'call-ended',

  // Raised by a client.
  noConnection: 'no-connection',
  timeout: 'timeout',
  serverError: 'server-error',
  invalidResponse: 'invalid-response',
  decryptionFailed: 'decryption-failed',
  microphoneDenied: 'microphone-denied',
  microphoneUnavailable: 'microphone-unavailable',
  callInProgress: 'call-in-progress',
  imageTooLarge: 'image-too-large',
  imageUnreadable: 'image-unreadable',
  phonebookFull: 'phonebook-full',
  alreadySaved: 'already-saved',
});

/** An expected failure. `message` is for developers and holds no number, key, token or content. */
export class FivelineError extends Error {
  /**
   * @param {string} code A value of `ERROR_CODES`.
   * @param {string} message
   * @param {{ retryAfterSeconds?: number, cause?: unknown }} [options]
   */
  constructor(code, message, { retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.name = 'FivelineError';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

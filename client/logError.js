/**
 * Logs a failure that the user cannot act on. It omits the error's message and stack, because
 * those of a library can hold a number, a key, a token or an address.
 *
 * @param {string} operation A constant that names what failed, such as `'heartbeat'`.
 */
export function logError(operation, error) {
  console.error(`${operation} failed: ${error?.code ?? error?.name}`);
}

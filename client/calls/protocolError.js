import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';

/** Returns the error for input from the server or the peer that violates the call protocol. */
export function createProtocolError(message) {
  return new FivelineError(ERROR_CODES.invalidResponse, message);
}

export function isProtocolError(error) {
  return [ERROR_CODES.invalidResponse, ERROR_CODES.decryptionFailed].includes(error.code);
}

// What leaves the server when a handler fails: the response and the log entry.

import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { SettingError } from './settings.js';

const STATUS_BY_ERROR_CODE = {
  [ERROR_CODES.invalidRequest]: 'invalid-argument',
  [ERROR_CODES.unauthenticated]: 'unauthenticated',
  [ERROR_CODES.notFound]: 'not-found',
  [ERROR_CODES.numberNotInUse]: 'not-found',
  [ERROR_CODES.ownNumber]: 'invalid-argument',
  [ERROR_CODES.keyChanged]: 'failed-precondition',
  [ERROR_CODES.poolExhausted]: 'resource-exhausted',
  [ERROR_CODES.rateLimited]: 'resource-exhausted',
  [ERROR_CODES.inboxFull]: 'resource-exhausted',
  [ERROR_CODES.blockListFull]: 'resource-exhausted',
  [ERROR_CODES.callEnded]: 'failed-precondition',
};

/**
 * Logs the type, code and stack frames of `error`. It omits the message, because that of a library
 * can hold a document path, a token or an address.
 */
export function logError(operation, error) {
  logger.write({
    severity: 'ERROR',
    message: `${operation} failed: ${error instanceof SettingError ? error.message : error.name}`,
    code: error.code ?? error.cause?.code,
    stackFrames: error.stack?.match(/^ {4}at .*$/gm),
  });
}

function convertToHttpsError({ code, message, retryAfterSeconds }) {
  const details = retryAfterSeconds === undefined ? { code } : { code, retryAfterSeconds };
  return new HttpsError(STATUS_BY_ERROR_CODE[code], message, details);
}

/** Wraps `handler` so that it throws only `HttpsError`: the runtime logs any other error whole. */
export function withSanitizedErrors(operation, handler) {
  return async (event) => {
    try {
      return await handler(event);
    } catch (error) {
      if (error instanceof FivelineError) throw convertToHttpsError(error);
      logError(operation, error);
      const message = error instanceof SettingError ? error.message : `${operation} failed`;
      throw new HttpsError('internal', message);
    }
  };
}

// What every request to Firebase shares: the timeout, the error codes and response validation.

import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { REQUEST_TIMEOUT_MS } from '@fiveline/contract/limits.js';
import * as v from 'valibot';

/** 320 kbit/s */
const SLOW_CONNECTION_BYTES_PER_MS = 40;

const ServerErrorDetailsSchema = v.object({
  code: v.picklist(Object.values(ERROR_CODES)),
  retryAfterSeconds: v.optional(v.pipe(v.number(), v.finite())),
});

const CODE_BY_FIREBASE_CODE = {
  'auth/network-request-failed': ERROR_CODES.noConnection,
  'functions/deadline-exceeded': ERROR_CODES.timeout,
  'functions/unauthenticated': ERROR_CODES.unauthenticated,
  'permission-denied': ERROR_CODES.unauthenticated,
  unauthenticated: ERROR_CODES.unauthenticated,
  unavailable: ERROR_CODES.noConnection,
};

function getTransportErrorCode({ code, message }) {
  // The Functions SDK reports a request that reached no server as `internal`, with HTTP status 0.
  if (code === 'functions/internal' && message.endsWith('[0]')) return ERROR_CODES.noConnection;
  return CODE_BY_FIREBASE_CODE[code] ?? ERROR_CODES.serverError;
}

/** Converts an error of the Firebase SDK, raised by `operation`, to a `FivelineError`. */
export function convertFirebaseError(operation, error) {
  if (error instanceof FivelineError) return error;

  const details = v.safeParse(ServerErrorDetailsSchema, error.details);
  const { code, retryAfterSeconds } = details.success
    ? details.output
    : { code: getTransportErrorCode(error) };
  return new FivelineError(code, `${operation} failed with code ${code}`, {
    retryAfterSeconds,
    cause: error,
  });
}

/** Allows a transfer of `byteCount` bytes the time it takes on a slow mobile connection. */
export function getTimeoutMs(byteCount) {
  return REQUEST_TIMEOUT_MS + Math.ceil(byteCount / SLOW_CONNECTION_BYTES_PER_MS);
}

/** @throws {FivelineError} The converted rejection of `promise`, or `timeout`. */
export async function awaitRequest(operation, promise, timeoutMs = REQUEST_TIMEOUT_MS) {
  let timerId;
  const timeout = new Promise((resolve, reject) => {
    timerId = setTimeout(() => {
      const message = `${operation} exceeded ${timeoutMs} ms`;
      reject(new FivelineError(ERROR_CODES.timeout, message));
    }, timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } catch (error) {
    throw convertFirebaseError(operation, error);
  } finally {
    clearTimeout(timerId);
  }
}

/** @throws {FivelineError} `invalid-response` if `data` does not match `schema`. */
export function parseResponse(operation, schema, data) {
  const result = v.safeParse(schema, data);
  if (!result.success) {
    const path = v.getDotPath(result.issues[0]) ?? 'the root';
    throw new FivelineError(ERROR_CODES.invalidResponse, `${operation}: invalid value at ${path}`);
  }
  return result.output;
}

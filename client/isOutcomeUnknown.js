import { ERROR_CODES } from '@fiveline/contract/errors.js';

const UNKNOWN_OUTCOME_CODES = [
  ERROR_CODES.noConnection,
  ERROR_CODES.timeout,
  ERROR_CODES.serverError,
  ERROR_CODES.invalidResponse,
];

/** Whether the server may have applied a request that failed with `error`. */
export function isOutcomeUnknown(error) {
  return UNKNOWN_OUTCOME_CODES.includes(error.code);
}

import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';

import { selectIsOnline } from './deviceSlice';

/** @throws {FivelineError} `no-connection` if the device is offline. */
export function assertOnline(state) {
  if (!selectIsOnline(state)) {
    throw new FivelineError(ERROR_CODES.noConnection, 'The device is offline');
  }
}

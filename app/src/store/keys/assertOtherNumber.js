import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';

import { selectOwnNumber } from '../identity/identitySlice';

/** @throws {FivelineError} `own-number` if this device holds `number`. */
export function assertOtherNumber(state, number) {
  if (number === selectOwnNumber(state)) {
    throw new FivelineError(ERROR_CODES.ownNumber, 'number belongs to this device');
  }
}

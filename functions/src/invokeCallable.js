import { CALLABLES } from '@fiveline/contract/callables.js';
import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import * as v from 'valibot';

import { blockNumber, listBlocks, unblockNumber } from './blocks/blockHandlers.js';
import { endCall } from './calls/endCall.js';
import { startCall, webCall } from './calls/startCall.js';
import { markRead } from './messages/markRead.js';
import { sendMessage } from './messages/sendMessage.js';
import { checkNumber } from './numbers/lookUpNumber.js';
import {
  heartbeat,
  reserveNumber,
  updatePushToken,
  updateReachability,
} from './numbers/recordHandlers.js';
import { releaseNumber } from './numbers/releaseNumber.js';
import { refreshSession, registerDevice } from './numbers/sessionHandlers.js';
import { getClientAddress } from './rate-limits/clientAddress.js';

/**
 * The second argument of a callable's handler.
 *
 * @typedef {object} Request
 * @property {object} data Matches the callable's request schema.
 * @property {{ uid: string, token: { registrationId?: string, roomId?: string } }} [auth]
 * @property {string} address
 */

const HANDLERS = {
  registerDevice,
  refreshSession,
  heartbeat,
  reserveNumber,
  releaseNumber,
  checkNumber,
  updateReachability,
  updatePushToken,
  blockNumber,
  unblockNumber,
  listBlocks,
  sendMessage,
  markRead,
  startCall,
  webCall,
  endCall,
};

/**
 * Validates a request against the contract, then runs the handler of the callable `name`.
 *
 * @param {import('./dependencies.js').Dependencies} dependencies
 * @param {import('firebase-functions/https').CallableRequest} request
 * @throws {FivelineError}
 */
export async function invokeCallable(dependencies, name, { data, auth, rawRequest }) {
  const result = v.safeParse(CALLABLES[name].request, data, { abortEarly: true });
  // An empty array satisfies an object schema that requires no field.
  if (!result.success || Array.isArray(data)) {
    const message = `data does not match the request schema of ${name}`;
    throw new FivelineError(ERROR_CODES.invalidRequest, message);
  }
  const address = getClientAddress(rawRequest.headers['x-forwarded-for']);
  return HANDLERS[name](dependencies, { data: result.output, auth, address });
}

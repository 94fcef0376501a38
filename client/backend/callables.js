import { CALLABLES } from '@fiveline/contract/callables.js';
import { httpsCallable } from 'firebase/functions';

import { awaitRequest, getTimeoutMs, parseResponse } from './requests.js';

/** Returns one async method per entry of `CALLABLES`, with the same name. */
export function createCallables(functions) {
  const entries = Object.entries(CALLABLES).map(([name, schemas]) => {
    const invokeCallable = async (request = {}) => {
      const timeoutMs = getTimeoutMs(request.image?.ciphertext.length ?? 0);
      const callable = httpsCallable(functions, name, { timeout: timeoutMs });
      const { data } = await awaitRequest(name, callable(request), timeoutMs);
      return parseResponse(name, schemas.response, data);
    };
    return [name, invokeCallable];
  });
  return Object.fromEntries(entries);
}

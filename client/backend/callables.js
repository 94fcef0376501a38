import { CALLABLES } from '@fiveline/contract/callables.js';
import { REQUEST_TIMEOUT_MS } from '@fiveline/contract/limits.js';
import { httpsCallable } from 'firebase/functions';

import { awaitRequest, parseResponse } from './requests.js';

/** Returns one async method per entry of `CALLABLES`, with the same name. */
export function createCallables(functions) {
  const entries = Object.entries(CALLABLES).map(([name, schemas]) => {
    const callable = httpsCallable(functions, name, { timeout: REQUEST_TIMEOUT_MS });
    const invokeCallable = async (request = {}) => {
      const { data } = await awaitRequest(name, callable(request));
      return parseResponse(name, schemas.response, data);
    };
    return [name, invokeCallable];
  });
  return Object.fromEntries(entries);
}

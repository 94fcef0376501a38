import { ERROR_CODES } from '@fiveline/contract/errors.js';
import { useDispatch } from 'react-redux';

import KeyChangeSheet from '../../components/keys/KeyChangeSheet';
import { getRecipientKey, trustKey } from '../../store/keys/keysThunks';
import { useConfirmation } from '../useConfirmation';

/**
 * Returns `runWithRecipientKey(number, sendRequest)`, which calls `sendRequest(publicKey)` with a
 * key that is pinned, new to this device, or just accepted by the user. It resolves `false` if the
 * user rejects a changed key, and throws as `getRecipientKey` and `sendRequest` do.
 */
export function useRecipientKey() {
  const dispatch = useDispatch();
  const confirmKeyChange = useConfirmation(KeyChangeSheet);

  async function attemptRequest(number, sendRequest, options) {
    const { publicKey, isChanged } = await dispatch(getRecipientKey(number, options));
    if (isChanged) {
      if (!(await confirmKeyChange({ number, publicKey }))) return false;
      await dispatch(trustKey({ number, publicKey }));
    }
    await sendRequest(publicKey);
    return true;
  }

  return async function runWithRecipientKey(number, sendRequest) {
    try {
      return await attemptRequest(number, sendRequest);
    } catch (error) {
      if (error.code !== ERROR_CODES.keyChanged) throw error;
      return attemptRequest(number, sendRequest, { isPinStale: true });
    }
  };
}

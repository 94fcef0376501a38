import { logError } from '@fiveline/client/logError.js';
import { NUMBER_LENGTH } from '@fiveline/contract/limits.js';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/device/deviceSlice';
import { selectOwnNumber } from '../../store/identity/identitySlice';
import { selectPinnedKey } from '../../store/keys/keysSlice';
import { useServices } from '../useServices';

function selectNeedsLookup(state, digits) {
  return (
    digits.length === NUMBER_LENGTH &&
    digits !== selectOwnNumber(state) &&
    selectIsOnline(state) &&
    selectPinnedKey(state, digits) === null
  );
}

/**
 * Starts the look-up of `digits` once they are a whole number, so that the action which follows
 * finds it cached. That action repeats a failed look-up and reports the failure.
 */
export function usePrefetchKey(digits) {
  const { directory } = useServices();
  const needsLookup = useSelector((state) => selectNeedsLookup(state, digits));

  useEffect(() => {
    if (needsLookup)
      directory.lookUpNumber(digits).catch((error) => logError('prefetchKey', error));
  }, [needsLookup, digits, directory]);
}

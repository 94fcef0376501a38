import { logError } from '@fiveline/client/logError.js';
import { ERROR_CODES } from '@fiveline/contract/errors.js';
import { NUMBER_LENGTH } from '@fiveline/contract/limits.js';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/device/deviceSlice';
import { getRecipientKey } from '../../store/keys/keysThunks';

/** Whether `error` is about the recipient's number, and so belongs beside its field. */
export function isRecipientError(error) {
  return [ERROR_CODES.ownNumber, ERROR_CODES.numberNotInUse].includes(error?.code);
}

/**
 * Fetches the key of `number` once it is complete, so that Send makes one request. Returns the
 * error if the number cannot receive a message, else `null`.
 */
export function useRecipientPrefetch(number) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [refusal, setRefusal] = useState(null);

  useEffect(() => {
    if (number.length < NUMBER_LENGTH || !isOnline) return;
    dispatch(getRecipientKey(number)).catch((error) => {
      // Send repeats the look-up and reports any other failure.
      if (isRecipientError(error)) setRefusal({ number, error });
      else logError('prefetchRecipientKey', error);
    });
  }, [dispatch, isOnline, number]);

  return refusal?.number === number ? refusal.error : null;
}

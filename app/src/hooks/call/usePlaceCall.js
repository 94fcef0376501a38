import { useDispatch } from 'react-redux';

import { placeCall } from '../../store/call/callThunks';
import { useRecipientKey } from '../keys/useRecipientKey';
import { useAsyncAction } from '../useAsyncAction';
import { useErrorToast } from '../useErrorToast';

/** Calls a number once its key is checked. A failure shows as a toast unless `onError` is given. */
export function usePlaceCall({ onSuccess, onError } = {}) {
  const dispatch = useDispatch();
  const runWithRecipientKey = useRecipientKey();
  const showErrorToast = useErrorToast();

  const { runAction, ...status } = useAsyncAction(
    (peerNumber) =>
      runWithRecipientKey(peerNumber, (peerPublicKey) =>
        dispatch(placeCall({ peerNumber, peerPublicKey })),
      ),
    { onSuccess, onError: onError ?? showErrorToast },
  );

  return { placeCall: runAction, ...status };
}

import { WEB_CALLER } from '@fiveline/contract/fields.js';
import GlobeOff from 'lucide-react-native/icons/globe-off';
import { useDispatch } from 'react-redux';

import { showToast } from '../../components/ui/showToast';
import { declineCallFrom } from '../../store/call/callThunks';
import { updateReachability } from '../../store/identity/identityThunks';
import { useAsyncAction } from '../useAsyncAction';
import { useConfirmation } from '../useConfirmation';
import { useErrorToast } from '../useErrorToast';
import { useBlockNumber } from './useBlockNumber';

/**
 * Returns the props of a button that stops `peerNumber` from calling, once the user confirms. A web
 * caller has no number to block, so the button turns off all web callers.
 */
export function useBlockCaller(peerNumber, onBlocked) {
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const confirmAndBlockNumber = useBlockNumber();
  const isWebCaller = peerNumber === WEB_CALLER;

  async function confirmAndDisableWebCallers() {
    const isConfirmed = await requestConfirmation({
      icon: GlobeOff,
      title: 'Turn off web callers?',
      message:
        'Web callers have no number to block, so this stops all of them. You can turn them back on in Settings.',
      confirmLabel: 'Turn off',
      isDestructive: true,
      peerNumber,
    });
    if (!isConfirmed) return false;
    await dispatch(updateReachability({ allowsWebCallers: false }));
    dispatch(declineCallFrom(peerNumber));
    showToast('Web callers are off', { tone: 'success' });
    return true;
  }

  const { runAction, isPending } = useAsyncAction(
    () => (isWebCaller ? confirmAndDisableWebCallers() : confirmAndBlockNumber(peerNumber)),
    { onSuccess: (isBlocked) => isBlocked && onBlocked?.(), onError: useErrorToast() },
  );

  return {
    label: isWebCaller ? 'Turn off web callers' : 'Block',
    isLoading: isPending,
    onPress: runAction,
  };
}

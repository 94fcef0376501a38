import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useStore } from 'react-redux';

import { showToast } from '../../components/ui/showToast';
import { assertOnline } from '../../store/device/assertOnline';
import { useAsyncAction } from '../useAsyncAction';
import { useConfirmation } from '../useConfirmation';
import { useErrorToast } from '../useErrorToast';
import { useServices } from '../useServices';

const FAILURE_TEXT_BY_RESULT = {
  failed: "Couldn't confirm it's you. The message is still unread.",
  lockedOut: 'Too many tries. Lock and unlock your phone, then try again.',
};

const NO_LOCK_EXPLANATION = {
  icon: LockKeyholeOpen,
  title: 'Set a screen lock first',
  message:
    "Fiveline checks that it's you before opening a message. Add a passcode in your phone's settings, then try again.",
  confirmLabel: 'Open Settings',
  cancelLabel: 'Not now',
};

/** Returns `unlockMessage(id)`, which calls `onUnlocked(id)` or tells the user why it cannot. */
export function useUnlockMessage(onUnlocked) {
  const { messages, permissions } = useServices();
  const store = useStore();
  const requestConfirmation = useConfirmation();
  const showErrorToast = useErrorToast();

  async function unlockMessage(id) {
    assertOnline(store.getState());
    const result = await messages.unlockMessage(id);
    if (result === 'success') {
      onUnlocked(id);
    } else if (result === 'noLock') {
      if (await requestConfirmation(NO_LOCK_EXPLANATION)) await permissions.openSettings();
    } else if (result !== 'cancelled') {
      showToast(FAILURE_TEXT_BY_RESULT[result], { tone: 'warning' });
    }
  }

  return useAsyncAction(unlockMessage, { onError: showErrorToast }).runAction;
}

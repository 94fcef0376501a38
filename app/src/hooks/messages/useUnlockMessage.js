import { useStore } from 'react-redux';

import { showToast } from '../../components/ui/showToast';
import { assertOnline } from '../../store/device/assertOnline';
import { useAsyncAction } from '../useAsyncAction';
import { useErrorToast } from '../useErrorToast';
import { LOCKED_OUT_TEXT, useScreenLockOffer } from '../useScreenLockOffer';
import { useServices } from '../useServices';

const FAILURE_TEXT_BY_RESULT = {
  failed: "Couldn't confirm it's you. The message is still unread.",
  lockedOut: LOCKED_OUT_TEXT,
};

/** Returns `unlockMessage(id)`, which calls `onUnlocked(id)` or tells the user why it cannot. */
export function useUnlockMessage(onUnlocked) {
  const { messages } = useServices();
  const store = useStore();
  const offerScreenLock = useScreenLockOffer();
  const showErrorToast = useErrorToast();

  async function unlockMessage(id) {
    assertOnline(store.getState());
    const result = await messages.unlockMessage(id);
    if (result === 'success') {
      onUnlocked(id);
    } else if (result === 'noLock') {
      await offerScreenLock();
    } else if (result !== 'cancelled') {
      showToast(FAILURE_TEXT_BY_RESULT[result], { tone: 'warning' });
    }
  }

  return useAsyncAction(unlockMessage, { onError: showErrorToast }).runAction;
}

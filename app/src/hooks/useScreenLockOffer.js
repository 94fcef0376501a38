import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';

import { useConfirmation } from './useConfirmation';
import { useServices } from './useServices';

export const LOCKED_OUT_TEXT = 'Too many tries. Lock and unlock your phone, then try again.';

/** Returns `offerScreenLock()`, which explains the need for a lock and can open system settings. */
export function useScreenLockOffer() {
  const { permissions } = useServices();
  const requestConfirmation = useConfirmation();

  return async function offerScreenLock() {
    const isAccepted = await requestConfirmation({
      icon: LockKeyholeOpen,
      title: 'Set a screen lock',
      message:
        "Fiveline checks that it's you before it opens a message. Add a passcode in your phone's settings.",
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (isAccepted) await permissions.openSettings();
  };
}

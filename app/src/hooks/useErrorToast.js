import { getErrorText } from '@fiveline/client/presentation/errorText.js';
import { ERROR_CODES } from '@fiveline/contract/errors.js';

import { showToast } from '../components/ui/showToast';
import { useServices } from './useServices';

/** Returns a function that shows an error as a toast, with a link to Settings where that helps. */
export function useErrorToast() {
  const { permissions } = useServices();

  return function showErrorToast(error) {
    const action =
      error.code === ERROR_CODES.microphoneDenied
        ? { label: 'Open Settings', onPress: permissions.openSettings }
        : undefined;
    showToast(getErrorText(error), { tone: 'destructive', action });
  };
}

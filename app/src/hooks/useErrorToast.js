import { getErrorText } from '@fiveline/client/presentation/errorText.js';
import { ERROR_CODES } from '@fiveline/contract/errors.js';

import { showToast } from '../components/ui/showToast';
import { useServices } from './useServices';

/**
 * Returns a function that shows an error as a toast, with a link to Settings where that helps.
 * `fallbackText` is shown for an error whose code has no text of its own.
 */
export function useErrorToast(fallbackText) {
  const { permissions } = useServices();

  return function showErrorToast(error) {
    const action =
      error.code === ERROR_CODES.microphoneDenied
        ? { label: 'Open Settings', onPress: permissions.openSettings }
        : undefined;
    showToast(getErrorText(error, fallbackText), { tone: 'destructive', action });
  };
}

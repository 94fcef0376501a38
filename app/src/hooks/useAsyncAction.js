import { logError } from '@fiveline/client/logError.js';
import { FivelineError } from '@fiveline/contract/errors.js';
import { startTransition, useCallback, useRef, useState } from 'react';

/**
 * Tracks the progress and the failure of `action`. `runAction` never rejects, and ignores a call
 * made while an earlier one is pending, so a double tap acts once.
 */
export function useAsyncAction(action, { onSuccess, onError } = {}) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  // State updates are not visible to a second tap in the same frame.
  const isPendingRef = useRef(false);

  async function runAction(...parameters) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    // An urgent update would render before `action` has sent its request.
    startTransition(() => setIsPending(true));
    setError(null);
    try {
      const result = await action(...parameters);
      onSuccess?.(result);
    } catch (actionError) {
      if (!(actionError instanceof FivelineError)) logError('runAction', actionError);
      setError(actionError);
      onError?.(actionError);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  const clearError = useCallback(() => setError(null), []);

  return { runAction, isPending, error, clearError };
}

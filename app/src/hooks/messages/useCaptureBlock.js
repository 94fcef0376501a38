import { logError } from '@fiveline/client/logError.js';
import { useCallback, useEffect, useId, useRef } from 'react';

import { useServices } from '../useServices';

/**
 * Blocks screenshots, recordings and Android's app-switcher snapshot while the caller is mounted.
 * Returns a function whose promise resolves once the platform has applied or refused the block.
 */
export function useCaptureBlock() {
  const { screenCapture } = useServices();
  const key = useId();
  const requestRef = useRef(null);

  useEffect(() => {
    requestRef.current = screenCapture
      .preventCapture(key)
      .catch((error) => logError('preventCapture', error));
    return () => {
      screenCapture.allowCapture(key).catch((error) => logError('allowCapture', error));
    };
  }, [key, screenCapture]);

  return useCallback(() => requestRef.current, []);
}

import { logError } from '@fiveline/client/logError.js';
import { useEffect, useState } from 'react';

const SAMPLE_INTERVAL_MS = 100;

/** Polls `getAudioLevel` while `isEnabled`. Returns 0 to 1, or `null` while there is no sample. */
export function useAudioLevel(getAudioLevel, isEnabled) {
  const [level, setLevel] = useState(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const timerId = setInterval(() => {
      getAudioLevel().then(setLevel, (error) => logError('getAudioLevel', error));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [getAudioLevel, isEnabled]);

  return isEnabled ? level : null;
}

import { useEffect, useState } from 'react';

/** Whether `durationMs` has elapsed since the caller mounted. */
export function useHasElapsed(durationMs) {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    const timerId = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timerId);
  }, [durationMs]);

  return hasElapsed;
}

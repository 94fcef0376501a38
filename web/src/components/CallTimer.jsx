import { formatCallDuration } from '@fiveline/client/presentation/callText.js';
import { useEffect, useState } from 'react';

// Shorter than a second, so that timer drift never skips a displayed value.
const UPDATE_INTERVAL_MS = 250;

export default function CallTimer({ connectedAt }) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timerId = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, []);

  return (
    <span className="call-timer" role="timer">
      {formatCallDuration(now - connectedAt)}
    </span>
  );
}

import { formatCallDuration } from '@fiveline/client/presentation/callText.js';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../ui/AppText';

const SECOND_MS = 1_000;

/** Holds the ticking state itself, so that the screen around it does not render every second. */
export default function CallTimer({ connectedAt, ...textProps }) {
  const [elapsedMs, setElapsedMs] = useState(() => Date.now() - connectedAt);

  useEffect(() => {
    let timerId;
    function updateElapsedTime() {
      const nextElapsedMs = Date.now() - connectedAt;
      setElapsedMs(nextElapsedMs);
      timerId = setTimeout(updateElapsedTime, SECOND_MS - (nextElapsedMs % SECOND_MS));
    }
    updateElapsedTime();
    return () => clearTimeout(timerId);
  }, [connectedAt]);

  return (
    <AppText role="timer" color="textSecondary" style={styles.timer} {...textProps}>
      {formatCallDuration(elapsedMs)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  timer: { fontVariant: ['tabular-nums'] },
});

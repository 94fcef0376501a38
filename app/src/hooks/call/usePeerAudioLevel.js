import { logError } from '@fiveline/client/logError.js';
import { useEffect } from 'react';
import { useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { selectAppState } from '../../store/device/deviceSlice';
import { useServices } from '../useServices';

const POLL_INTERVAL_MS = 120;

/** Returns the peer's loudness (0 to 1) as a shared value, so that a change renders nothing. */
export function usePeerAudioLevel(isConnected) {
  const { callEngine } = useServices();
  const level = useSharedValue(0);
  const isAppActive = useSelector(selectAppState) === 'active';
  const shouldPoll = !useReducedMotion() && isConnected && isAppActive;

  useEffect(() => {
    if (!shouldPoll) return undefined;
    let timerId;
    let isStopped = false;

    async function pollLevel() {
      const amplitude = await callEngine.getPeerAudioLevel();
      if (isStopped) return;
      // Speech has a small amplitude. The square root approximates how loud it sounds.
      level.set(withTiming(Math.sqrt(amplitude), { duration: POLL_INTERVAL_MS }));
      schedulePoll();
    }

    function schedulePoll() {
      timerId = setTimeout(
        () => pollLevel().catch((error) => logError('getPeerAudioLevel', error)),
        POLL_INTERVAL_MS,
      );
    }

    schedulePoll();
    return () => {
      isStopped = true;
      clearTimeout(timerId);
      level.set(0);
    };
  }, [shouldPoll, callEngine, level]);

  return level;
}

// Timeouts are durations on local timers, never comparisons with the server's `expiresAt`, because
// the device's clock can be wrong.

import {
  MAX_CALL_DURATION_MS,
  RECONNECT_TIMEOUT_MS,
  RING_TIMEOUT_MS,
} from '@fiveline/contract/limits.js';

export const CONNECT_TIMEOUT_MS = 20_000;

const TIMEOUTS = [
  { type: 'ringTimeout', delayMs: RING_TIMEOUT_MS, isActive: (call) => call.state === 'ringing' },
  {
    type: 'connectTimeout',
    delayMs: CONNECT_TIMEOUT_MS,
    isActive: (call) => call.state === 'connecting',
  },
  {
    type: 'reconnectTimeout',
    delayMs: RECONNECT_TIMEOUT_MS,
    isActive: (call) => call.isReconnecting,
  },
  {
    type: 'durationTimeout',
    delayMs: MAX_CALL_DURATION_MS,
    isActive: (call) => call.state === 'connecting' || call.state === 'connected',
  },
];

export function createCallTimers(dispatchEvent) {
  const timerIds = new Map();

  return {
    /** Starts the timers that the state of `call` needs, and clears the others. */
    updateTimers(call) {
      for (const { type, delayMs, isActive } of TIMEOUTS) {
        if (!isActive(call)) {
          clearTimeout(timerIds.get(type));
          timerIds.delete(type);
        } else if (!timerIds.has(type)) {
          const timerId = setTimeout(() => dispatchEvent({ type }), delayMs);
          timerIds.set(type, timerId);
        }
      }
    },
  };
}

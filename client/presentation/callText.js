const END_TEXT = {
  hangUp: 'Call ended',
  cancelled: 'Call ended',
  declined: 'Call declined',
  busy: 'Busy',
  noAnswer: 'No answer',
  failed: "Couldn't connect",
  connectionLost: 'Connection lost',
  verificationFailed: "Couldn't secure the call",
};

const MISSED_CALL_END_REASONS = ['cancelled', 'noAnswer'];

/** @param {import('../calls/callState.js').Call} call */
export function getCallStatusText({ state, direction, endReason, isReconnecting }) {
  const isIncoming = direction === 'incoming';
  if (state === 'ringing') return isIncoming ? 'Incoming call' : 'Ringing…';
  if (state === 'connecting') return 'Connecting…';
  if (state === 'connected') return isReconnecting ? 'Reconnecting…' : 'Connected';
  if (isIncoming && MISSED_CALL_END_REASONS.includes(endReason)) return 'Missed call';
  return END_TEXT[endReason];
}

function padToTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Returns `02:07`, or `1:02:07` from the first hour on. */
export function formatCallDuration(durationMs) {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = padToTwoDigits(Math.floor(totalSeconds / 60) % 60);
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns `K7M 4QX`. */
export function formatVerificationCode(code) {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

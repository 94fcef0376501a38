import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fiveline/contract/limits.js';

const DAYS_PER_WEEK = 7;

function getStartOfDay(time) {
  return new Date(time).setHours(0, 0, 0, 0);
}

function formatDay(sentAt, serverTime) {
  // Rounding absorbs the hour that daylight saving adds or removes.
  const dayCount = Math.round((getStartOfDay(serverTime) - getStartOfDay(sentAt)) / DAY_MS);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  const weekday = new Date(sentAt).toLocaleDateString('en', { weekday: 'long' });
  return dayCount < DAYS_PER_WEEK ? weekday : `Last ${weekday}`;
}

/** Returns the day and the time in the phone's clock format, such as "Yesterday, 21:08". */
export function formatSentTime(sentAt, serverTime) {
  const time = new Date(sentAt).toLocaleTimeString(undefined, {
    hour: '2-digit',
    minute: '2-digit',
  });
  return `${formatDay(sentAt, serverTime)}, ${time}`;
}

/** As `formatSentTime`, but "2 min ago" within the first hour. */
export function formatRelativeSentTime(sentAt, serverTime) {
  const ageMs = serverTime - sentAt;
  if (ageMs < MINUTE_MS) return 'Just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  return formatSentTime(sentAt, serverTime);
}

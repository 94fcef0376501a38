import { expect, test } from 'vitest';

import { formatCallDuration, formatVerificationCode, getCallStatusText } from './callText.js';

test.each([
  [{ state: 'ringing', direction: 'outgoing' }, 'Ringing…'],
  [{ state: 'ringing', direction: 'incoming' }, 'Incoming call'],
  [{ state: 'connecting' }, 'Connecting…'],
  [{ state: 'connected', isReconnecting: false }, 'Connected'],
  [{ state: 'connected', isReconnecting: true }, 'Reconnecting…'],
  [{ state: 'ended', direction: 'outgoing', endReason: 'noAnswer' }, 'No answer'],
  [{ state: 'ended', direction: 'incoming', endReason: 'noAnswer' }, 'Missed call'],
  [{ state: 'ended', direction: 'outgoing', endReason: 'cancelled' }, 'Call ended'],
  [{ state: 'ended', direction: 'incoming', endReason: 'cancelled' }, 'Missed call'],
])('describes %o as "%s"', (call, expectedText) => {
  expect(getCallStatusText(call)).toBe(expectedText);
});

test.each([
  [-5_000, '00:00'],
  [999, '00:00'],
  [134_000, '02:14'],
  [3_599_999, '59:59'],
  [3_727_000, '1:02:07'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatCallDuration(durationMs)).toBe(expectedText);
});

test('splits a verification code into two groups', () => {
  expect(formatVerificationCode('K7M4QX')).toBe('K7M 4QX');
});

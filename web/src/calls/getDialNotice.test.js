import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { expect, test } from 'vitest';

import { getDialNotice } from './getDialNotice.js';

const READY = { isSupported: true, isOnline: true, hasLoadFailed: false, error: null };

function getNoticeTitle(code, options) {
  return getDialNotice({ ...READY, error: new FivelineError(code, 'failed', options) }).title;
}

test('shows no notice when nothing prevents a call', () => {
  expect(getDialNotice(READY)).toBeNull();
});

test('blames the connection for a load that failed offline', () => {
  const notice = getDialNotice({ ...READY, isOnline: false, hasLoadFailed: true });

  expect(notice.title).toBe('No connection');
});

test.each([
  ['NotFoundError', 'No microphone found'],
  ['NotReadableError', "Can't use the microphone. Is another app using it?"],
])('names the cause of a microphone %s', (name, expectedTitle) => {
  const cause = new DOMException('', name);

  expect(getNoticeTitle(ERROR_CODES.microphoneUnavailable, { cause })).toBe(expectedTitle);
});

test('says when to try again after a rate limit', () => {
  const title = getNoticeTitle(ERROR_CODES.rateLimited, { retryAfterSeconds: 600 });

  expect(title).toContain('Try again in 10 minutes');
});

test("never shows an unexpected error's message", () => {
  const notice = getDialNotice({ ...READY, error: new TypeError('48271') });

  expect(notice.title).toBe("Couldn't start the call. Try again.");
});

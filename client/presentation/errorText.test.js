import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { describe, expect, test } from 'vitest';

import { getErrorText } from './errorText.js';

describe('getErrorText', () => {
  test.each([
    [1, 'a minute'],
    [61, '2 minutes'],
    [3_600, 'an hour'],
    [3_601, '2 hours'],
  ])('rounds a rate limit of %i s up to %s', (retryAfterSeconds, expectedDelay) => {
    const error = new FivelineError(ERROR_CODES.rateLimited, 'refused', { retryAfterSeconds });

    expect(getErrorText(error)).toBe(`That's the limit for now. Try again in ${expectedDelay}.`);
  });

  test('never shows the message of an unexpected error', () => {
    expect(getErrorText(new Error('numbers/48271 is missing'), 'Try again.')).toBe('Try again.');
  });
});

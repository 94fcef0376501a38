import { FivelineError } from '@fiveline/contract/errors.js';
import * as logger from 'firebase-functions/logger';
import { beforeEach, expect, test, vi } from 'vitest';

import { withSanitizedErrors } from './errors.js';
import { SettingError } from './settings.js';

vi.mock('firebase-functions/logger');

const LIBRARY_ERROR = Object.assign(new Error('No document to update:\nnumbers/48213'), {
  code: 5,
  details: 'numbers/48213',
});

beforeEach(() => vi.clearAllMocks());

function getSanitizedError(error) {
  return withSanitizedErrors('heartbeat', () => Promise.reject(error))().catch((result) => result);
}

test('sends the code and the retry delay of an expected failure, and logs nothing', async () => {
  const error = new FivelineError('rate-limited', 'Limit exceeded', { retryAfterSeconds: 60 });

  expect(await getSanitizedError(error)).toMatchObject({
    code: 'resource-exhausted',
    details: { code: 'rate-limited', retryAfterSeconds: 60 },
  });
  expect(logger.write).not.toHaveBeenCalled();
});

test('keeps the message of an unexpected error out of the response', async () => {
  const error = await getSanitizedError(LIBRARY_ERROR);

  expect(error.toJSON()).toEqual({ status: 'INTERNAL', message: 'heartbeat failed' });
});

test('logs the code and the stack frames of an unexpected error, but not its message', async () => {
  await getSanitizedError(LIBRARY_ERROR);

  const [[entry]] = logger.write.mock.calls;
  expect(entry).toMatchObject({ message: 'heartbeat failed: Error', code: 5 });
  expect(entry.stackFrames[0]).toContain('errors.test.js');
  expect(JSON.stringify(entry)).not.toContain('48213');
});

test('logs the name of a missing setting', async () => {
  await getSanitizedError(new SettingError('Setting TURN_URLS is missing'));

  expect(logger.write.mock.calls[0][0].message).toContain('TURN_URLS');
});

import { expect, onTestFinished, test, vi } from 'vitest';

import { logError } from './logError.js';

test('logs the operation and the code of an error, without its message', () => {
  const consoleError = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => consoleError.mockRestore());
  const error = Object.assign(new Error('numbers/48271 is missing'), { code: 'not-found' });

  logError('heartbeat', error);

  expect(consoleError.mock.calls).toEqual([['heartbeat failed: not-found']]);
});

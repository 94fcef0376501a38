import { ERROR_CODES } from '@fiveline/contract/errors.js';

import { createTestSystem } from '../../../test/createTestSystem';
import { RETRY_DELAY_MS } from './blocksListeners';
import { selectBlockEntry } from './blocksSlice';
import { blockNumber } from './blocksThunks';

const BLOCKED_NUMBER = '31337';

let phone;

beforeEach(async () => {
  const { server, startPhone } = await createTestSystem();
  phone = await startPhone();
  server.addNumber(BLOCKED_NUMBER);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('repeats a failed block until the server confirms it, with no new session', async () => {
  phone.network.failNext('blockNumber', ERROR_CODES.timeout);
  phone.network.failNext('blockNumber', ERROR_CODES.rateLimited);
  await phone.store.dispatch(blockNumber(BLOCKED_NUMBER));

  await jest.advanceTimersByTimeAsync(5 * RETRY_DELAY_MS);

  expect(phone.select(selectBlockEntry, BLOCKED_NUMBER).pendingAction).toBeNull();
  expect(phone.network.getRequests('blockNumber')).toHaveLength(3);
});

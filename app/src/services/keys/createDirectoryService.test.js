import { createDirectoryService, LOOKUP_CACHE_TTL_MS } from './createDirectoryService';

const RESULT = { isInUse: true, publicKey: 'K'.repeat(43) };

function createDirectory() {
  const checkNumber = jest.fn().mockResolvedValue(RESULT);
  const identity = { runSignedIn: (request) => request() };
  return { checkNumber, directory: createDirectoryService({ backend: { checkNumber }, identity }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shares one request between a prefetch and the look-up that follows', async () => {
  const { directory, checkNumber } = createDirectory();

  const results = await Promise.all(['73059', '73059'].map(directory.lookUpNumber));

  expect(results).toEqual([RESULT, RESULT]);
  expect(checkNumber.mock.calls).toEqual([[{ number: '73059' }]]);
});

test.each([
  [LOOKUP_CACHE_TTL_MS - 1, 1],
  [LOOKUP_CACHE_TTL_MS, 2],
  [-LOOKUP_CACHE_TTL_MS, 2],
])('after the clock moves %i ms, two look-ups make %i requests', async (offsetMs, requestCount) => {
  const { directory, checkNumber } = createDirectory();
  await directory.lookUpNumber('73059');
  jest.setSystemTime(Date.now() + offsetMs);

  await directory.lookUpNumber('73059');

  expect(checkNumber).toHaveBeenCalledTimes(requestCount);
});

test('does not cache a failure', async () => {
  const { directory, checkNumber } = createDirectory();
  checkNumber.mockRejectedValueOnce(new Error('timeout'));
  await expect(directory.lookUpNumber('73059')).rejects.toThrow('timeout');

  expect(await directory.lookUpNumber('73059')).toEqual(RESULT);
});

import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fiveline/contract/limits.js';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  createCall,
  createMessage,
  createRegistration,
  createWebCall,
  runConcurrently,
} from '../../test/fixtures.js';
import { setUpServer } from '../../test/setUpServer.js';
import { sweepCounters } from './counters.js';

const RATE_LIMITED = { code: 'rate-limited' };
const FIRST_ADDRESS = '198.51.100.1';
const SECOND_ADDRESS = '198.51.100.2';

const server = setUpServer('demo-rate-limits');
let holder;
let peer;

beforeEach(async () => {
  [holder, peer] = await server.registerHolders(2);
  server.advanceClock(DAY_MS);
});

const register = (address = FIRST_ADDRESS) =>
  server.createClient({ address }).registerDevice(createRegistration());
const callFromWebsite = (address = FIRST_ADDRESS, callee = peer) =>
  server.createClient({ address }).webCall(createWebCall(callee));
const lookUp = (target = peer) => holder.checkNumber({ number: target.number });
const sendMessage = (sender = holder) => sender.sendMessage(createMessage(peer));
const endUnknownRoom = () => holder.endCall({ roomId: randomUUID(), endReason: 'cancelled' });

describe.each([
  ['registrationsPerAddressPerDay', DAY_MS, register],
  ['registrationsPerDay', DAY_MS, register],
  ['lookupsPerNumberPerHour', HOUR_MS, lookUp],
  ['callsPerNumberPerHour', HOUR_MS, () => holder.startCall(createCall(peer))],
  ['messagesPerNumberPerHour', HOUR_MS, sendMessage],
  ['missesPerNumberPerHour', HOUR_MS, async () => lookUp(await server.findUnusedTarget())],
  ['webCallsPerAddressPerHour', HOUR_MS, callFromWebsite],
  ['webCallsPerCalleePerHour', HOUR_MS, callFromWebsite],
  ['unknownRoomEndsPerHour', HOUR_MS, endUnknownRoom],
])('%s', (limitName, windowMs, sendRequest) => {
  beforeEach(async () => {
    server.setRateLimits({ [limitName]: 1 });
    await sendRequest();
  });

  test('refuses the request over the limit, and says when to try again', async () => {
    server.advanceClock(windowMs - MINUTE_MS);

    await expect(sendRequest()).rejects.toMatchObject({ ...RATE_LIMITED, retryAfterSeconds: 60 });
  });

  test('admits a request in the next window', async () => {
    server.advanceClock(windowMs);

    await expect(sendRequest()).resolves.toBeDefined();
  });
});

test('concurrent requests do not exceed a limit', async () => {
  server.setRateLimits({ callsPerNumberPerHour: 5 });

  await runConcurrently(20, () => holder.startCall(createCall(peer)));

  expect((await server.listIds('calls')).length).toBeLessThanOrEqual(5);
});

test("one number's requests do not count against another number", async () => {
  server.setRateLimits({ lookupsPerNumberPerHour: 1 });
  await lookUp();

  expect(await peer.checkNumber({ number: holder.number })).toMatchObject({ isInUse: true });
});

test.each([
  ['registrationsPerAddressPerDay', 'registrationsPerDay', register],
  ['webCallsPerAddressPerHour', 'webCallsPerCalleePerHour', callFromWebsite],
])('a request over %s does not count against %s', async (ownLimit, sharedLimit, sendRequest) => {
  server.setRateLimits({ [ownLimit]: 1, [sharedLimit]: 2 });
  await sendRequest(FIRST_ADDRESS);
  await expect(sendRequest(FIRST_ADDRESS)).rejects.toMatchObject(RATE_LIMITED);

  await expect(sendRequest(SECOND_ADDRESS)).resolves.toBeDefined();
});

test.each([
  ['registrationsPerDay', register],
  ['webCallsPerCalleePerHour', callFromWebsite],
])('%s counts all addresses together', async (limitName, sendRequest) => {
  server.setRateLimits({ [limitName]: 1 });
  await sendRequest(FIRST_ADDRESS);

  await expect(sendRequest(SECOND_ADDRESS)).rejects.toMatchObject(RATE_LIMITED);
});

test('misses of look-ups, calls, messages and blocks add up, and then stop hits too', async () => {
  server.setRateLimits({ missesPerNumberPerHour: 4 });
  const target = await server.findUnusedTarget();
  await lookUp(target);
  await runConcurrently(1, () => holder.startCall(createCall(target)));
  await runConcurrently(1, () => holder.sendMessage(createMessage(target)));
  await runConcurrently(1, () => holder.blockNumber({ number: target.number }));

  await expect(lookUp(peer)).rejects.toMatchObject(RATE_LIMITED);
});

test('a web call to an unused number counts against its address', async () => {
  server.setRateLimits({ webCallsPerAddressPerHour: 1 });
  const miss = callFromWebsite(FIRST_ADDRESS, await server.findUnusedTarget());
  await expect(miss).rejects.toMatchObject({ code: 'number-not-in-use' });

  await expect(callFromWebsite(FIRST_ADDRESS)).rejects.toMatchObject(RATE_LIMITED);
});

describe('unread messages', () => {
  test('of one sender stop at the limit, even when sent concurrently', async () => {
    server.setRateLimits({ unreadMessagesPerSender: 3 });

    const outcomes = await runConcurrently(10, sendMessage);

    expect(outcomes).toEqual([...Array(7).fill('inbox-full'), ...Array(3).fill('ok')]);
  });

  test('of one sender do not stop another sender', async () => {
    server.setRateLimits({ unreadMessagesPerSender: 1 });
    await sendMessage();

    expect(await sendMessage(await server.registerHolder())).toEqual({});
  });

  test('of all senders stop at the limit per recipient', async () => {
    server.setRateLimits({ unreadMessagesPerRecipient: 1 });
    await sendMessage(await server.registerHolder());

    await expect(sendMessage()).rejects.toMatchObject({ code: 'inbox-full' });
  });

  test('stop counting once they are read', async () => {
    server.setRateLimits({ unreadMessagesPerSender: 1 });
    await sendMessage();
    const [id] = await server.listIds('envelopes');

    await peer.markRead({ id });

    expect(await sendMessage()).toEqual({});
  });
});

test('no document holds an address', async () => {
  await Promise.all([register(), callFromWebsite()]);

  expect(JSON.stringify(await server.dumpDocuments())).not.toContain(FIRST_ADDRESS);
});

test.each([
  [HOUR_MS - 1, 1],
  [HOUR_MS, 0],
])(
  '%i ms into an hourly window, the sweep leaves %i counters',
  async (elapsedMs, expectedCount) => {
    await lookUp();
    server.advanceClock(elapsedMs);

    await sweepCounters(server.dependencies);

    expect(await server.listIds('rateLimitCounters')).toHaveLength(expectedCount);
  },
);

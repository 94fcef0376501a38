import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fiveline/contract/limits.js';
import { describe, expect, test, vi } from 'vitest';

import { createCall, createImage, createMessage } from '../../test/fixtures.js';
import { setUpServer } from '../../test/setUpServer.js';
import { sweepCalls } from '../calls/sweepCalls.js';
import { PAGE_SIZE } from '../firestore/paging.js';
import { sweepCounters } from '../rate-limits/counters.js';
import { sweepNumbers } from './sweepNumbers.js';

const server = setUpServer('demo-release');
const { dependencies } = server;

async function getStatus({ number }) {
  return (await server.getDocument(`numbers/${number}`))?.status;
}

async function sweepAfter(durationMs) {
  server.advanceClock(durationMs);
  await sweepNumbers(dependencies);
}

/** Gives `holder` one of everything that a release deletes. */
async function arrangeActivity(holder, peer) {
  await Promise.all([
    dependencies.auth.createUser({ uid: holder.number }),
    holder.updatePushToken({ pushToken: 'token', pushPlatform: 'ios' }),
    holder.sendMessage(createMessage(peer, createImage())),
    peer.sendMessage(createMessage(holder, createImage())),
    holder.startCall(createCall(peer)),
    peer.startCall(createCall(holder)),
  ]);
  await holder.blockNumber({ number: peer.number });
}

/** Lists the documents that remain once counters and call tombstones have expired. */
async function listNonExpiringPaths() {
  await sweepAfter(DAY_MS);
  await Promise.all([sweepCalls(dependencies), sweepCounters(dependencies)]);
  const paths = Object.keys(await server.dumpDocuments());
  return paths.filter((path) => !path.startsWith('sendTombstones/')).sort();
}

describe.each([
  ['on request', (holder) => holder.releaseNumber()],
  [
    'by the sweep',
    async (holder, peer) => {
      await peer.reserveNumber();
      await sweepAfter(30 * DAY_MS);
    },
  ],
])('a release %s', (route, release) => {
  test('leaves only the status and the release time in the record', async () => {
    const [holder, peer] = await server.registerHolders(2);

    await release(holder, peer);

    const record = await server.getDocument(`numbers/${holder.number}`);
    expect(record).toEqual({ status: 'released', releasedAt: expect.anything() });
  });

  test('deletes the messages, images, calls, blocks and Auth user of the number', async () => {
    const [holder, peer] = await server.registerHolders(2);
    await arrangeActivity(holder, peer);

    await release(holder, peer);

    const collections = ['envelopes', 'chunks', 'incomingCalls', 'blockedRegistrations'];
    expect((await Promise.all(collections.map(server.listIds))).flat()).toEqual([]);
    expect(await server.listAuthUids()).toEqual([]);
    expect(await listNonExpiringPaths()).toEqual([
      ...[`numbers/${holder.number}`, `numbers/${peer.number}`].sort(),
      `registrations/${peer.auth.token.registrationId}`,
    ]);
  });
});

test("a release keeps other numbers' messages and calls", async () => {
  const [holder, sender, recipient] = await server.registerHolders(3);
  const [message, call] = [createMessage(recipient), createCall(recipient)];
  await Promise.all([sender.sendMessage(message), sender.startCall(call)]);

  await holder.releaseNumber();

  expect(await server.listIds('envelopes')).toEqual([message.id]);
  expect(await server.listIds('incomingCalls')).toEqual([call.roomId]);
});

test('a retried release succeeds and keeps the first release time', async () => {
  const holder = await server.registerHolder();
  await holder.releaseNumber();
  const record = await server.getDocument(`numbers/${holder.number}`);
  server.advanceClock(MINUTE_MS);

  await holder.releaseNumber();

  expect(await server.getDocument(`numbers/${holder.number}`)).toEqual(record);
});

test('the sweep finishes a release that failed halfway', async () => {
  const holder = await server.registerHolder();
  await dependencies.auth.createUser({ uid: holder.number });
  vi.spyOn(dependencies.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
  await expect(holder.releaseNumber()).rejects.toThrow('Auth is unavailable');

  await sweepAfter(HOUR_MS);

  expect(await server.listAuthUids()).toEqual([]);
  expect(await server.listIds('pendingReleases')).toEqual([]);
});

test('the sweep deletes a message that was sent while its recipient was released', async () => {
  const [sender, recipient] = await server.registerHolders(2);
  server.afterNextRead('numbers', () => recipient.releaseNumber());
  await sender.sendMessage(createMessage(recipient));

  await sweepAfter(HOUR_MS);

  expect(await server.listIds('envelopes')).toEqual([]);
});

test.each([
  ['temporary', 30 * DAY_MS - 1, 'temporary'],
  ['temporary', 30 * DAY_MS, 'released'],
  ['reserved', 180 * DAY_MS - 1, 'reserved'],
  ['reserved', 180 * DAY_MS, 'released'],
])('a %s number without a heartbeat for %i ms is %s', async (status, idleMs, expectedStatus) => {
  const holder = await server.registerHolder();
  if (status === 'reserved') await holder.reserveNumber();

  await sweepAfter(idleMs);

  expect(await getStatus(holder)).toBe(expectedStatus);
});

test('the sweep keeps a lapsed number that checks in while the sweep runs', async () => {
  const holder = await server.registerHolder();
  server.afterNextRead('numbers', () => holder.heartbeat());

  await sweepAfter(31 * DAY_MS);

  expect(await getStatus(holder)).toBe('temporary');
});

test('a released number stays out of the pool for 90 days', async () => {
  const holder = await server.registerHolder();
  await holder.releaseNumber();

  await sweepAfter(90 * DAY_MS - 1);

  expect(await getStatus(holder)).toBe('released');
});

test('a released number returns to the pool after 90 days, with no Auth user', async () => {
  const holder = await server.registerHolder();
  await holder.releaseNumber();
  await sweepAfter(30 * MINUTE_MS);
  await dependencies.auth.createUser({ uid: holder.number });

  await sweepAfter(90 * DAY_MS - 30 * MINUTE_MS);

  expect(await server.listIds('numbers')).toEqual([]);
  expect(await server.listAuthUids()).toEqual([]);
});

test('the sweep frees a backlog of more than one page', async () => {
  const fields = { status: 'released', releasedAt: new Date(0) };
  await server.seedDocuments(
    Array.from({ length: PAGE_SIZE + 1 }, (_, index) => [`numbers/${10_000 + index}`, fields]),
  );

  await sweepNumbers(dependencies);

  expect(await server.listIds('numbers')).toEqual([]);
});

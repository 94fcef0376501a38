import { HOUR_MS, MAX_CALL_DURATION_MS, RING_TIMEOUT_MS } from '@fiveline/contract/limits.js';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createCall } from '../../test/fixtures.js';
import { setUpServer } from '../../test/setUpServer.js';
import { logError } from '../errors.js';
import { PAGE_SIZE } from '../firestore/paging.js';
import { ringCallee } from './ringCallee.js';
import { sweepCalls } from './sweepCalls.js';

vi.mock('../errors.js');

const server = setUpServer('demo-call-timeouts');
const { dependencies } = server;
let caller;
let callee;
let roomId;

beforeEach(async () => {
  [caller, callee] = await server.registerHolders(2);
  await callee.updatePushToken({ pushToken: 'token', pushPlatform: 'ios' });
  const call = createCall(callee);
  await caller.startCall(call);
  roomId = call.roomId;
});

const getRoom = () => server.getDocument(`calls/${roomId}`);

function acceptCall() {
  const acceptedAt = new Date(dependencies.clock.now());
  return server.seedDocuments([[`calls/${roomId}/participants/callee`, { acceptedAt }]]);
}

/** Starts the trigger, and resolves once it has sent the push and is waiting for an answer. */
async function startRinging() {
  const pushSent = new Promise((resolve) => dependencies.push.send.mockImplementation(resolve));
  const completion = ringCallee(dependencies, roomId);
  await pushSent;
  return { completion };
}

async function sweepAfter(durationMs) {
  server.advanceClock(durationMs);
  await sweepCalls(dependencies);
}

describe('ringCallee', () => {
  test('ends an unanswered call after 45 s', async () => {
    server.advanceClock(RING_TIMEOUT_MS);

    await ringCallee(dependencies, roomId);

    expect(await getRoom()).toMatchObject({ state: 'ended', endReason: 'noAnswer' });
  });

  test('sends a push that holds only its type and the room id', async () => {
    const expiresAt = server.advanceClock(RING_TIMEOUT_MS);

    await ringCallee(dependencies, roomId);

    expect(dependencies.push.send).toHaveBeenCalledExactlyOnceWith(
      { value: 'token', platform: 'ios' },
      { type: 'call', roomId },
      { expiresAt },
    );
  });

  test('returns once the callee accepts, and marks the room accepted', async () => {
    const { completion } = await startRinging();

    await acceptCall();
    await completion;

    expect((await getRoom()).state).toBe('accepted');
  });

  test('returns once the call ends, and keeps its reason', async () => {
    const { completion } = await startRinging();

    await callee.endCall({ roomId, endReason: 'declined' });
    await completion;

    expect((await getRoom()).endReason).toBe('declined');
  });

  test('does not end a call that was accepted just before the timeout', async () => {
    server.advanceClock(RING_TIMEOUT_MS - 1);
    await acceptCall();
    server.advanceClock(1);

    await ringCallee(dependencies, roomId);

    expect((await getRoom()).state).toBe('accepted');
  });

  test('sends no push for a call that has already ended', async () => {
    await caller.endCall({ roomId, endReason: 'cancelled' });

    await ringCallee(dependencies, roomId);

    expect(dependencies.push.send).not.toHaveBeenCalled();
  });

  test('logs a failed push, and lets the call time out', async () => {
    const error = new Error('The gateway is unavailable');
    dependencies.push.send.mockRejectedValue(error);
    server.advanceClock(RING_TIMEOUT_MS);

    await ringCallee(dependencies, roomId);

    expect(logError).toHaveBeenCalledWith('wakeDevice', error);
    expect((await getRoom()).endReason).toBe('noAnswer');
  });

  test('ends an unanswered call while the push is still pending', async () => {
    let completePush;
    dependencies.push.send.mockReturnValue(new Promise((resolve) => (completePush = resolve)));
    server.advanceClock(RING_TIMEOUT_MS);

    const completion = ringCallee(dependencies, roomId);

    await expect.poll(getRoom, { timeout: 10_000 }).toMatchObject({ endReason: 'noAnswer' });
    completePush();
    await completion;
  });
});

describe('sweepCalls', () => {
  test.each([
    [RING_TIMEOUT_MS - 1, 'ringing'],
    [RING_TIMEOUT_MS, 'ended'],
  ])('leaves an unanswered call after %i ms %s', async (durationMs, expectedState) => {
    await sweepAfter(durationMs);

    expect((await getRoom()).state).toBe(expectedState);
  });

  test.each([
    [MAX_CALL_DURATION_MS - 1, 'accepted'],
    [MAX_CALL_DURATION_MS, 'ended'],
  ])('leaves an accepted call after %i ms %s', async (durationMs, expectedState) => {
    await acceptCall();

    await sweepAfter(durationMs);

    expect((await getRoom()).state).toBe(expectedState);
  });

  test("keeps a tombstone for as long as a web caller's custom token is valid", async () => {
    await caller.endCall({ roomId, endReason: 'cancelled' });

    await sweepAfter(HOUR_MS);

    expect(await server.listIds('calls')).toEqual([roomId]);
  });

  test('deletes an expired tombstone, with a late participant and a late web sign-in', async () => {
    await caller.endCall({ roomId, endReason: 'cancelled' });
    await acceptCall();
    await dependencies.auth.createUser({ uid: `web-${roomId}` });

    await sweepAfter(2 * HOUR_MS);

    expect(await server.listIds('calls')).toEqual([]);
    expect(await server.listIds('participants')).toEqual([]);
    expect(await server.listAuthUids()).toEqual([]);
  });

  test('deletes a backlog of more than one page', async () => {
    const tombstone = { state: 'ended', endReason: 'hangUp', expiresAt: new Date(0) };
    await server.seedDocuments(
      Array.from({ length: PAGE_SIZE + 1 }, (_, index) => [`calls/room-${index}`, tombstone]),
    );

    await sweepCalls(dependencies);

    expect(await server.listIds('calls')).toEqual([roomId]);
  });
});

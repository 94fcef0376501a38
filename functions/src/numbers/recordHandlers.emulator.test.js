import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@fiveline/contract/limits.js';
import { describe, expect, test } from 'vitest';

import { createBase64, createCall, createMessage, createWebCall } from '../../test/fixtures.js';
import { decodeAuth, setUpServer } from '../../test/setUpServer.js';

const server = setUpServer('demo-records');

test('heartbeat moves the expiry to 30 days after the server time', async () => {
  const holder = await server.registerHolder();
  const now = server.advanceClock(10 * DAY_MS);

  const { numberState, serverTime } = await holder.heartbeat();

  expect([serverTime, numberState.expiresAt]).toEqual([now, now + 30 * DAY_MS]);
});

test('reserveNumber makes the number reserved for 180 days', async () => {
  const holder = await server.registerHolder();
  const now = server.advanceClock(DAY_MS);

  const { numberState } = await holder.reserveNumber();

  expect(numberState).toMatchObject({ status: 'reserved', expiresAt: now + 180 * DAY_MS });
});

test('updateReachability changes only the setting that it is given', async () => {
  const holder = await server.registerHolder();
  await holder.updateReachability({ allowsWebCallers: false });

  const { numberState } = await holder.updateReachability({ isDoNotDisturbOn: true });

  expect(numberState).toMatchObject({ allowsWebCallers: false, isDoNotDisturbOn: true });
});

test('applies all of several concurrent updates', async () => {
  const holder = await server.registerHolder();

  await Promise.all([
    holder.heartbeat(),
    holder.reserveNumber(),
    holder.updatePushToken({ pushToken: 'token', pushPlatform: 'ios' }),
    holder.updateReachability({}),
  ]);

  expect(await server.getDocument(`numbers/${holder.number}`)).toMatchObject({
    status: 'reserved',
    pushToken: 'token',
  });
});

test('reserveNumber does not revive a number that is released concurrently', async () => {
  const holder = await server.registerHolder();
  server.afterNextRead('numbers', () => holder.releaseNumber());

  await expect(holder.reserveNumber()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect((await server.getDocument(`numbers/${holder.number}`)).status).toBe('released');
});

test('checkNumber returns the public key of a number in use', async () => {
  const [holder, target] = await server.registerHolders(2);

  const response = await holder.checkNumber({ number: target.number });

  expect(response).toEqual({ isInUse: true, publicKey: target.publicKey });
});

test('checkNumber reports a released number as not in use', async () => {
  const [holder, target] = await server.registerHolders(2);
  await target.releaseNumber();

  expect(await holder.checkNumber({ number: target.number })).toEqual({ isInUse: false });
});

describe('callables for holders', () => {
  /** Calls each one as `client`, and returns the distinct outcomes. */
  async function listOutcomes(client, { peer, envelopeId = randomUUID(), roomId }) {
    const results = await Promise.allSettled([
      client.heartbeat(),
      client.reserveNumber(),
      client.releaseNumber(),
      client.checkNumber({ number: peer.number }),
      client.updateReachability({ isDoNotDisturbOn: true }),
      client.updatePushToken({ pushToken: 'token', pushPlatform: 'ios' }),
      client.blockNumber({ number: peer.number }),
      client.unblockNumber({ blockId: createBase64() }),
      client.listBlocks(),
      client.sendMessage(createMessage(peer)),
      client.markRead({ id: envelopeId }),
      client.startCall(createCall(peer)),
      client.endCall({ roomId, endReason: 'hangUp' }),
    ]);
    return [...new Set(results.map(({ reason }) => reason?.code))];
  }

  async function arrangeContact(holder) {
    const peer = await server.registerHolder();
    const [message, call] = [createMessage(holder), createCall(holder)];
    await Promise.all([peer.sendMessage(message), peer.startCall(call)]);
    return { peer, envelopeId: message.id, roomId: call.roomId };
  }

  test('refuse a signed-out client', async () => {
    const contact = await arrangeContact(await server.registerHolder());

    expect(await listOutcomes(server.createClient(), contact)).toEqual(['unauthenticated']);
  });

  test('refuse a web caller', async () => {
    const contact = await arrangeContact(await server.registerHolder());
    const { customToken } = await server.createClient().webCall(createWebCall(contact.peer));
    const webCaller = server.createClient({ auth: decodeAuth(customToken) });

    expect(await listOutcomes(webCaller, contact)).toEqual(['unauthenticated']);
  });

  test("refuse a former holder, and leave the next holder's documents unchanged", async () => {
    const formerHolder = await server.registerHolder();
    const contact = await arrangeContact(await server.reassignNumber(formerHolder));
    const documents = await server.dumpDocuments();

    expect(await listOutcomes(formerHolder, contact)).toEqual(['unauthenticated']);
    expect(await server.dumpDocuments()).toMatchObject(documents);
  });
});

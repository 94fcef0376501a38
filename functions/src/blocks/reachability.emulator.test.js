import { DAY_MS, MAX_BLOCKED_NUMBERS, RING_TIMEOUT_MS } from '@fiveline/contract/limits.js';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import {
  createBase64,
  createCall,
  createImage,
  createMessage,
  createWebCall,
  runConcurrently,
} from '../../test/fixtures.js';
import { setUpServer } from '../../test/setUpServer.js';
import { ringCallee } from '../calls/ringCallee.js';
import { sweepMessages } from '../messages/sweepMessages.js';
import { getBlockListReference } from './blockLists.js';

const server = setUpServer('demo-reachability');
const { dependencies } = server;
let holder;
let peer;

beforeEach(async () => {
  [holder, peer] = await server.registerHolders(2);
});

const blockPeer = () => holder.blockNumber({ number: peer.number });
const turnOnDoNotDisturb = () => holder.updateReachability({ isDoNotDisturbOn: true });
const turnOffWebCallers = () => holder.updateReachability({ allowsWebCallers: false });
const sendFromPeer = () => peer.sendMessage(createMessage(holder));

async function callFromPhone(caller = peer) {
  const call = createCall(holder);
  await caller.startCall(call);
  return call.roomId;
}

async function callFromWebsite() {
  const call = createWebCall(holder);
  await server.createClient().webCall(call);
  return call.roomId;
}

describe.each([
  ['a blocked call', blockPeer, callFromPhone],
  ['a call during Do not disturb', turnOnDoNotDisturb, callFromPhone],
  ['a web call during Do not disturb', turnOnDoNotDisturb, callFromWebsite],
  ['a web call with Web callers off', turnOffWebCallers, callFromWebsite],
])('%s', (description, silence, placeCall) => {
  test('gets the same room as any other call, but no incoming call', async () => {
    const ringingRoomId = await placeCall();
    await silence();

    const silencedRoomId = await placeCall();

    expect(await server.getDocument(`calls/${silencedRoomId}`)).toEqual({
      ...(await server.getDocument(`calls/${ringingRoomId}`)),
      keyCommitment: expect.any(String),
      iceServers: expect.any(Array),
    });
    expect(await server.listIds('incomingCalls')).toEqual([ringingRoomId]);
  });

  test('rings out with no push', async () => {
    await holder.updatePushToken({ pushToken: 'token', pushPlatform: 'ios' });
    await silence();
    const roomId = await placeCall();
    server.advanceClock(RING_TIMEOUT_MS);

    await ringCallee(dependencies, roomId);

    expect((await server.getDocument(`calls/${roomId}`)).endReason).toBe('noAnswer');
    expect(dependencies.push.send).not.toHaveBeenCalled();
  });
});

test('Web callers off lets a phone ring', async () => {
  await turnOffWebCallers();

  const roomId = await callFromPhone();

  expect(await server.listIds('incomingCalls')).toEqual([roomId]);
});

test('Do not disturb lets a message through', async () => {
  await turnOnDoNotDisturb();

  await sendFromPeer();

  expect(await server.listIds('envelopes')).toHaveLength(1);
});

describe('a blocked sender', () => {
  test('gets a success, and none of the message is stored', async () => {
    await blockPeer();

    const response = await peer.sendMessage(createMessage(holder, createImage()));

    expect(response).toEqual({});
    const ids = await Promise.all(['envelopes', 'imageBlobs', 'chunks'].map(server.listIds));
    expect(ids.flat()).toEqual([]);
  });

  test("never appears to the recipient's listener", async () => {
    const senders = [];
    const unsubscribe = server.db.collection('envelopes').onSnapshot((snapshot) => {
      senders.push(...snapshot.docChanges().map((change) => change.doc.get('from')));
    });
    onTestFinished(unsubscribe);
    const otherSender = await server.registerHolder();
    await blockPeer();

    await sendFromPeer();
    await otherSender.sendMessage(createMessage(holder));

    await expect.poll(() => senders, { timeout: 10_000 }).toEqual([otherSender.number]);
  });

  test('meets inbox-full at the same count as any other sender', async () => {
    server.setRateLimits({ unreadMessagesPerSender: 2 });
    await sendFromPeer();
    await blockPeer();

    expect(await runConcurrently(2, sendFromPeer)).toEqual(['inbox-full', 'ok']);
  });

  test('can send again once its messages would have expired', async () => {
    server.setRateLimits({ unreadMessagesPerSender: 1 });
    await blockPeer();
    await sendFromPeer();
    server.advanceClock(7 * DAY_MS);
    await sweepMessages(dependencies);

    expect(await sendFromPeer()).toEqual({});
  });

  test("takes none of the inbox's capacity from other senders", async () => {
    server.setRateLimits({ unreadMessagesPerRecipient: 1 });
    const otherSender = await server.registerHolder();
    await blockPeer();
    await sendFromPeer();

    await otherSender.sendMessage(createMessage(holder));

    expect(await server.listIds('envelopes')).toHaveLength(1);
  });

  test('is delivered again after unblockNumber, whatever it sent while blocked', async () => {
    server.setRateLimits({ unreadMessagesPerSender: 1 });
    const { blockId } = await blockPeer();
    await sendFromPeer();

    await holder.unblockNumber({ blockId });
    await sendFromPeer();

    expect(await server.listIds('envelopes')).toHaveLength(1);
  });
});

describe('the block list', () => {
  test('holds neither number nor registration id', async () => {
    const { blockId } = await blockPeer();

    const [listId] = await server.listIds('blockedRegistrations');
    const list = await server.getDocument(`blockedRegistrations/${listId}`);
    const registrationIds = [holder, peer].map(({ auth }) => auth.token.registrationId);
    expect(list).toEqual({ blockIds: [blockId] });
    for (const identifier of [holder.number, peer.number, ...registrationIds]) {
      expect(`${listId} ${blockId}`).not.toContain(identifier);
    }
  });

  test('does not block the next holder of a reassigned number', async () => {
    await blockPeer();
    const nextHolder = await server.reassignNumber(peer);

    const roomId = await callFromPhone(nextHolder);

    expect(await server.listIds('incomingCalls')).toEqual([roomId]);
  });

  test('blocks in one direction only', async () => {
    await blockPeer();

    await holder.sendMessage(createMessage(peer));

    expect(await server.listIds('envelopes')).toHaveLength(1);
  });

  test('holds one entry after concurrent retries', async () => {
    const [{ blockId }] = await Promise.all([blockPeer(), blockPeer()]);

    expect(await holder.listBlocks()).toEqual({ blockIds: [blockId] });
  });

  test('cannot be changed by the blocked party', async () => {
    const { blockId } = await blockPeer();

    await peer.unblockNumber({ blockId });

    expect(await holder.listBlocks()).toEqual({ blockIds: [blockId] });
  });

  test('is deleted with its last entry', async () => {
    await holder.unblockNumber(await blockPeer());

    expect(await server.listIds('blockedRegistrations')).toEqual([]);
  });

  test('refuses a new entry once it is full, but confirms an existing one', async () => {
    const blockIds = Array.from({ length: MAX_BLOCKED_NUMBERS - 1 }, () => createBase64());
    await getBlockListReference(dependencies, holder.number).set({ blockIds });
    const { number } = await server.registerHolder();
    const lastEntry = await blockPeer();

    await expect(holder.blockNumber({ number })).rejects.toMatchObject({ code: 'block-list-full' });
    expect(await blockPeer()).toEqual(lastEntry);
  });
});

import { createHmac } from 'node:crypto';

import { IncomingCallSchema, RoomSchema } from '@fiveline/contract/documents.js';
import { WriteBatch } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { SETTING_VALUES, createBase64, createCall, createWebCall } from '../../test/fixtures.js';
import { decodeAuth, setUpServer } from '../../test/setUpServer.js';

const server = setUpServer('demo-start-and-end');
const visitor = server.createClient();
let caller;
let callee;

beforeEach(async () => {
  [caller, callee] = await server.registerHolders(2);
});

const getRoom = ({ roomId }) => server.getDocument(`calls/${roomId}`);

async function startPhoneCall() {
  const call = createCall(callee);
  return { ...call, ...(await caller.startCall(call)) };
}

async function startWebCall() {
  const call = createWebCall(callee);
  const response = await visitor.webCall(call);
  const auth = decodeAuth(response.customToken);
  return { ...call, ...response, auth, webCaller: server.createClient({ auth }) };
}

describe('startCall', () => {
  test('creates a room and an incoming call that ring for 45 s', async () => {
    const { roomId, keyCommitment, iceServers } = await startPhoneCall();

    const invitation = {
      from: caller.number,
      to: callee.number,
      callerPublicKey: caller.publicKey,
      calleePublicKey: callee.publicKey,
      keyCommitment,
      iceServers,
      expiresAt: server.dependencies.clock.now() + 45_000,
    };
    const incomingCall = await server.getDocument(`incomingCalls/${roomId}`);
    const room = await getRoom({ roomId });
    expect(v.parse(RoomSchema, room)).toEqual({ ...invitation, state: 'ringing' });
    expect(v.parse(IncomingCallSchema, incomingCall)).toEqual({ ...invitation, roomId });
  });

  test('issues relay credentials that expire after the longest call and name nobody', async () => {
    const [{ username, credential }] = (await startPhoneCall()).iceServers;

    const expirySeconds = server.dependencies.clock.now() / 1_000 + 45 + 4 * 3_600;
    const hmac = createHmac('sha1', SETTING_VALUES.TURN_SECRET).update(username);
    expect(username).toMatch(new RegExp(`^${expirySeconds}:[\\w-]{16}$`));
    expect(credential).toBe(hmac.digest('base64'));
  });

  test.each([
    ['number-not-in-use', () => server.findUnusedTarget()],
    ['own-number', () => caller],
    ['key-changed', () => ({ ...callee, publicKey: createBase64() })],
  ])('refuses with %s and creates no room', async (code, getTarget) => {
    await expect(caller.startCall(createCall(await getTarget()))).rejects.toMatchObject({ code });
    expect(await server.listIds('calls')).toEqual([]);
  });

  test('gives concurrent retries the same response', async () => {
    const call = createCall(callee);

    const responses = await Promise.all([caller.startCall(call), caller.startCall(call)]);

    expect(responses[1]).toEqual(responses[0]);
  });

  test("does not give another number a room's relay credentials", async () => {
    const thirdParty = await server.registerHolder();
    const call = createCall(callee);
    await caller.startCall(call);

    await expect(thirdParty.startCall(call)).rejects.toMatchObject({ code: 'invalid-request' });
  });

  test('does not ring when it arrives after endCall', async () => {
    const call = createCall(callee);
    await caller.endCall({ roomId: call.roomId, endReason: 'cancelled' });

    await expect(caller.startCall(call)).rejects.toMatchObject({ code: 'call-ended' });
    expect(await server.listIds('incomingCalls')).toEqual([]);
  });

  test('does not ring when endCall overtakes it', async () => {
    const call = createCall(callee);
    server.afterNextRead('numbers', () =>
      caller.endCall({ roomId: call.roomId, endReason: 'cancelled' }),
    );

    await expect(caller.startCall(call)).rejects.toMatchObject({ code: 'call-ended' });
    expect(await server.listIds('incomingCalls')).toEqual([]);
  });
});

describe('webCall', () => {
  test('rings the callee from "web", with a token for this room only', async () => {
    const { roomId, auth, calleePublicKey } = await startWebCall();

    expect(auth).toEqual({ uid: `web-${roomId}`, token: { roomId } });
    expect(calleePublicKey).toBe(callee.publicKey);
    expect(await server.getDocument(`incomingCalls/${roomId}`)).toMatchObject({
      from: 'web',
      callerPublicKey: null,
    });
  });

  test('refuses a number that is not in use', async () => {
    const call = createWebCall(await server.findUnusedTarget());

    await expect(visitor.webCall(call)).rejects.toMatchObject({ code: 'number-not-in-use' });
  });

  test('gives a retry the same relay credentials', async () => {
    const { roomId, to, keyCommitment, iceServers } = await startWebCall();

    expect(await visitor.webCall({ roomId, to, keyCommitment })).toMatchObject({ iceServers });
  });

  test('gives no token to someone who knows the room id but not the commitment', async () => {
    const { roomId } = await startWebCall();

    const request = visitor.webCall({ ...createWebCall(callee), roomId });

    await expect(request).rejects.toMatchObject({ code: 'invalid-request' });
  });

  test("gives no token for a phone's room", async () => {
    const { roomId, to, keyCommitment } = await startPhoneCall();

    const request = visitor.webCall({ roomId, to, keyCommitment });

    await expect(request).rejects.toMatchObject({ code: 'invalid-request' });
  });
});

describe('endCall', () => {
  test.each([
    ['caller', () => caller],
    ['callee', () => callee],
  ])('by the %s leaves only a tombstone that names nobody', async (role, getParty) => {
    const { roomId } = await startPhoneCall();
    await server.seedDocuments([
      [`calls/${roomId}/participants/caller`, { signals: [] }],
      [`calls/${roomId}/participants/callee`, { signals: [] }],
    ]);

    await getParty().endCall({ roomId, endReason: 'hangUp' });

    const tombstone = { state: 'ended', endReason: 'hangUp', expiresAt: expect.anything() };
    expect(await getRoom({ roomId })).toEqual(tombstone);
    expect(await server.listIds('participants')).toEqual([]);
    expect(await server.listIds('incomingCalls')).toEqual([]);
  });

  test('keeps the first reason when both parties end the call at once', async () => {
    const { roomId } = await startPhoneCall();
    server.afterNextRead('calls', () => callee.endCall({ roomId, endReason: 'declined' }));

    await caller.endCall({ roomId, endReason: 'cancelled' });

    expect((await getRoom({ roomId })).endReason).toBe('declined');
  });

  test('ends a room that startCall creates while it runs', async () => {
    const call = createCall(callee);
    server.afterNextRead('calls', () => caller.startCall(call));

    await caller.endCall({ roomId: call.roomId, endReason: 'cancelled' });

    expect((await getRoom(call)).state).toBe('ended');
    expect(await server.listIds('incomingCalls')).toEqual([]);
  });

  test('does not let a third number end a call', async () => {
    const thirdParty = await server.registerHolder();
    const { roomId } = await startPhoneCall();

    const request = thirdParty.endCall({ roomId, endReason: 'hangUp' });

    await expect(request).rejects.toMatchObject({ code: 'not-found' });
  });

  test("deletes a web caller's Auth user", async () => {
    const { roomId, auth, webCaller } = await startWebCall();
    await server.dependencies.auth.createUser({ uid: auth.uid });

    await webCaller.endCall({ roomId, endReason: 'hangUp' });

    expect(await server.listAuthUids()).toEqual([]);
  });

  test("deletes a web caller's Auth user when the commit's response is lost", async () => {
    const { roomId, auth } = await startWebCall();
    await server.dependencies.auth.createUser({ uid: auth.uid });
    const { commit } = WriteBatch.prototype;
    vi.spyOn(WriteBatch.prototype, 'commit').mockImplementationOnce(async function () {
      await commit.call(this);
      throw new Error('The response was lost');
    });
    await expect(callee.endCall({ roomId, endReason: 'declined' })).rejects.toThrow('lost');

    await callee.endCall({ roomId, endReason: 'declined' });

    expect(await server.listAuthUids()).toEqual([]);
  });

  test("does not let a web caller end another web caller's call", async () => {
    const [{ webCaller }, { roomId }] = await Promise.all([startWebCall(), startWebCall()]);

    const request = webCaller.endCall({ roomId, endReason: 'hangUp' });

    await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('lets a tab that has not signed in cancel its ringing call', async () => {
    const { roomId } = await startWebCall();

    await visitor.endCall({ roomId, endReason: 'declined' });

    expect((await getRoom({ roomId })).endReason).toBe('cancelled');
  });

  test('does not let a signed-out client end an accepted web call', async () => {
    const { roomId } = await startWebCall();
    await server.db.doc(`calls/${roomId}`).update({ state: 'accepted' });

    const request = visitor.endCall({ roomId, endReason: 'hangUp' });

    await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

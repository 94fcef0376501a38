// What a dishonest server can and cannot do to a call.

import { describe, expect, vi } from 'vitest';

import { generateKeyPair } from '../crypto/keyPair.js';
import { computeKeyCommitment } from './callKeys.js';
import {
  advanceTime,
  connectCall,
  deferMethod,
  expectConnected,
  expectEnded,
  flushPendingWork,
  ringCallee,
  sodium,
  test,
} from './test/callScenarios.js';
import { createTestNetwork } from './test/createTestNetwork.js';

const otherKey = generateKeyPair(sodium).publicKey;

async function alterDocument({ server }, path, changes) {
  server.setDocument(path, { ...server.documents.get(path), ...changes });
  await flushPendingWork();
}

function alterWrites({ backend }, getChanges) {
  const { writeParticipant } = backend;
  backend.writeParticipant = (roomId, role, participant) =>
    writeParticipant(roomId, role, { ...participant, ...getChanges(participant) });
}

/** Rings `callee` with an invitation that differs from the caller's, which sees no difference. */
async function ringWithAlteredInvitation({ network, callerApp, calleeApp }, changes) {
  calleeApp.stopListening();
  vi.spyOn(callerApp.backend, 'subscribeToRoom').mockReturnValue(() => {});
  await ringCallee(callerApp, calleeApp);
  const { roomId } = callerApp.getCall();
  await alterDocument(network, `calls/${roomId}`, changes);
  await alterDocument(network, `incomingCalls/${roomId}`, changes);
  calleeApp.startListening();
  await flushPendingWork();
}

describe('the handshake', () => {
  test('the caller reveals its key only after the callee', async ({ callerApp, calleeApp }) => {
    const resumeCalleeWrites = deferMethod(calleeApp.backend, 'writeParticipant');
    const writeParticipant = vi.spyOn(callerApp.backend, 'writeParticipant');
    await ringCallee(callerApp, calleeApp);
    expect(writeParticipant).not.toHaveBeenCalled();

    await resumeCalleeWrites();

    expect(writeParticipant).toHaveBeenCalled();
  });

  test.for(['caller', 'callee'])(
    'a swapped ephemeral key of the %s ends the call',
    async (role, { callerApp, calleeApp }) => {
      alterWrites(role === 'caller' ? callerApp : calleeApp, () => ({ ephemeralKey: otherKey }));

      await ringCallee(callerApp, calleeApp);

      expectEnded(calleeApp, 'verificationFailed');
      expectEnded(callerApp, 'failed');
    },
  );

  test('a broken commitment ends the call before any code', async ({
    network,
    callerApp,
    calleeApp,
  }) => {
    const keyCommitment = computeKeyCommitment(sodium, 'room', otherKey);

    await ringWithAlteredInvitation({ network, callerApp, calleeApp }, { keyCommitment });

    expectEnded(calleeApp, 'verificationFailed');
    expect(calleeApp.getCall().verificationCode).toBeNull();
  });

  test('a low-order ephemeral key ends the call', async ({ callerApp, calleeApp }) => {
    alterWrites(calleeApp, () => ({ ephemeralKey: 'A'.repeat(43) }));

    await ringCallee(callerApp, calleeApp);

    expectEnded(callerApp, 'verificationFailed');
  });

  test.for([
    ['number', { from: '33333' }],
    ['key', { callerPublicKey: otherKey }],
  ])(
    'an invitation with a forged caller %s ends the call',
    async ([, changes], { network, callerApp, calleeApp }) => {
      await ringWithAlteredInvitation({ network, callerApp, calleeApp }, changes);

      expectEnded(calleeApp, 'verificationFailed');
    },
  );

  test.for([
    ['a number and no key', { callerPublicKey: null }],
    ['a web caller and a key', { from: 'web' }],
    ['another callee key', { calleePublicKey: otherKey }],
  ])(
    'an invitation with %s does not ring',
    async ([, changes], { network, callerApp, calleeApp }) => {
      await ringWithAlteredInvitation({ network, callerApp, calleeApp }, changes);

      expect(calleeApp.callHistory).toEqual([]);
    },
  );

  describe.for(['caller', 'callee'])('mid-handshake, the %s ends the call', (role) => {
    test.for(['from', 'to', 'callerPublicKey', 'calleePublicKey', 'keyCommitment'])(
      'if %s changes',
      async (field, { network, callerApp, calleeApp }) => {
        const [app, peerApp] = role === 'caller' ? [callerApp, calleeApp] : [calleeApp, callerApp];
        deferMethod(calleeApp.backend, 'writeParticipant');
        await ringCallee(callerApp, calleeApp);
        peerApp.setOnline(false);

        await alterDocument(network, `calls/${app.getCall().roomId}`, { [field]: otherKey });

        expectEnded(app, 'verificationFailed');
      },
    );
  });

  test('a second ephemeral key ends the call', async ({ network, callerApp, calleeApp }) => {
    await ringCallee(callerApp, calleeApp);

    const path = `calls/${callerApp.getCall().roomId}/participants/callee`;
    await alterDocument(network, path, { ephemeralKey: otherKey });

    expectEnded(callerApp, 'verificationFailed');
  });

  test('a man in the middle yields different codes', async ({ network, callerApp }) => {
    const otherNetwork = createTestNetwork(sodium);
    const calleeApp = otherNetwork.createPhone('22222');

    await connectCall(callerApp, network.createPhone(calleeApp.number));
    await connectCall(otherNetwork.createPhone(callerApp.number), calleeApp);

    expectConnected(callerApp, calleeApp);
    expect(callerApp.getCall().verificationCode).not.toBe(calleeApp.getCall().verificationCode);
  });
});

describe('signals', () => {
  test('an altered offer ends the call', async ({ callerApp, calleeApp }) => {
    const alterSignal = (signal) =>
      signal.slice(0, 50) + (signal[50] === 'A' ? 'B' : 'A') + signal.slice(51);
    alterWrites(callerApp, ({ signals }) => ({
      signals: signals.map(alterSignal),
    }));

    await ringCallee(callerApp, calleeApp);

    expectEnded(calleeApp, 'verificationFailed');
    expect(calleeApp.webRtc.peerConnections[0].remoteDescription).toBeNull();
  });

  test('the server sees no description or candidate', async ({ network, callerApp, calleeApp }) => {
    await connectCall(callerApp, calleeApp);

    const signals = [...network.server.documents.values()].flatMap((data) => data.signals ?? []);
    const decodedSignals = signals.map((signal) => Buffer.from(signal.split('.')[2], 'base64url'));
    expect(signals.length).toBeGreaterThanOrEqual(4);
    expect(Buffer.concat(decodedSignals).toString('latin1')).not.toMatch(/ice-ufrag|typ relay/);
  });

  test('a forged acceptedAt starts no audio', async ({ network, callerApp, calleeApp }) => {
    await ringCallee(callerApp, calleeApp);

    for (const role of ['caller', 'callee']) {
      const path = `calls/${callerApp.getCall().roomId}/participants/${role}`;
      await alterDocument(network, path, { acceptedAt: 1 });
    }

    expect(calleeApp.getCall().state).toBe('ringing');
    expect(callerApp.webRtc.peerConnections[0].localTrack).toBeNull();
  });
});

describe('a denied write', () => {
  test('yields to the reason in the tombstone', async ({ network, callerApp, calleeApp }) => {
    const resumeWrites = deferMethod(calleeApp.backend, 'writeParticipant');
    const subscribeToRoom = vi
      .spyOn(calleeApp.backend, 'subscribeToRoom')
      .mockReturnValue(() => {});
    await ringCallee(callerApp, calleeApp);
    network.server.endRoom(callerApp.getCall().roomId, 'cancelled');
    await resumeWrites();

    const [, onRoom] = subscribeToRoom.mock.calls[0];
    onRoom({ state: 'ended', endReason: 'cancelled' });

    expectEnded(calleeApp, 'cancelled');
  });

  test('ends the call if the room stays open', async ({ callerApp, calleeApp }) => {
    vi.spyOn(calleeApp.backend, 'writeParticipant').mockRejectedValue({ code: 'unauthenticated' });

    await ringCallee(callerApp, calleeApp);
    await advanceTime(2_000);

    expectEnded(calleeApp, 'failed');
  });

  test('of a resent acceptedAt keeps the call', async ({ callerApp, calleeApp }) => {
    vi.spyOn(calleeApp.backend, 'writeAcceptedAt').mockRejectedValue({ code: 'unauthenticated' });

    await connectCall(callerApp, calleeApp);
    await advanceTime(2_000);

    expectConnected(callerApp, calleeApp);
  });
});

import { MAX_CALL_DURATION_MS, RING_TIMEOUT_MS } from '@fiveline/contract/limits.js';
import { describe, expect, vi } from 'vitest';

import {
  acceptCall,
  advanceTime,
  connectCall,
  deferMethod,
  endCall,
  expectConnected,
  expectEnded,
  flushPendingWork,
  getOpenDocumentPaths,
  ringCallee,
  test,
} from './test/callScenarios.js';
import { FAKE_AUDIO_LEVEL } from './test/createFakePeerConnection.js';

describe('a call between two phones', () => {
  test('rings with the number and key of the caller', async ({ callerApp, calleeApp }) => {
    await ringCallee(callerApp, calleeApp);

    expect(calleeApp.getCall()).toMatchObject({
      state: 'ringing',
      direction: 'incoming',
      peerNumber: callerApp.number,
      peerPublicKey: callerApp.keyPair.publicKey,
    });
  });

  test('rings before the first write of the callee completes', async ({ callerApp, calleeApp }) => {
    deferMethod(calleeApp.backend, 'writeParticipant');

    await ringCallee(callerApp, calleeApp);

    expect(calleeApp.getCall().state).toBe('ringing');
  });

  test('connects on Accept', async ({ callerApp, calleeApp }) => {
    await connectCall(callerApp, calleeApp);

    expectConnected(callerApp, calleeApp);
  });

  test('connects on Accept without waiting for the server', async ({ callerApp, calleeApp }) => {
    await ringCallee(callerApp, calleeApp);
    callerApp.backend.setOnline(false);
    calleeApp.backend.setOnline(false);

    await acceptCall(calleeApp);

    expectConnected(callerApp, calleeApp);
  });

  test('connects when Accept precedes the handshake', async ({ callerApp, calleeApp }) => {
    const resumeWrites = deferMethod(callerApp.backend, 'writeParticipant');
    await connectCall(callerApp, calleeApp);
    expect([callerApp.getCall().state, calleeApp.getCall().state]).toEqual([
      'connecting',
      'connecting',
    ]);

    await resumeWrites();

    expectConnected(callerApp, calleeApp);
  });

  test('shows the same verification code on both ends', async ({ callerApp, calleeApp }) => {
    await connectCall(callerApp, calleeApp);

    expect(callerApp.getCall().verificationCode).toMatch(/^[0-9A-HJKMNP-TV-Z]{6}$/);
    expect(calleeApp.getCall().verificationCode).toBe(callerApp.getCall().verificationCode);
  });

  test('reports the audio level of the peer', async ({ callerApp, calleeApp }) => {
    await connectCall(callerApp, calleeApp);

    expect(await calleeApp.engine.getPeerAudioLevel()).toBe(FAKE_AUDIO_LEVEL);
  });

  test('applies a Mute from before the call connected', async ({ callerApp, calleeApp }) => {
    await ringCallee(callerApp, calleeApp);
    callerApp.engine.setMuted(true);

    await acceptCall(calleeApp);

    expect(await calleeApp.engine.getPeerAudioLevel()).toBe(0);
  });
});

describe('ending', () => {
  test('a hang-up ends both sides', async ({ callerApp, calleeApp }) => {
    await connectCall(callerApp, calleeApp);

    await endCall(calleeApp);

    expectEnded(callerApp, 'hangUp');
    expectEnded(calleeApp, 'hangUp');
    expect([callerApp.getCall().isEndedLocally, calleeApp.getCall().isEndedLocally]).toEqual([
      false,
      true,
    ]);
  });

  test('leaves no open document, room id or timer', async ({ network, callerApp, calleeApp }) => {
    await connectCall(callerApp, calleeApp);

    await endCall(callerApp);

    expect(getOpenDocumentPaths(network)).toEqual([]);
    expect([...callerApp.joinedRoomIds, ...calleeApp.joinedRoomIds]).toEqual([]);
    expect(vi.getTimerCount()).toBe(0);
  });

  test.for([
    ['the data channel', ({ calleeApp }) => calleeApp.backend.setOnline(false)],
    ['the server', ({ calleeApp }) => calleeApp.webRtc.setOnline(false)],
  ])('a decline arrives through %s alone', async ([, cutOtherPath], { callerApp, calleeApp }) => {
    await ringCallee(callerApp, calleeApp);
    cutOtherPath({ calleeApp });

    await endCall(calleeApp);

    expectEnded(callerApp, 'declined');
  });

  test('a cancellation stops the ringing', async ({ callerApp, calleeApp }) => {
    await ringCallee(callerApp, calleeApp);

    await endCall(callerApp);

    expectEnded(callerApp, 'cancelled');
    expectEnded(calleeApp, 'cancelled');
  });

  test('an unanswered call ends at the ring timeout', async ({ callerApp, calleeApp }) => {
    await ringCallee(callerApp, calleeApp);
    await advanceTime(RING_TIMEOUT_MS - 1);
    expect(calleeApp.getCall().state).toBe('ringing');

    await advanceTime(1);

    expectEnded(callerApp, 'noAnswer');
    expectEnded(calleeApp, 'noAnswer');
  });

  test('a call ends at the maximum duration', async ({ callerApp, calleeApp }) => {
    await connectCall(callerApp, calleeApp);
    await advanceTime(MAX_CALL_DURATION_MS - 1);
    expectConnected(callerApp, calleeApp);

    await advanceTime(1);

    expectEnded(callerApp, 'hangUp');
    expectEnded(calleeApp, 'hangUp');
  });

  test('a room that disappears ends the call', async ({ network, callerApp, calleeApp }) => {
    await connectCall(callerApp, calleeApp);

    network.server.setDocument(`calls/${callerApp.getCall().roomId}`, null);
    await flushPendingWork();

    expectEnded(callerApp, 'connectionLost');
  });

  test('losing the identity ends the call', async ({ callerApp, calleeApp }) => {
    await connectCall(callerApp, calleeApp);

    calleeApp.engine.setIdentity(null);
    await flushPendingWork();

    expectEnded(callerApp, 'hangUp');
  });

  test('releases the microphone even if the connection throws', async ({
    callerApp,
    calleeApp,
  }) => {
    await connectCall(callerApp, calleeApp);
    vi.spyOn(callerApp.webRtc.peerConnections[0].dataChannel, 'send').mockImplementation(() => {
      throw new Error('The send queue is full');
    });

    await endCall(callerApp);

    expectEnded(callerApp, 'hangUp');
  });

  test('waitUntilIdle waits for the call and its endCall request', async ({
    callerApp,
    calleeApp,
  }) => {
    await ringCallee(callerApp, calleeApp);
    const resumeEndCall = deferMethod(calleeApp.backend, 'endCall');
    const onIdle = vi.fn();
    calleeApp.engine.waitUntilIdle().then(onIdle);
    await endCall(calleeApp);
    expect(onIdle).not.toHaveBeenCalled();

    await resumeEndCall();

    expect(onIdle).toHaveBeenCalled();
  });
});

describe('a method that is called twice', () => {
  test('placeCall makes one call', async ({ callerApp, calleeApp }) => {
    const startCall = vi.spyOn(callerApp.backend, 'startCall');

    await Promise.all([callerApp.dialPhone(calleeApp), callerApp.dialPhone(calleeApp)]);
    await callerApp.dialPhone(calleeApp);

    expect(startCall).toHaveBeenCalledOnce();
    expect(callerApp.webRtc.openMicrophones.size).toBe(1);
  });

  test('acceptCall opens the microphone once', async ({ callerApp, calleeApp }) => {
    await ringCallee(callerApp, calleeApp);
    const openMicrophone = vi.spyOn(calleeApp.webRtc, 'openMicrophone');

    await Promise.all([acceptCall(calleeApp), acceptCall(calleeApp)]);
    await acceptCall(calleeApp);

    expect(openMicrophone).toHaveBeenCalledOnce();
    expectConnected(callerApp, calleeApp);
  });

  test('endCall sends one request', async ({ callerApp, calleeApp }) => {
    await connectCall(callerApp, calleeApp);
    const endCallRequest = vi.spyOn(callerApp.backend, 'endCall');

    await Promise.all([endCall(callerApp), endCall(callerApp)]);

    expect(endCallRequest).toHaveBeenCalledOnce();
  });

  test('setIdentity keeps the call', async ({ callerApp, calleeApp }) => {
    await connectCall(callerApp, calleeApp);

    calleeApp.engine.setIdentity({ number: calleeApp.number, ...calleeApp.keyPair });

    expectConnected(calleeApp);
  });
});

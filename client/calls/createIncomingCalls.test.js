import { describe, expect, vi } from 'vitest';

import {
  acceptCall,
  connectCall,
  deferMethod,
  endCall,
  expectConnected,
  expectEnded,
  flushPendingWork,
  getOpenDocumentPaths,
  ringCallee,
  setOnline,
  test,
} from './test/callScenarios.js';

describe('acceptCall', () => {
  test('keeps ringing if the microphone is denied', async ({ callerApp, calleeApp }) => {
    await ringCallee(callerApp, calleeApp);
    calleeApp.webRtc.microphoneErrorCode = 'microphone-denied';

    await expect(acceptCall(calleeApp)).rejects.toMatchObject({ code: 'microphone-denied' });

    expect([callerApp.getCall().state, calleeApp.getCall().state]).toEqual(['ringing', 'ringing']);
  });

  test('connects once a denied microphone is granted', async ({ callerApp, calleeApp }) => {
    await ringCallee(callerApp, calleeApp);
    calleeApp.webRtc.microphoneErrorCode = 'microphone-denied';
    await expect(acceptCall(calleeApp)).rejects.toThrow();
    calleeApp.webRtc.microphoneErrorCode = null;

    await acceptCall(calleeApp);

    expectConnected(callerApp, calleeApp);
  });

  test('releases a microphone that opens after the cancellation', async ({
    callerApp,
    calleeApp,
  }) => {
    await ringCallee(callerApp, calleeApp);
    const grantMicrophone = deferMethod(calleeApp.webRtc, 'openMicrophone');
    const acceptance = calleeApp.engine.acceptCall();

    await endCall(callerApp);
    await Promise.all([grantMicrophone(), acceptance]);

    expectEnded(calleeApp, 'cancelled');
  });

  test('sends the offer of audio before it reports the new state', async ({
    callerApp,
    calleeApp,
  }) => {
    await ringCallee(callerApp, calleeApp);
    const send = vi.spyOn(calleeApp.webRtc.peerConnections[0].dataChannel, 'send');
    const onCallChange = vi.fn();
    calleeApp.engine.subscribe(onCallChange);

    await acceptCall(calleeApp);

    expect(send).toHaveBeenCalledBefore(onCallChange);
  });

  test('keeps one microphone if the user also dials the caller', async ({
    callerApp,
    calleeApp,
  }) => {
    await ringCallee(callerApp, calleeApp);

    await Promise.all([acceptCall(calleeApp), ringCallee(calleeApp, callerApp)]);

    expectConnected(callerApp, calleeApp);
  });

  test('ends when it crosses a cancellation', async ({ callerApp, calleeApp }) => {
    await ringCallee(callerApp, calleeApp);
    await setOnline(calleeApp, false);
    await endCall(callerApp);

    await acceptCall(calleeApp);
    await setOnline(calleeApp, true);

    expectEnded(calleeApp, 'hangUp');
  });
});

describe('listenForCalls', () => {
  test('answers a second caller with busy', async ({ network, callerApp, calleeApp }) => {
    const secondCaller = network.createPhone('33333');
    await connectCall(callerApp, calleeApp);

    await ringCallee(secondCaller, calleeApp);

    expectEnded(secondCaller, 'busy');
    expectConnected(callerApp, calleeApp);
  });

  test('can restart during a call', async ({ callerApp, calleeApp }) => {
    await connectCall(callerApp, calleeApp);

    calleeApp.stopListening();
    calleeApp.startListening();
    await flushPendingWork();

    expectConnected(callerApp, calleeApp);
  });

  test('does not ring again for a call declined offline', async ({ callerApp, calleeApp }) => {
    await ringCallee(callerApp, calleeApp);
    await setOnline(calleeApp, false);
    await endCall(calleeApp);

    await setOnline(calleeApp, true);
    calleeApp.startListening();
    await flushPendingWork();

    expectEnded(calleeApp, 'declined');
  });
});

describe.for([
  ['the first caller', 0],
  ['the second caller', 1],
])('when both dial and %s has the lower room id', ([, lowerIdIndex]) => {
  // Redials until the random room ids have the order under test. Neither end sees the other's room.
  async function dialEachOther(phones) {
    for (const phone of phones) phone.stopListening();
    const getRoomId = (index) => phones[index].getCall().roomId;
    do {
      await Promise.all(phones.map(endCall));
      await ringCallee(phones[0], phones[1]);
      await ringCallee(phones[1], phones[0]);
    } while (getRoomId(lowerIdIndex) > getRoomId(1 - lowerIdIndex));
    return { lowerIdPhone: phones[lowerIdIndex], higherIdPhone: phones[1 - lowerIdIndex] };
  }

  async function deliverInvitations(...phones) {
    for (const phone of phones) {
      phone.callHistory.length = 0;
      phone.startListening();
      await flushPendingWork();
    }
  }

  test('that room connects and the other ends', async ({ network, callerApp, calleeApp }) => {
    const { lowerIdPhone } = await dialEachOther([callerApp, calleeApp]);
    const { roomId } = lowerIdPhone.getCall();

    await deliverInvitations(callerApp, calleeApp);

    expectConnected(callerApp, calleeApp);
    expect(getOpenDocumentPaths(network).filter((path) => !path.includes(roomId))).toEqual([]);
  });

  test('the other end never shows an ended or a second ringing call', async ({
    callerApp,
    calleeApp,
  }) => {
    const { higherIdPhone } = await dialEachOther([callerApp, calleeApp]);

    await deliverInvitations(callerApp, calleeApp);

    const states = new Set(higherIdPhone.callHistory.map((call) => call.state));
    expect([...states]).toEqual(['connecting', 'connected']);
  });

  test('the other end stays muted', async ({ callerApp, calleeApp }) => {
    const { lowerIdPhone, higherIdPhone } = await dialEachOther([callerApp, calleeApp]);
    higherIdPhone.engine.setMuted(true);

    await deliverInvitations(callerApp, calleeApp);

    expect(higherIdPhone.getCall().isMuted).toBe(true);
    expect(await lowerIdPhone.engine.getPeerAudioLevel()).toBe(0);
  });

  test('the other room rings if that room is cancelled unseen', async ({
    callerApp,
    calleeApp,
  }) => {
    const { lowerIdPhone, higherIdPhone } = await dialEachOther([callerApp, calleeApp]);
    await deliverInvitations(lowerIdPhone);

    await endCall(lowerIdPhone);

    expect(lowerIdPhone.getCall()).toMatchObject({
      state: 'ringing',
      roomId: higherIdPhone.getCall().roomId,
    });
  });
});

test('dialling the number that is ringing accepts its call', async ({ callerApp, calleeApp }) => {
  await ringCallee(callerApp, calleeApp);

  await ringCallee(calleeApp, callerApp);

  expectConnected(callerApp, calleeApp);
});

test('a call from the dialled number with another key is not accepted', async ({ network }) => {
  const phone = network.createPhone('11111');
  await ringCallee(phone, network.createPhone('22222', { isListening: false }));
  const impostor = network.createPhone('22222', { isListening: false });

  await ringCallee(impostor, phone);

  expectEnded(impostor, 'busy');
});

describe('checkForCall', () => {
  test('rings for the room of a push', async ({ callerApp, calleeApp }) => {
    calleeApp.stopListening();
    await ringCallee(callerApp, calleeApp);

    expect(await calleeApp.engine.checkForCall(callerApp.getCall().roomId)).toBe(true);
    expect(calleeApp.getCall().state).toBe('ringing');
  });

  test('joins once if the listener reports the same room', async ({ callerApp, calleeApp }) => {
    calleeApp.stopListening();
    await ringCallee(callerApp, calleeApp);

    const check = calleeApp.engine.checkForCall(callerApp.getCall().roomId);
    calleeApp.startListening();

    expect(await check).toBe(true);
    await flushPendingWork();
    expect(calleeApp.webRtc.peerConnections).toHaveLength(1);
  });

  test('does not ring for a finished call', async ({ callerApp, calleeApp }) => {
    calleeApp.stopListening();
    await ringCallee(callerApp, calleeApp);
    await endCall(callerApp);

    expect(await calleeApp.engine.checkForCall(callerApp.getCall().roomId)).toBe(false);
    expect(calleeApp.callHistory).toEqual([]);
  });
});

describe('closeLeftoverRoom', () => {
  test('ends a room of an earlier process without ringing', async ({
    network,
    callerApp,
    calleeApp,
  }) => {
    await ringCallee(callerApp, calleeApp);
    await setOnline(calleeApp, false);
    const relaunched = network.createPhone(calleeApp.number, { ...calleeApp, isListening: false });
    const resumeEndCall = deferMethod(relaunched.backend, 'endCall');

    relaunched.engine.closeLeftoverRoom(callerApp.getCall().roomId);
    relaunched.startListening();
    await flushPendingWork();
    await resumeEndCall();

    expect(relaunched.callHistory).toEqual([]);
    expectEnded(callerApp, 'failed');
  });

  test('delivers a decline that was made offline', async ({ callerApp, calleeApp }) => {
    await ringCallee(callerApp, calleeApp);
    await setOnline(calleeApp, false);
    await endCall(calleeApp);
    await setOnline(calleeApp, true);

    await Promise.all([...calleeApp.joinedRoomIds].map(calleeApp.engine.closeLeftoverRoom));
    await flushPendingWork();

    expectEnded(callerApp, 'declined');
    expect(calleeApp.joinedRoomIds.size).toBe(0);
  });

  test('leaves the ongoing call alone', async ({ callerApp, calleeApp }) => {
    await connectCall(callerApp, calleeApp);
    const endCallRequest = vi.spyOn(calleeApp.backend, 'endCall');

    await calleeApp.engine.closeLeftoverRoom(calleeApp.getCall().roomId);

    expect(endCallRequest).not.toHaveBeenCalled();
  });
});

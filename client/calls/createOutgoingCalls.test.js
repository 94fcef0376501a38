import { FivelineError } from '@fiveline/contract/errors.js';
import { describe, expect, vi } from 'vitest';

import {
  acceptCall,
  connectCall,
  deferMethod,
  endCall,
  expectConnected,
  expectEnded,
  expectResourcesReleased,
  flushPendingWork,
  getOpenDocumentPaths,
  test,
} from './test/callScenarios.js';

/** Lets the server commit the next request, and then rejects it with `code`. */
function dropNextResponse(backend, methodName, code) {
  const method = backend[methodName];
  vi.spyOn(backend, methodName).mockImplementationOnce(async (request) => {
    await method(request);
    throw new FivelineError(code, 'The response was dropped');
  });
}

async function dialFromWebsite(webCaller, calleeApp) {
  await webCaller.engine.placeWebCall({ peerNumber: calleeApp.number });
  await flushPendingWork();
}

describe('placeCall', () => {
  test('shows the call as ringing before the server answers', async ({ callerApp, calleeApp }) => {
    deferMethod(callerApp.backend, 'startCall');

    callerApp.dialPhone(calleeApp);
    await flushPendingWork();

    expect(callerApp.getCall()).toMatchObject({ state: 'ringing', direction: 'outgoing' });
  });

  test('starts no call without the microphone', async ({ network, callerApp, calleeApp }) => {
    callerApp.webRtc.microphoneErrorCode = 'microphone-denied';

    await expect(callerApp.dialPhone(calleeApp)).rejects.toMatchObject({
      code: 'microphone-denied',
    });

    expect(callerApp.getCall()).toBeNull();
    expect(network.server.documents.size).toBe(0);
  });

  test('removes a call that the server refuses', async ({ network, callerApp, calleeApp }) => {
    const placement = callerApp.dialPhone({ ...calleeApp, number: '99999' });

    await expect(placement).rejects.toMatchObject({ code: 'number-not-in-use' });
    expect(callerApp.callHistory.map((call) => call?.state)).toEqual(['ringing', undefined]);
    expectResourcesReleased(callerApp);
    expect([...network.server.documents, ...callerApp.joinedRoomIds]).toEqual([]);
  });

  test('refuses a second call', async ({ network, callerApp, calleeApp }) => {
    await connectCall(callerApp, calleeApp);

    const placement = callerApp.dialPhone(network.createPhone('33333'));

    await expect(placement).rejects.toMatchObject({ code: 'call-in-progress' });
    expectConnected(callerApp, calleeApp);
  });

  test('gives way to a call that arrives during the prompt', async ({
    callerApp,
    calleeApp,
    webCaller,
  }) => {
    const grantMicrophone = deferMethod(callerApp.webRtc, 'openMicrophone');
    const rejection = callerApp.dialPhone(calleeApp).catch((error) => error);
    await dialFromWebsite(webCaller, callerApp);

    await grantMicrophone();

    expect(await rejection).toMatchObject({ code: 'call-in-progress' });
    expect(callerApp.getCall()).toMatchObject({ state: 'ringing', peerNumber: 'web' });
    expect(callerApp.webRtc.openMicrophones.size).toBe(0);
  });

  test('is abandoned by a hang-up during the prompt', async ({ network, callerApp, calleeApp }) => {
    const grantMicrophone = deferMethod(callerApp.webRtc, 'openMicrophone');
    const placement = callerApp.dialPhone(calleeApp);

    await endCall(callerApp);
    await Promise.all([grantMicrophone(), placement]);

    expect(callerApp.getCall()).toBeNull();
    expectResourcesReleased(callerApp);
    expect(network.server.documents.size).toBe(0);
  });

  test('never rings if the hang-up overtakes startCall', async ({ callerApp, calleeApp }) => {
    const resumeStartCall = deferMethod(callerApp.backend, 'startCall');
    const placement = callerApp.dialPhone(calleeApp);
    await flushPendingWork();

    await endCall(callerApp);
    await Promise.all([resumeStartCall(), placement]);

    expectEnded(callerApp, 'cancelled');
    expect(calleeApp.callHistory).toEqual([]);
  });

  test('stops ringing if startCall overtakes the hang-up', async ({ callerApp, calleeApp }) => {
    const resumeStartCall = deferMethod(callerApp.backend, 'startCall');
    const resumeEndCall = deferMethod(callerApp.backend, 'endCall');
    const placement = callerApp.dialPhone(calleeApp);
    await flushPendingWork();

    await endCall(callerApp);
    await Promise.all([resumeStartCall(), placement]);
    await resumeEndCall();

    expectEnded(callerApp, 'cancelled');
    expectEnded(calleeApp, 'cancelled');
  });

  test('connects in the same room after a lost response', async ({ callerApp, calleeApp }) => {
    dropNextResponse(callerApp.backend, 'startCall', 'server-error');

    await connectCall(callerApp, calleeApp);

    expectConnected(callerApp, calleeApp);
    expect(new Set(calleeApp.callHistory.map((call) => call.roomId)).size).toBe(1);
  });

  test('ends the room if the retry of a lost response is refused', async ({
    network,
    callerApp,
    calleeApp,
  }) => {
    dropNextResponse(callerApp.backend, 'startCall', 'server-error');
    callerApp.backend.startCall.mockRejectedValueOnce(new FivelineError('rate-limited', 'Refused'));

    await expect(callerApp.dialPhone(calleeApp)).rejects.toMatchObject({ code: 'rate-limited' });
    await flushPendingWork();

    expect(getOpenDocumentPaths(network)).toEqual([]);
  });

  test('ends the room after startCall times out', async ({ network, callerApp, calleeApp }) => {
    dropNextResponse(callerApp.backend, 'startCall', 'timeout');

    await expect(callerApp.dialPhone(calleeApp)).rejects.toMatchObject({ code: 'timeout' });
    await flushPendingWork();

    expectResourcesReleased(callerApp);
    expectEnded(calleeApp, 'failed');
    expect(getOpenDocumentPaths(network)).toEqual([]);
  });
});

describe('placeWebCall', () => {
  test('connects to a phone as a web caller', async ({ webCaller, calleeApp }) => {
    await dialFromWebsite(webCaller, calleeApp);

    await acceptCall(calleeApp);

    expectConnected(webCaller, calleeApp);
    expect(calleeApp.getCall()).toMatchObject({ peerNumber: 'web', peerPublicKey: null });
  });

  test('signs out only after endCall has settled', async ({ webCaller, calleeApp }) => {
    await dialFromWebsite(webCaller, calleeApp);
    const resumeEndCall = deferMethod(webCaller.backend, 'endCall');
    await endCall(webCaller);
    expect(webCaller.customToken).not.toBeNull();

    await resumeEndCall();

    expect(webCaller.customToken).toBeNull();
  });

  test('sends endCall synchronously, as a closing tab needs', async ({ webCaller, calleeApp }) => {
    deferMethod(webCaller.backend, 'webCall');
    const endCallRequest = vi.spyOn(webCaller.backend, 'endCall');
    dialFromWebsite(webCaller, calleeApp);
    await flushPendingWork();

    webCaller.engine.endCall();

    expect(endCallRequest).toHaveBeenCalledOnce();
  });

  test('keeps its sign-in when the previous call signs out late', async ({
    webCaller,
    calleeApp,
  }) => {
    await dialFromWebsite(webCaller, calleeApp);
    const resumeEndCall = deferMethod(webCaller.backend, 'endCall');
    await endCall(webCaller);

    const placement = dialFromWebsite(webCaller, calleeApp);
    await flushPendingWork();
    await Promise.all([resumeEndCall(), placement]);

    expect(webCaller.customToken).toBe(`token:${webCaller.getCall().roomId}`);
  });

  test('ends at the callee when the connection of the tab closes', async ({
    webCaller,
    calleeApp,
  }) => {
    await dialFromWebsite(webCaller, calleeApp);

    webCaller.webRtc.peerConnections[0].close();
    await flushPendingWork();

    expectEnded(calleeApp, 'cancelled');
  });
});

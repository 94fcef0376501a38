import {
  DAY_MS,
  MAX_SIGNAL_COUNT,
  RECONNECT_TIMEOUT_MS,
  RING_TIMEOUT_MS,
} from '@fiveline/contract/limits.js';
import { describe, expect, vi } from 'vitest';

import { CONNECT_TIMEOUT_MS } from './createCallTimers.js';
import { ICE_RESTART_INTERVAL_MS } from './createPeerLink.js';
import {
  acceptCall,
  advanceTime,
  connectCall,
  expectConnected,
  expectEnded,
  flushPendingWork,
  ringCallee,
  setOnline,
  test,
} from './test/callScenarios.js';

const SHORT_CUT_MS = 5_000;

function getRemoteIceGeneration({ webRtc }) {
  return Number(/ice-ufrag:\d+g(\d+)/.exec(webRtc.peerConnections[0].remoteDescription.sdp)[1]);
}

async function restoreNetwork(phone) {
  phone.setOnline(true);
  phone.engine.handleNetworkChange();
  await flushPendingWork();
}

describe.for(['caller', 'callee'])('when the network of the %s is cut', (role) => {
  test('both ends show that they are reconnecting', async ({ callerApp, calleeApp }) => {
    await connectCall(callerApp, calleeApp);

    await setOnline(role === 'caller' ? callerApp : calleeApp, false);

    expect([callerApp.getCall().isReconnecting, calleeApp.getCall().isReconnecting]).toEqual([
      true,
      true,
    ]);
  });

  test('a connected call resumes with its mute and start time', async ({
    callerApp,
    calleeApp,
  }) => {
    const phone = role === 'caller' ? callerApp : calleeApp;
    await connectCall(callerApp, calleeApp);
    phone.engine.setMuted(true);
    const callBeforeCut = phone.getCall();

    await setOnline(phone, false);
    await advanceTime(SHORT_CUT_MS);
    await restoreNetwork(phone);

    expectConnected(callerApp, calleeApp);
    expect(phone.getCall()).toEqual(callBeforeCut);
  });

  test('a connected call resumes with no report of the network', async ({
    callerApp,
    calleeApp,
  }) => {
    const phone = role === 'caller' ? callerApp : calleeApp;
    await connectCall(callerApp, calleeApp);

    await setOnline(phone, false);
    await advanceTime(SHORT_CUT_MS);
    await setOnline(phone, true);
    await advanceTime(RECONNECT_TIMEOUT_MS);

    expectConnected(callerApp, calleeApp);
  });

  test('a ringing call can be accepted afterwards', async ({ callerApp, calleeApp }) => {
    const phone = role === 'caller' ? callerApp : calleeApp;
    await ringCallee(callerApp, calleeApp);

    await setOnline(phone, false);
    await advanceTime(SHORT_CUT_MS);
    await restoreNetwork(phone);
    await acceptCall(calleeApp);

    expectConnected(callerApp, calleeApp);
  });

  test('a call that is accepted meanwhile connects afterwards', async ({
    callerApp,
    calleeApp,
  }) => {
    const phone = role === 'caller' ? callerApp : calleeApp;
    await ringCallee(callerApp, calleeApp);

    await setOnline(phone, false);
    await acceptCall(calleeApp);
    await advanceTime(SHORT_CUT_MS);
    await restoreNetwork(phone);

    expectConnected(callerApp, calleeApp);
  });

  test('both ends of a ringing call give up at the ring timeout', async ({
    callerApp,
    calleeApp,
  }) => {
    await ringCallee(callerApp, calleeApp);
    await setOnline(role === 'caller' ? callerApp : calleeApp, false);

    await advanceTime(RING_TIMEOUT_MS);

    expectEnded(callerApp, 'noAnswer');
    expectEnded(calleeApp, 'noAnswer');
  });

  test('both ends of a connecting call give up', async ({ callerApp, calleeApp }) => {
    await ringCallee(callerApp, calleeApp);
    await setOnline(role === 'caller' ? callerApp : calleeApp, false);
    await acceptCall(calleeApp);

    await advanceTime(RING_TIMEOUT_MS);

    // The caller never learns of Accept.
    expectEnded(callerApp, 'noAnswer');
    expectEnded(calleeApp, 'failed');
  });

  test('both ends give up at the reconnect timeout', async ({ callerApp, calleeApp }) => {
    await connectCall(callerApp, calleeApp);
    await setOnline(role === 'caller' ? callerApp : calleeApp, false);
    await advanceTime(RECONNECT_TIMEOUT_MS - 1);
    expect(callerApp.getCall().state).toBe('connected');

    await advanceTime(1);

    expectEnded(callerApp, 'connectionLost');
    expectEnded(calleeApp, 'connectionLost');
  });
});

test('an ICE restart can overtake the offer of audio', async ({ callerApp, calleeApp }) => {
  await ringCallee(callerApp, calleeApp);
  const { dataChannel } = calleeApp.webRtc.peerConnections[0];
  const send = vi.spyOn(dataChannel, 'send').mockImplementationOnce(() => {});
  await acceptCall(calleeApp);

  await restoreNetwork(calleeApp);
  dataChannel.send(...send.mock.calls[0]);
  await flushPendingWork();

  expectConnected(callerApp, calleeApp);
  expect(getRemoteIceGeneration(callerApp)).toBe(1);
});

test.for([
  ['a dropped connection', ({ webRtc }) => webRtc.setOnline(false)],
  ["a change of the caller's network", ({ engine }) => engine.handleNetworkChange()],
])('%s restarts ICE at once', async ([, disturbCaller], { callerApp, calleeApp }) => {
  await connectCall(callerApp, calleeApp);

  disturbCaller(callerApp);
  await flushPendingWork();

  expect(getRemoteIceGeneration(callerApp)).toBe(1);
});

test('more ICE restarts than a document holds keep the call', async ({ callerApp, calleeApp }) => {
  await connectCall(callerApp, calleeApp);

  for (let restartCount = 0; restartCount < MAX_SIGNAL_COUNT; restartCount += 1) {
    await setOnline(callerApp, false);
    await restoreNetwork(callerApp);
  }
  await advanceTime(RECONNECT_TIMEOUT_MS);

  expectConnected(callerApp, calleeApp);
});

test('a healthy call writes nothing to the server', async ({ callerApp, calleeApp }) => {
  await connectCall(callerApp, calleeApp);
  const writeParticipant = vi.spyOn(calleeApp.backend, 'writeParticipant');

  await advanceTime(10 * ICE_RESTART_INTERVAL_MS);

  expect(writeParticipant).not.toHaveBeenCalled();
});

test('with the relay down, both ends fail at the timeout', async ({
  network,
  callerApp,
  calleeApp,
}) => {
  network.relay.setRelayUp(false);
  await connectCall(callerApp, calleeApp);

  await advanceTime(CONNECT_TIMEOUT_MS);

  expectEnded(callerApp, 'failed');
  expectEnded(calleeApp, 'failed');
});

test('a relay that returns in time connects the call', async ({
  network,
  callerApp,
  calleeApp,
}) => {
  network.relay.setRelayUp(false);
  await connectCall(callerApp, calleeApp);

  network.relay.setRelayUp(true);
  await advanceTime(ICE_RESTART_INTERVAL_MS);

  expectConnected(callerApp, calleeApp);
});

test.for([-3, 3])(
  'a clock that is %i days off is harmless',
  async (days, { callerApp, calleeApp }) => {
    calleeApp.stopListening();
    await ringCallee(callerApp, calleeApp);

    vi.setSystemTime(Date.now() + days * DAY_MS);
    calleeApp.startListening();
    await advanceTime(SHORT_CUT_MS);
    await acceptCall(calleeApp);

    expectConnected(callerApp, calleeApp);
  },
);

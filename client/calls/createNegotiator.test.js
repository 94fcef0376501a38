// What a dishonest peer, which holds the call key, can and cannot do.

import { describe, expect, vi } from 'vitest';

import { createNegotiator } from './createNegotiator.js';
import {
  connectCall,
  expectEnded,
  flushPendingWork,
  ringCallee,
  test,
} from './test/callScenarios.js';
import { createFakeSdp, FAKE_HOST_ADDRESS } from './test/createFakePeerConnection.js';

vi.mock('./createNegotiator.js', { spy: true });

const audioSdp = createFakeSdp({ hasAudio: true });

/** Sends `signal` with the keys of the latest negotiator of `role`, bypassing its filters. */
async function sendRawSignal(role, signal, transport) {
  const [options] = createNegotiator.mock.calls.findLast(([call]) => call.role === role);
  options.sendSignal(signal, transport);
  await flushPendingWork();
}

function expectNoAudio({ webRtc }) {
  const [connection] = webRtc.peerConnections;
  expect(connection.remoteDescription?.sdp ?? '').not.toContain('m=audio');
  expect([connection.localTrack, webRtc.remoteTrack]).toEqual([null, null]);
}

describe('before Accept', () => {
  test('the ends connect with a data channel only', async ({ callerApp, calleeApp }) => {
    await ringCallee(callerApp, calleeApp);

    expect(calleeApp.webRtc.peerConnections[0].dataChannel.readyState).toBe('open');
    expect(calleeApp.webRtc.openMicrophones.size).toBe(0);
    expectNoAudio(callerApp);
    expectNoAudio(calleeApp);
  });

  test('an ICE restart adds no audio', async ({ callerApp, calleeApp }) => {
    await ringCallee(callerApp, calleeApp);

    callerApp.engine.handleNetworkChange();
    await flushPendingWork();

    expectNoAudio(callerApp);
    expectNoAudio(calleeApp);
  });

  test('audio in the first offer ends the call', async ({ callerApp, calleeApp }) => {
    const { createPeerConnection } = callerApp.webRtc;
    callerApp.webRtc.createPeerConnection = (configuration) => {
      const connection = createPeerConnection(configuration);
      connection.addTrack({ kind: 'audio' });
      return connection;
    };

    await ringCallee(callerApp, calleeApp);

    expectEnded(calleeApp, 'verificationFailed');
    expectNoAudio(calleeApp);
  });

  test.for([
    ['offer', 'server'],
    ['offer', 'dataChannel'],
    ['answer', 'dataChannel'],
  ])(
    'audio in a later %s on %s ends the call',
    async ([type, transport], { callerApp, calleeApp }) => {
      await ringCallee(callerApp, calleeApp);

      await sendRawSignal('caller', { type, offerIndex: 1, sdp: audioSdp }, transport);

      expectEnded(calleeApp, 'verificationFailed');
      expectNoAudio(calleeApp);
    },
  );
});

test('a second offer from the caller ends the call', async ({ callerApp, calleeApp }) => {
  await connectCall(callerApp, calleeApp);

  await sendRawSignal('caller', { type: 'offer', offerIndex: 9, sdp: audioSdp }, 'dataChannel');

  expectEnded(calleeApp, 'verificationFailed');
});

test('the encoder stays at a constant bit rate whatever is asked', async ({
  callerApp,
  calleeApp,
}) => {
  await ringCallee(callerApp, calleeApp);

  await sendRawSignal('callee', { type: 'offer', offerIndex: 1, sdp: audioSdp }, 'dataChannel');

  expect(callerApp.webRtc.peerConnections[0].remoteDescription.sdp).toContain('usedtx=0;cbr=1');
});

test('a candidate with a host name ends the call unresolved', async ({ callerApp, calleeApp }) => {
  await ringCallee(callerApp, calleeApp);
  const candidate = 'candidate:1 1 udp 1 tracker.test 5000 typ relay ufrag x';

  await sendRawSignal('caller', { type: 'candidate', candidate }, 'server');

  expectEnded(calleeApp, 'verificationFailed');
  expect(calleeApp.webRtc.peerConnections[0].remoteCandidates.join()).not.toContain('tracker.test');
});

test('unencrypted data on the data channel ends the call', async ({ callerApp, calleeApp }) => {
  await ringCallee(callerApp, calleeApp);

  callerApp.webRtc.peerConnections[0].dataChannel.send('{"type":"restartRequest"}');
  await flushPendingWork();

  expectEnded(calleeApp, 'verificationFailed');
});

test('no signal holds a host address', async ({ callerApp, calleeApp }) => {
  const encodeText = vi.spyOn(TextEncoder.prototype, 'encode');

  await connectCall(callerApp, calleeApp);

  const plaintext = encodeText.mock.calls.join('\n');
  expect(plaintext).toMatch(/"type":"answer"[^]*"type":"candidate"/);
  expect(plaintext).not.toContain(FAKE_HOST_ADDRESS);
});

test('both ends connect only through the relay', async ({ callerApp, calleeApp }) => {
  await ringCallee(callerApp, calleeApp);

  for (const { webRtc } of [callerApp, calleeApp]) {
    expect(webRtc.peerConnections[0].configuration.iceTransportPolicy).toBe('relay');
  }
});

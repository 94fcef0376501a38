// Runs in Chromium: two real call engines that signal in memory and send tones through the relay.

import { createBrowserWebRtc } from '@fiveline/client/browser/createBrowserWebRtc.js';
import { loadSodium } from '@fiveline/client/browser/loadSodium.js';
import { createCallEngine } from '@fiveline/client/calls/createCallEngine.js';
import { createFakeCallServer } from '@fiveline/client/calls/test/createFakeCallServer.js';
import { generateKeyPair } from '@fiveline/client/crypto/keyPair.js';

const MIN_TONE_DECIBELS = -50;
const audioContext = new AudioContext();

function createToneWebRtc({ toneHz, iceServers }) {
  const browserWebRtc = createBrowserWebRtc();
  const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
  let connection;

  return {
    ...browserWebRtc,

    createPeerConnection(configuration) {
      connection = browserWebRtc.createPeerConnection({ ...configuration, iceServers });
      return connection;
    },

    async openMicrophone() {
      const oscillator = new OscillatorNode(audioContext, { frequency: toneHz });
      const destination = audioContext.createMediaStreamDestination();
      oscillator.connect(new GainNode(audioContext, { gain: 0.3 })).connect(destination);
      oscillator.start();
      return destination.stream;
    },

    setRemoteTrack(track) {
      browserWebRtc.setRemoteTrack(track);
      if (track) audioContext.createMediaStreamSource(new MediaStream([track])).connect(analyser);
    },

    /** Returns the loudest received frequency to the nearest 100 Hz, or `null` for silence. */
    getReceivedToneHz() {
      const decibels = new Float32Array(analyser.frequencyBinCount);
      analyser.getFloatFrequencyData(decibels);
      const peak = Math.max(...decibels);
      const peakHz = (decibels.indexOf(peak) * audioContext.sampleRate) / analyser.fftSize;
      return peak > MIN_TONE_DECIBELS ? Math.round(peakHz / 100) * 100 : null;
    },

    async getRelayProtocol() {
      const reports = [...((await connection?.getStats())?.values() ?? [])];
      return reports.find(({ type }) => type === 'local-candidate')?.relayProtocol;
    },
  };
}

/** @param {{ toneHz: number, iceServers: RTCIceServer[] }[]} ends The caller, then the callee. */
window.startCall = async (ends) => {
  const sodium = await loadSodium();
  const identities = ['11111', '22222'].map((number) => ({ number, ...generateKeyPair(sodium) }));
  const server = createFakeCallServer({
    getPublicKey: (number) => identities.find((identity) => identity.number === number).publicKey,
  });
  const adapters = ends.map(createToneWebRtc);
  const [caller, callee] = identities.map((identity, index) => {
    const backend = server.createCallBackend(() => identity.number);
    const engine = createCallEngine({ backend, sodium, webRtc: adapters[index] });
    engine.setIdentity(identity);
    return engine;
  });

  window.getReception = () =>
    Promise.all(
      adapters.map(async (webRtc) => ({
        toneHz: webRtc.getReceivedToneHz(),
        transport: await webRtc.getRelayProtocol(),
      })),
    );

  const ringing = new Promise((resolve) => callee.subscribe(resolve));
  callee.listenForCalls(reportError);
  const { number, publicKey } = identities[1];
  await caller.placeCall({ peerNumber: number, peerPublicKey: publicKey });
  await ringing;
  await callee.acceptCall();
};

// Observes a page's microphone, peer connections and audio output through the browser's own APIs.

import { waitUntil } from './waitUntil.js';

// The browser's noise suppression lowers a steady tone to about -40 dB.
const MIN_TONE_LEVEL_DB = -70;
const MAX_SILENCE_LEVEL_DB = -90;

/** Runs in the page before its scripts, and so can refer to nothing outside itself. */
export function installProbes() {
  const audioElements = new Set();
  const probes = { microphoneTracks: [], microphoneRequestCount: 0, peerConnections: [] };
  window.probes = probes;

  // `about:blank` has no `mediaDevices`.
  if (navigator.mediaDevices) {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      probes.microphoneRequestCount += 1;
      const stream = await getUserMedia(constraints);
      probes.microphoneTracks.push(...stream.getTracks());
      return stream;
    };
  }

  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      probes.peerConnections.push(this);
    }
  };

  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function recordAndPlay() {
    audioElements.add(this);
    return play.call(this);
  };

  probes.measureLevelDb = async (toneHz) => {
    const measurementSeconds = 0.25;
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 4096, smoothingTimeConstant: 0 });
    const sources = [...audioElements]
      .filter(({ srcObject, paused, muted, volume }) => srcObject && !paused && !muted && volume)
      .map(({ srcObject }) => context.createMediaStreamSource(srcObject));
    sources.forEach((source) => source.connect(analyser));
    while (context.currentTime < measurementSeconds) {
      await new Promise((resolve) => setTimeout(resolve, 25));
    }
    const levels = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(levels);
    await context.close();
    const binIndex = Math.round((toneHz * analyser.fftSize) / context.sampleRate);
    return Math.max(...levels.subarray(binIndex - 1, binIndex + 2));
  };
}

export function createMediaProbes(page) {
  /** Resolves the level of `toneHz` in what the page's audio elements are playing. */
  const measureLevelDb = (toneHz) =>
    page.evaluate((frequency) => window.probes.measureLevelDb(frequency), toneHz);

  const getOpenMicrophoneCount = () =>
    page.evaluate(
      () => window.probes.microphoneTracks.filter((track) => track.readyState === 'live').length,
    );

  return {
    measureLevelDb,
    getOpenMicrophoneCount,
    getMicrophoneRequestCount: () => page.evaluate(() => window.probes.microphoneRequestCount),

    waitForTone: (toneHz) =>
      waitUntil(
        `the page plays ${toneHz} Hz`,
        async () => (await measureLevelDb(toneHz)) > MIN_TONE_LEVEL_DB,
      ),

    waitForSilence: (toneHz) =>
      waitUntil(
        `the page stops playing ${toneHz} Hz`,
        async () => (await measureLevelDb(toneHz)) < MAX_SILENCE_LEVEL_DB,
      ),

    waitForMicrophoneRelease: () =>
      waitUntil('the microphone is released', async () => (await getOpenMicrophoneCount()) === 0),
  };
}

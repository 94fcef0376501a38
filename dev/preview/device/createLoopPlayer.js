const SAMPLE_RATE = 22_050;

/**
 * Returns a function that starts or stops a repeating sound. It prepares the sound at once, so that
 * starting it does not block the app's thread, just as a phone's player does not.
 *
 * @param {(sampleRate: number) => Float32Array} synthesizeSamples
 */
export function createLoopPlayer(synthesizeSamples) {
  const samples = synthesizeSamples(SAMPLE_RATE);
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE });
  buffer.copyToChannel(samples, 0);
  const context = new AudioContext();
  context.suspend();
  let source = null;

  return function setPlaying(isPlaying) {
    if (isPlaying && !source) {
      source = new AudioBufferSourceNode(context, { buffer, loop: true });
      source.connect(context.destination);
      source.start();
      context.resume();
    }
    if (!isPlaying && source) {
      source.stop();
      source = null;
      context.suspend();
    }
  };
}

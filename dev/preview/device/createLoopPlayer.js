const SAMPLE_RATE = 22_050;

/**
 * Returns a function that starts or stops a repeating sound.
 *
 * @param {(sampleRate: number) => Float32Array} synthesizeSamples
 */
export function createLoopPlayer(synthesizeSamples) {
  let context = null;

  function startLoop() {
    const samples = synthesizeSamples(SAMPLE_RATE);
    const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE });
    buffer.copyToChannel(samples, 0);
    context = new AudioContext();
    const source = new AudioBufferSourceNode(context, { buffer, loop: true });
    source.connect(context.destination);
    source.start();
  }

  return function setPlaying(isPlaying) {
    if (isPlaying && !context) startLoop();
    if (!isPlaying && context) {
      context.close();
      context = null;
    }
  };
}

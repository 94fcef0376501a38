const FREQUENCIES_HZ = [392, 493.88];
const AMPLITUDE = 0.12;
const TONE_SECONDS = 1.1;
const FADE_SECONDS = 0.08;
const CYCLE_SECONDS = 3.6;

/** Returns one cycle of what a caller hears while the call rings: a soft chord, then silence. */
export function synthesizeRingback(sampleRate) {
  const samples = new Float32Array(Math.round(CYCLE_SECONDS * sampleRate));
  for (let index = 0; index < TONE_SECONDS * sampleRate; index += 1) {
    const seconds = index / sampleRate;
    const gain = AMPLITUDE * Math.min(1, Math.min(seconds, TONE_SECONDS - seconds) / FADE_SECONDS);
    for (const frequency of FREQUENCIES_HZ) {
      samples[index] += gain * Math.sin(2 * Math.PI * frequency * seconds);
    }
  }
  return samples;
}

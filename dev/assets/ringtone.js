// A five-note figure that rises and falls like the logo's bars, then a variation of it.

const PITCHES_HZ = { d5: 587.33, e5: 659.26, g5: 783.99, a5: 880, b5: 987.77, d6: 1174.66 };
const PHRASES = [
  { startSeconds: 0, pitches: ['d5', 'g5', 'b5', 'g5', 'd5'] },
  { startSeconds: 1.2, pitches: ['e5', 'a5', 'd6', 'b5', 'g5'] },
];
const NOTE_INTERVAL_SECONDS = 0.15;
const NOTE_SECONDS = 1.6;
const ATTACK_SECONDS = 0.004;
const CYCLE_SECONDS = 3.6;
const PEAK_AMPLITUDE = 0.89;

// The overtones decay faster than the fundamental, as those of a marimba do.
const PARTIALS = [
  { ratio: 1, amplitude: 1, decaySeconds: 0.24 },
  { ratio: 2, amplitude: 0.22, decaySeconds: 0.12 },
  { ratio: 4, amplitude: 0.16, decaySeconds: 0.04 },
];

function getNoteSample(frequency, seconds) {
  const attackGain = Math.min(1, seconds / ATTACK_SECONDS);
  return PARTIALS.reduce((sum, { ratio, amplitude, decaySeconds }) => {
    const gain = attackGain * amplitude * Math.exp(-seconds / decaySeconds);
    return sum + gain * Math.sin(2 * Math.PI * frequency * ratio * seconds);
  }, 0);
}

/** Returns one cycle, which starts and ends in silence and so loops without a click. */
export function synthesizeRingtone(sampleRate) {
  const samples = new Float32Array(Math.round(CYCLE_SECONDS * sampleRate));
  for (const { startSeconds, pitches } of PHRASES) {
    pitches.forEach((pitch, noteIndex) => {
      const offset = Math.round((startSeconds + noteIndex * NOTE_INTERVAL_SECONDS) * sampleRate);
      for (let index = 0; index < NOTE_SECONDS * sampleRate; index += 1) {
        samples[offset + index] += getNoteSample(PITCHES_HZ[pitch], index / sampleRate);
      }
    });
  }
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

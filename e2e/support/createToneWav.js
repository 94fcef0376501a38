const SAMPLE_RATE = 48_000;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;
const AMPLITUDE = 16_000;

/** Returns one second of a sine wave as a mono 16-bit WAV file. It loops without a click. */
export function createToneWav(toneHz) {
  const dataBytes = SAMPLE_RATE * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk.
  wav.writeUInt16LE(1, 20); // PCM.
  wav.writeUInt16LE(1, 22); // Channel count.
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  for (let index = 0; index < SAMPLE_RATE; index += 1) {
    const sample = AMPLITUDE * Math.sin((2 * Math.PI * toneHz * index) / SAMPLE_RATE);
    wav.writeInt16LE(Math.round(sample), HEADER_BYTES + index * BYTES_PER_SAMPLE);
  }
  return wav;
}

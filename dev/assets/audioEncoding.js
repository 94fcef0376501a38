// Encoders for mono samples in the range -1 to 1.

import { Mp3Encoder } from '@breezystack/lamejs';

const MP3_BIT_RATE_KBPS = 64;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;

function convertToPcm(samples) {
  return Int16Array.from(samples, (sample) => Math.round(sample * 0x7fff));
}

export function encodeMp3(samples, sampleRate) {
  const encoder = new Mp3Encoder(1, sampleRate, MP3_BIT_RATE_KBPS);
  const chunks = [encoder.encodeBuffer(convertToPcm(samples)), encoder.flush()];
  return Buffer.concat(chunks.map((chunk) => Buffer.from(chunk)));
}

export function encodeWav(samples, sampleRate) {
  const data = Buffer.from(convertToPcm(samples).buffer);
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

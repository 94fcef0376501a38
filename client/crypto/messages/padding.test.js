import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CIPHER_OVERHEAD_BYTES } from '../cipher.js';
import { PAYLOAD_OVERHEAD_BYTES, padPayload, unpadPayload } from './padding.js';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };
const payloads = fc.uint8Array({ maxLength: 3_000, size: 'max' });
const blockSizes = fc.constantFrom(32, 1_024, 60_000);

test('restores any payload', () => {
  const property = fc.property(payloads, blockSizes, (payload, blockBytes) => {
    const restoredPayload = unpadPayload(padPayload(payload, blockBytes));

    expect(Buffer.compare(restoredPayload, payload)).toBe(0);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('pads any payload to the smallest ciphertext that is a multiple of the block size', () => {
  const property = fc.property(payloads, blockSizes, (payload, blockBytes) => {
    const ciphertextBytes = padPayload(payload, blockBytes).length + CIPHER_OVERHEAD_BYTES;

    expect(ciphertextBytes % blockBytes).toBe(0);
    expect(ciphertextBytes - blockBytes).toBeLessThan(payload.length + PAYLOAD_OVERHEAD_BYTES);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [1_003, 1_024],
  [1_004, 2_048],
])('pads %i bytes for a ciphertext of %i', (payloadBytes, expectedBytes) => {
  const padded = padPayload(new Uint8Array(payloadBytes), 1_024);

  expect(padded.length + CIPHER_OVERHEAD_BYTES).toBe(expectedBytes);
});

test('rejects any length prefix that exceeds the input', () => {
  const excesses = fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 2 ** 31 }));
  const property = fc.property(payloads, excesses, (payload, excessBytes) => {
    const padded = Buffer.concat([Buffer.alloc(4), payload]);
    padded.writeUInt32BE(payload.length + excessBytes);

    expect(() => unpadPayload(padded)).toThrow(
      expect.objectContaining({ code: 'decryption-failed' }),
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('rejects input that is shorter than a length prefix', () => {
  expect(() => unpadPayload(new Uint8Array(3))).toThrow(
    expect.objectContaining({ code: 'decryption-failed' }),
  );
});

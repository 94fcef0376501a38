import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decodeTextPayload, encodeTextPayload } from './textPayload.js';

test('restores any Unicode text', () => {
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (text) => {
    const content = { text, imageSize: null };

    expect(decodeTextPayload(encodeTextPayload(content))).toEqual(content);
  });

  fc.assert(property, { seed: 5, numRuns: 200 });
});

test.each([
  ['a leading byte order mark', '\uFEFFhello'],
  ['trailing null characters', 'hello\0\0'],
  ['surrounding white space', ' \r\n hello\t\n'],
  ['decomposed accents', 'e\u0301'],
  ['right-to-left text', 'שלום مرحبا'],
])('preserves %s', (description, text) => {
  expect(decodeTextPayload(encodeTextPayload({ text, imageSize: null })).text).toBe(text);
});

test('refuses to encode 2,001 code points', () => {
  expect(() => encodeTextPayload({ text: 'a'.repeat(2_001), imageSize: null })).toThrow(RangeError);
});

test.each([
  ['a truncated header', Uint8Array.of(0, 0, 0)],
  ['a width without a height', Uint8Array.of(0, 1, 0, 0)],
  ['a height without a width', Uint8Array.of(0, 0, 0, 1)],
  ['a width of 1,601', Uint8Array.of(6, 65, 0, 1)],
])('rejects %s', (description, payload) => {
  expect(() => decodeTextPayload(payload)).toThrow(
    expect.objectContaining({ code: 'decryption-failed' }),
  );
});

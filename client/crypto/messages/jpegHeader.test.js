import fc from 'fast-check';
import { expect, test } from 'vitest';

import { hasValidJpegHeader } from './jpegHeader.js';

const START_OF_IMAGE = 'ffd8';
const JFIF_SEGMENT = 'ffe000104a46494600010100000100010000';

const encodeUint16 = (value) => value.toString(16).padStart(4, '0');
const createFrame = (width, height, marker = 'ffc0') =>
  `${marker}000b08${encodeUint16(height)}${encodeUint16(width)}01011100`;
const createBytes = (...hexParts) => Buffer.from(hexParts.join(''), 'hex');

test.each([
  ['a baseline JPEG of the largest size', [JFIF_SEGMENT, createFrame(1_600, 1_600)]],
  ['a progressive JPEG', [createFrame(1, 1, 'ffc2')]],
])('accepts %s', (description, segments) => {
  expect(hasValidJpegHeader(createBytes(START_OF_IMAGE, ...segments))).toBe(true);
});

test.each([
  ['a width of 1,601', [createFrame(1_601, 1)]],
  ['a height of 1,601', [createFrame(1, 1_601)]],
  ['a height that a later segment defines', [createFrame(1, 0)]],
  ['no frame', [JFIF_SEGMENT]],
  ['a large frame after a thumbnail', ['ffe1000f', createFrame(1, 1), createFrame(65_000, 1)]],
  ['a large frame after a restart marker', ['ffd0000f', createFrame(65_000, 1), createFrame(1, 1)]],
])('refuses a JPEG with %s', (description, segments) => {
  expect(hasValidJpegHeader(createBytes(START_OF_IMAGE, ...segments))).toBe(false);
});

test.each([
  ['no bytes', ''],
  ['a PNG', '89504e470d0a1a0a0000000d49484452'],
  ['a WebP', '52494646240000005745425056503820'],
])('refuses %s', (description, hex) => {
  expect(hasValidJpegHeader(createBytes(hex))).toBe(false);
});

test('returns a boolean for any bytes that follow a segment marker', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 40 }), (tail) => {
    const bytes = Buffer.concat([createBytes(START_OF_IMAGE, 'ffe000'), tail]);

    expect(hasValidJpegHeader(bytes)).toBeTypeOf('boolean');
  });

  fc.assert(property, { seed: 1 });
});

// The payload of an envelope's ciphertext: the image's width and height as 16-bit big-endian
// integers, both 0 if there is no image, and then the text as UTF-8.

import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { MAX_TEXT_CODE_POINTS } from '@fiveline/contract/limits.js';

import { isValidEdge } from './jpegHeader.js';

const WIDTH_OFFSET = 0;
const HEIGHT_OFFSET = 2;
const HEADER_BYTES = 4;

export function countCodePoints(text) {
  return [...text].length;
}

/** @param {{ text: string, imageSize: { width: number, height: number } | null }} content */
export function encodeTextPayload({ text, imageSize }) {
  if (countCodePoints(text) > MAX_TEXT_CODE_POINTS) {
    throw new RangeError(`text exceeds ${MAX_TEXT_CODE_POINTS} code points`);
  }
  const textBytes = new TextEncoder().encode(text);
  const payload = new Uint8Array(HEADER_BYTES + textBytes.length);
  const header = new DataView(payload.buffer);
  header.setUint16(WIDTH_OFFSET, imageSize?.width ?? 0);
  header.setUint16(HEIGHT_OFFSET, imageSize?.height ?? 0);
  payload.set(textBytes, HEADER_BYTES);
  return payload;
}

/** @throws {FivelineError} `decryption-failed` if the header is missing or out of range. */
export function decodeTextPayload(payload) {
  if (payload.length < HEADER_BYTES) {
    throw new FivelineError(ERROR_CODES.decryptionFailed, 'payload has no header');
  }
  const header = new DataView(payload.buffer, payload.byteOffset);
  const width = header.getUint16(WIDTH_OFFSET);
  const height = header.getUint16(HEIGHT_OFFSET);
  const hasImage = width !== 0 || height !== 0;
  if (hasImage && !(isValidEdge(width) && isValidEdge(height))) {
    throw new FivelineError(ERROR_CODES.decryptionFailed, 'width or height is out of range');
  }
  // Without ignoreBOM, the decoder drops a leading U+FEFF.
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
  return {
    text: decoder.decode(payload.subarray(HEADER_BYTES)),
    imageSize: hasImage ? { width, height } : null,
  };
}

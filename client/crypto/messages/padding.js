// Pads a payload so that the size of its ciphertext is a multiple of a block size. A padded payload
// is a 32-bit big-endian length, the payload, and zeros.

import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';

import { CIPHER_OVERHEAD_BYTES } from '../cipher.js';

const LENGTH_BYTES = 4;

/** How much longer than its payload a ciphertext is at least. */
export const PAYLOAD_OVERHEAD_BYTES = CIPHER_OVERHEAD_BYTES + LENGTH_BYTES;

export function padPayload(payload, blockBytes) {
  const blockCount = Math.ceil((payload.length + PAYLOAD_OVERHEAD_BYTES) / blockBytes);
  const padded = new Uint8Array(blockCount * blockBytes - CIPHER_OVERHEAD_BYTES);
  new DataView(padded.buffer).setUint32(0, payload.length);
  padded.set(payload, LENGTH_BYTES);
  return padded;
}

/**
 * Returns a view of the payload in `padded`.
 *
 * @throws {FivelineError} `decryption-failed` if the length is missing or exceeds `padded`.
 */
export function unpadPayload(padded) {
  if (padded.length >= LENGTH_BYTES) {
    const endIndex = LENGTH_BYTES + new DataView(padded.buffer, padded.byteOffset).getUint32(0);
    if (endIndex <= padded.length) return padded.subarray(LENGTH_BYTES, endIndex);
  }
  throw new FivelineError(ERROR_CODES.decryptionFailed, 'padded is shorter than its length prefix');
}

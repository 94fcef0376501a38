import { computeHash } from './hash.js';

const FINGERPRINT_BYTES = 16;

/** Returns 128 bits of the hash of `publicKey` as eight groups of four hexadecimal digits. */
export function getFingerprint(sodium, publicKey) {
  const hash = sodium.from_base64(computeHash(sodium, 'fiveline/v1/fingerprint', [publicKey]));
  const digits = sodium.to_hex(hash.slice(0, FINGERPRINT_BYTES)).toUpperCase();
  return digits.match(/.{4}/g).join(' ');
}

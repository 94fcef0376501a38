// docs/protocol.md implemented with node:crypto and @noble, sharing no code with the client.

import { createPrivateKey, createPublicKey, diffieHellman } from 'node:crypto';

import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { blake2b } from '@noble/hashes/blake2.js';

const X25519_PKCS8_PREFIX = Buffer.from('302e020100300506032b656e04220420', 'hex');

export const decodeBase64 = (text) => Buffer.from(text, 'base64url');
export const encodeBase64 = (bytes) => Buffer.from(bytes).toString('base64url');
export const convertHexToBase64 = (hex) => encodeBase64(Buffer.from(hex, 'hex'));

export function computeReferenceHash(...fields) {
  const parts = fields.flatMap((field) => {
    const length = Buffer.alloc(4);
    length.writeUInt32BE(Buffer.byteLength(field));
    return [length, Buffer.from(field)];
  });
  return encodeBase64(blake2b(Buffer.concat(parts), { dkLen: 32 }));
}

export function computeReferenceSecret(secretKey, publicKey) {
  const pkcs8 = Buffer.concat([X25519_PKCS8_PREFIX, decodeBase64(secretKey)]);
  const jwk = { kty: 'OKP', crv: 'X25519', x: publicKey };
  return encodeBase64(
    diffieHellman({
      privateKey: createPrivateKey({ key: pkcs8, format: 'der', type: 'pkcs8' }),
      publicKey: createPublicKey({ key: jwk, format: 'jwk' }),
    }),
  );
}

/** @param {{ key: string, nonce: string, additionalDataText: string }} parameters */
export function createReferenceCipher({ key, nonce, additionalDataText }) {
  const additionalData = Buffer.from(additionalDataText);
  const cipher = xchacha20poly1305(decodeBase64(key), decodeBase64(nonce), additionalData);
  return {
    encrypt: (plaintext) => encodeBase64(Buffer.concat([Buffer.of(1), cipher.encrypt(plaintext)])),
    decrypt: (ciphertext) => Buffer.from(cipher.decrypt(decodeBase64(ciphertext).subarray(1))),
  };
}

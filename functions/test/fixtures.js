import { randomBytes, randomUUID } from 'node:crypto';

import { IMAGE_PADDING_BYTES, NONCE_BYTES, TEXT_PADDING_BYTES } from '@fiveline/contract/limits.js';

export const SETTING_VALUES = Object.freeze({
  HASH_SECRET: 'hash-secret-of-the-tests-0123456789',
  TURN_SECRET: 'turn-secret-of-the-tests-0123456789',
  TURN_URLS: 'turn:127.0.0.1:3478',
});

export function createBase64(byteCount = 32) {
  return randomBytes(byteCount).toString('base64url');
}

export function createRegistration() {
  return { publicKey: createBase64(), registrationSecret: createBase64() };
}

export function createImage(byteCount = IMAGE_PADDING_BYTES) {
  return { nonce: createBase64(NONCE_BYTES), ciphertext: createBase64(byteCount) };
}

/** Returns the data of a `sendMessage` request. */
export function createMessage(recipient, image = null) {
  return {
    id: randomUUID(),
    to: recipient.number,
    recipientPublicKey: recipient.publicKey,
    nonce: createBase64(NONCE_BYTES),
    ciphertext: createBase64(TEXT_PADDING_BYTES),
    image,
  };
}

/** Returns the data of a `webCall` request. */
export function createWebCall(callee) {
  return { roomId: randomUUID(), to: callee.number, keyCommitment: createBase64() };
}

/** Returns the data of a `startCall` request. */
export function createCall(callee) {
  return { ...createWebCall(callee), calleePublicKey: callee.publicKey };
}

/** Starts `count` operations at once. Resolves to `'ok'` or the error code of each, sorted. */
export async function runConcurrently(count, operation) {
  const results = await Promise.allSettled(Array.from({ length: count }, () => operation()));
  return results.map(({ reason }) => (reason ? reason.code : 'ok')).sort();
}

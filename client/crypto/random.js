import { KEY_BYTES } from '@fiveline/contract/limits.js';
import { v4 as createUuid } from 'uuid';

const UUID_BYTES = 16;

export function generateSecret(sodium) {
  return sodium.to_base64(sodium.randombytes_buf(KEY_BYTES));
}

/** Returns a version 4 UUID. Hermes has no `crypto` global, so libsodium supplies the bytes. */
export function generateId(sodium) {
  return createUuid({ random: sodium.randombytes_buf(UUID_BYTES) });
}

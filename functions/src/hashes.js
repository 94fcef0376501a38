import { createHash, createHmac } from 'node:crypto';

/** HMAC-SHA-256 under `HASH_SECRET`. `label` separates the purposes that share the secret. */
export function computeKeyedHash(settings, label, ...values) {
  return createHmac('sha256', settings.hashSecret)
    .update(JSON.stringify([label, ...values]))
    .digest('base64url');
}

/** The hash has no key, so replacing `HASH_SECRET` does not sign every device out for good. */
export function hashDeviceToken(deviceToken) {
  return createHash('sha256').update(deviceToken).digest('base64url');
}

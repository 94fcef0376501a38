// Schemas of the values that requests, responses and documents share.

import * as v from 'valibot';

import { KEY_BYTES, NONCE_BYTES } from './limits.js';

/** Takes the position of a number as `from` of a call that comes from the website. */
export const WEB_CALLER = 'web';

/** Reasons that a client may give to `endCall`, and that a room's tombstone may hold. */
export const ROOM_END_REASONS = ['hangUp', 'cancelled', 'declined', 'busy', 'noAnswer', 'failed'];

/** All binary values are URL-safe base64 without padding. */
export function getBase64Length(byteCount) {
  return Math.ceil((byteCount * 4) / 3);
}

export function getDecodedByteCount(base64) {
  return Math.floor((base64.length * 3) / 4);
}

const isBase64 = v.check((text) => !/[^\w-]/.test(text), 'Expected URL-safe base64');

function createBytesSchema(byteCount) {
  return v.pipe(v.string(), v.length(getBase64Length(byteCount)), isBase64);
}

/** A ciphertext of at most `maxBytes` whose size is a positive multiple of `paddingBytes`. */
export function createCiphertextSchema({ paddingBytes, maxBytes }) {
  const isPadded = (base64) => {
    const byteCount = getDecodedByteCount(base64);
    return byteCount % paddingBytes === 0 && base64.length === getBase64Length(byteCount);
  };
  return v.pipe(
    v.string(),
    v.nonEmpty(),
    v.maxLength(getBase64Length(maxBytes)),
    v.check(isPadded, `Expected a multiple of ${paddingBytes} bytes`),
    isBase64,
  );
}

export const NumberSchema = v.pipe(v.string(), v.regex(/^[1-9][0-9]{4}$/));
export const CallerSchema = v.union([NumberSchema, v.literal(WEB_CALLER)]);
export const IdSchema = v.pipe(v.string(), v.uuid());
/** A public key, a secret, a device token or a hash. */
export const Bytes32Schema = createBytesSchema(KEY_BYTES);
export const NonceSchema = createBytesSchema(NONCE_BYTES);
export const EpochMsSchema = v.pipe(
  v.number(),
  v.safeInteger(),
  v.minValue(0),
  v.maxValue(8.64e15),
);
export const EndReasonSchema = v.picklist(ROOM_END_REASONS);

export const IceServersSchema = v.pipe(
  v.array(
    v.object({
      urls: v.pipe(v.array(v.pipe(v.string(), v.regex(/^turns?:\S+$/))), v.nonEmpty()),
      username: v.string(),
      credential: v.string(),
    }),
  ),
  v.nonEmpty(),
);

// The request and response of every callable function. The server validates the request, and the
// clients validate the response. Times are milliseconds since the epoch, on the server's clock.

import * as v from 'valibot';

import {
  Bytes32Schema,
  EndReasonSchema,
  EpochMsSchema,
  IceServersSchema,
  IdSchema,
  NonceSchema,
  NumberSchema,
  createCiphertextSchema,
} from './fields.js';
import {
  IMAGE_PADDING_BYTES,
  MAX_IMAGE_CIPHERTEXT_BYTES,
  MAX_TEXT_CIPHERTEXT_BYTES,
  TEXT_PADDING_BYTES,
} from './limits.js';

const EmptyRequestSchema = v.strictObject({});
const EmptyResponseSchema = v.object({});
const CustomTokenSchema = v.pipe(v.string(), v.nonEmpty());

export const NumberStateSchema = v.object({
  status: v.picklist(['temporary', 'reserved']),
  expiresAt: EpochMsSchema,
  allowsWebCallers: v.boolean(),
  isDoNotDisturbOn: v.boolean(),
});

const NumberStateResponseSchema = v.object({
  numberState: NumberStateSchema,
  serverTime: EpochMsSchema,
});

export const CALLABLES = {
  registerDevice: {
    request: v.strictObject({ publicKey: Bytes32Schema, registrationSecret: Bytes32Schema }),
    response: v.object({
      ...NumberStateResponseSchema.entries,
      number: NumberSchema,
      deviceToken: Bytes32Schema,
      customToken: CustomTokenSchema,
    }),
  },
  refreshSession: {
    request: v.strictObject({ number: NumberSchema, deviceToken: Bytes32Schema }),
    response: v.variant('isReleased', [
      v.object({ isReleased: v.literal(true) }),
      v.object({ isReleased: v.literal(false), customToken: CustomTokenSchema }),
    ]),
  },
  heartbeat: { request: EmptyRequestSchema, response: NumberStateResponseSchema },
  reserveNumber: { request: EmptyRequestSchema, response: NumberStateResponseSchema },
  releaseNumber: { request: EmptyRequestSchema, response: EmptyResponseSchema },
  checkNumber: {
    request: v.strictObject({ number: NumberSchema }),
    response: v.variant('isInUse', [
      v.object({ isInUse: v.literal(false) }),
      v.object({ isInUse: v.literal(true), publicKey: Bytes32Schema }),
    ]),
  },
  updateReachability: {
    request: v.strictObject({
      allowsWebCallers: v.exactOptional(v.boolean()),
      isDoNotDisturbOn: v.exactOptional(v.boolean()),
    }),
    response: NumberStateResponseSchema,
  },
  updatePushToken: {
    request: v.strictObject({
      pushToken: v.nullable(v.pipe(v.string(), v.nonEmpty(), v.maxLength(1_024))),
      pushPlatform: v.picklist(['ios', 'android']),
    }),
    response: EmptyResponseSchema,
  },
  blockNumber: {
    request: v.strictObject({ number: NumberSchema }),
    response: v.object({ blockId: Bytes32Schema }),
  },
  listBlocks: {
    request: EmptyRequestSchema,
    response: v.object({ blockIds: v.array(Bytes32Schema) }),
  },
  unblockNumber: {
    request: v.strictObject({ blockId: Bytes32Schema }),
    response: EmptyResponseSchema,
  },

  sendMessage: {
    request: v.strictObject({
      id: IdSchema,
      to: NumberSchema,
      recipientPublicKey: Bytes32Schema,
      nonce: NonceSchema,
      ciphertext: createCiphertextSchema({
        paddingBytes: TEXT_PADDING_BYTES,
        maxBytes: MAX_TEXT_CIPHERTEXT_BYTES,
      }),
      image: v.nullable(
        v.strictObject({
          nonce: NonceSchema,
          ciphertext: createCiphertextSchema({
            paddingBytes: IMAGE_PADDING_BYTES,
            maxBytes: MAX_IMAGE_CIPHERTEXT_BYTES,
          }),
        }),
      ),
    }),
    response: EmptyResponseSchema,
  },
  markRead: { request: v.strictObject({ id: IdSchema }), response: EmptyResponseSchema },

  startCall: {
    request: v.strictObject({
      roomId: IdSchema,
      to: NumberSchema,
      calleePublicKey: Bytes32Schema,
      keyCommitment: Bytes32Schema,
    }),
    response: v.object({ iceServers: IceServersSchema }),
  },
  webCall: {
    request: v.strictObject({ roomId: IdSchema, to: NumberSchema, keyCommitment: Bytes32Schema }),
    response: v.object({
      iceServers: IceServersSchema,
      calleePublicKey: Bytes32Schema,
      customToken: CustomTokenSchema,
    }),
  },
  endCall: {
    request: v.strictObject({ roomId: IdSchema, endReason: EndReasonSchema }),
    response: EmptyResponseSchema,
  },
};

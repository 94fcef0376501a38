// The Firestore documents that clients read, and the fields they rely on.

import * as v from 'valibot';

import {
  Bytes32Schema,
  CallerSchema,
  EndReasonSchema,
  EpochMsSchema,
  IceServersSchema,
  IdSchema,
  NonceSchema,
  NumberSchema,
} from './fields.js';
import { MAX_SIGNAL_COUNT } from './limits.js';

export const COLLECTIONS = Object.freeze({
  numbers: 'numbers',
  envelopes: 'envelopes',
  imageBlobs: 'imageBlobs',
  imageChunks: 'chunks',
  calls: 'calls',
  participants: 'participants',
  incomingCalls: 'incomingCalls',
});

/** Converts a Firestore `Timestamp` to milliseconds since the epoch. */
const TimestampSchema = v.pipe(
  v.custom((value) => typeof value?.toMillis === 'function'),
  v.transform((timestamp) => Math.floor(timestamp.toMillis())),
  EpochMsSchema,
);

/** `envelopes/{id}` */
export const EnvelopeSchema = v.object({
  id: IdSchema,
  to: NumberSchema,
  from: NumberSchema,
  senderPublicKey: Bytes32Schema,
  nonce: NonceSchema,
  ciphertext: v.string(),
  imageRef: v.nullable(IdSchema),
  sentAt: TimestampSchema,
  expiresAt: TimestampSchema,
});

/** `imageBlobs/{ref}`, where `ref` equals the id of the envelope. */
export const ImageBlobSchema = v.object({ nonce: NonceSchema });

/** `imageBlobs/{ref}/chunks/{index}`. The base64 chunks concatenate in document id order. */
export const ImageChunkSchema = v.object({ ciphertext: v.string() });

const CallInvitationSchema = v.object({
  from: CallerSchema,
  to: NumberSchema,
  callerPublicKey: v.nullable(Bytes32Schema),
  calleePublicKey: Bytes32Schema,
  keyCommitment: Bytes32Schema,
  iceServers: IceServersSchema,
  /** When the call stops ringing unless the callee has accepted it. */
  expiresAt: TimestampSchema,
});

/** `incomingCalls/{roomId}`. It repeats the room's fields, so the callee rings after one read. */
export const IncomingCallSchema = v.object({ ...CallInvitationSchema.entries, roomId: IdSchema });

/** `calls/{roomId}` */
export const RoomSchema = v.variant('state', [
  v.object({ ...CallInvitationSchema.entries, state: v.picklist(['ringing', 'accepted']) }),
  v.object({ state: v.literal('ended'), endReason: EndReasonSchema }),
]);

/** `calls/{roomId}/participants/{caller|callee}`, the only document that a client writes. */
export const ParticipantSchema = v.object({
  ephemeralKey: Bytes32Schema,
  /** The latest encrypted signals, oldest first. Each begins with its sequence number. */
  signals: v.pipe(v.array(v.string()), v.maxLength(MAX_SIGNAL_COUNT)),
  acceptedAt: v.optional(TimestampSchema),
});

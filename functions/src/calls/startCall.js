// The callables that create a room: `startCall` for a holder and `webCall` for the website.

import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { WEB_CALLER } from '@fiveline/contract/fields.js';
import { RING_TIMEOUT_MS } from '@fiveline/contract/limits.js';

import { findBlockId, getBlockListReference } from '../blocks/blockLists.js';
import { retryOnConflict } from '../firestore/conflicts.js';
import {
  createNumberNotInUseError,
  readLookup,
  requireTarget,
  startLookup,
} from '../numbers/lookUpNumber.js';
import { getRecordReference, isInUse } from '../numbers/numberRecords.js';
import { consumeRateLimit } from '../rate-limits/counters.js';
import { createIceServers } from './relayCredentials.js';
import { getIncomingCallReference, getRoomReference, getWebCallerUid, isOpen } from './rooms.js';

/** A silenced call gets the same room as any other, but no `incomingCalls` entry and so no push. */
async function createRoom(dependencies, { roomId, keyCommitment }, { caller, callee, isSilenced }) {
  const { db, clock } = dependencies;
  const invitation = {
    from: caller.number,
    to: callee.number,
    callerPublicKey: caller.publicKey,
    calleePublicKey: callee.publicKey,
    keyCommitment,
    iceServers: createIceServers(dependencies),
    expiresAt: new Date(clock.now() + RING_TIMEOUT_MS),
  };
  const batch = db.batch();
  batch.create(getRoomReference(db, roomId), { ...invitation, state: 'ringing' });
  if (!isSilenced) batch.create(getIncomingCallReference(db, roomId), { ...invitation, roomId });
  await batch.commit();
  return invitation;
}

/**
 * Returns the fields of an existing `room` to a retry of the request that created it.
 *
 * @throws {FivelineError} `call-ended`, or `invalid-request` if another request created the room.
 */
function requireRetriedRoom(room, from, { to, keyCommitment }) {
  if (!isOpen(room)) throw new FivelineError(ERROR_CODES.callEnded, 'The room has ended');
  const fields = room.data();
  if (fields.from !== from || fields.to !== to || fields.keyCommitment !== keyCommitment) {
    throw new FivelineError(ERROR_CODES.invalidRequest, 'data.roomId belongs to another call');
  }
  return fields;
}

export async function startCall(dependencies, request) {
  const { db, settings } = dependencies;
  const { data } = request;
  const lookup = await startLookup(dependencies, request, {
    number: data.to,
    limitName: 'callsPerNumberPerHour',
  });

  const { iceServers } = await retryOnConflict(async () => {
    const result = await readLookup(db, lookup, [
      getRoomReference(db, data.roomId),
      getBlockListReference(dependencies, data.to),
    ]);
    const [room, blockList] = result.extraSnapshots;
    const caller = result.ownRecord.data();
    if (room.exists) return requireRetriedRoom(room, caller.number, data);

    const callee = await requireTarget(result, data.calleePublicKey);
    const blockId = findBlockId(settings, blockList, { holder: callee, blockedParty: caller });
    const isSilenced = blockId !== null || callee.isDoNotDisturbOn;
    return createRoom(dependencies, data, { caller, callee, isSilenced });
  });
  return { iceServers };
}

export async function webCall(dependencies, { data, address }) {
  const { db, auth } = dependencies;

  const { iceServers, calleePublicKey } = await retryOnConflict(async () => {
    const [room, record] = await db.getAll(
      getRoomReference(db, data.roomId),
      getRecordReference(db, data.to),
    );
    if (room.exists) return requireRetriedRoom(room, WEB_CALLER, data);

    // In this order, misses count, and an address over its limit cannot use up the callee's limit.
    await consumeRateLimit(dependencies, 'webCallsPerAddressPerHour', address);
    if (!isInUse(record)) throw createNumberNotInUseError();
    const callee = record.data();
    await consumeRateLimit(dependencies, 'webCallsPerCalleePerHour', callee.registrationId);

    const caller = { number: WEB_CALLER, publicKey: null };
    const isSilenced = !callee.allowsWebCallers || callee.isDoNotDisturbOn;
    return createRoom(dependencies, data, { caller, callee, isSilenced });
  });

  const { roomId } = data;
  const customToken = await auth.createCustomToken(getWebCallerUid(roomId), { roomId });
  return { iceServers, calleePublicKey, customToken };
}

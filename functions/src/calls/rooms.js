// `calls/{roomId}`, the documents that belong to it, and how it ends.

import { COLLECTIONS } from '@fiveline/contract/documents.js';
import { WEB_CALLER } from '@fiveline/contract/fields.js';
import { HOUR_MS, MINUTE_MS } from '@fiveline/contract/limits.js';

import { deleteAuthUser } from '../authUsers.js';
import { replaceIfUnchanged, retryOnConflict } from '../firestore/conflicts.js';
import { forEachDocument } from '../firestore/paging.js';

/** Exceeds the hour for which a web caller's custom token can recreate its Auth user. */
const TOMBSTONE_LIFETIME_MS = HOUR_MS + 5 * MINUTE_MS;

export function getRoomReference(db, roomId) {
  return db.collection(COLLECTIONS.calls).doc(roomId);
}

export function getIncomingCallReference(db, roomId) {
  return db.collection(COLLECTIONS.incomingCalls).doc(roomId);
}

/** @param {'caller' | 'callee'} role */
export function getParticipantReference(db, roomId, role) {
  return getRoomReference(db, roomId).collection(COLLECTIONS.participants).doc(role);
}

export function addParticipantDeletions(db, batch, roomId) {
  batch.delete(getParticipantReference(db, roomId, 'caller'));
  batch.delete(getParticipantReference(db, roomId, 'callee'));
}

export function getWebCallerUid(roomId) {
  return `web-${roomId}`;
}

export function isOpen(room) {
  return room.exists && room.get('state') !== 'ended';
}

export function createTombstone(clock, endReason) {
  return { state: 'ended', endReason, expiresAt: new Date(clock.now() + TOMBSTONE_LIFETIME_MS) };
}

/** Replaces an open, unchanged `room` with a tombstone, and deletes all that names its parties. */
export async function endRoom({ db, auth, clock }, room, endReason) {
  const batch = db.batch();
  replaceIfUnchanged(batch, room, createTombstone(clock, endReason));
  batch.delete(getIncomingCallReference(db, room.id));
  addParticipantDeletions(db, batch, room.id);
  try {
    await batch.commit();
  } finally {
    // A commit that reports a failure may have succeeded, and a retry then finds only the tombstone.
    if (room.get('from') === WEB_CALLER) await deleteAuthUser(auth, getWebCallerUid(room.id));
  }
}

/**
 * Ends the calls to and from `number`. A call that is ringing at `number` ends as unanswered,
 * whether or not it was silenced.
 */
export async function endRoomsOfNumber(dependencies, number) {
  const rooms = dependencies.db.collection(COLLECTIONS.calls);
  const endRoomsWhere = (field, ringingEndReason) =>
    forEachDocument(rooms.where(field, '==', number), ({ ref }) =>
      retryOnConflict(async () => {
        const room = await ref.get();
        const endReason = room.get('state') === 'ringing' ? ringingEndReason : 'hangUp';
        if (isOpen(room)) await endRoom(dependencies, room, endReason);
      }),
    );
  await Promise.all([endRoomsWhere('to', 'noAnswer'), endRoomsWhere('from', 'cancelled')]);
}

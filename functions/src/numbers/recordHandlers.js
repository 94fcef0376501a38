// The callables with which a holder changes their own number record.

import { Timestamp } from 'firebase-admin/firestore';

import { getUnchangedPrecondition, retryOnConflict } from '../firestore/conflicts.js';
import { createNumberStateResponse, readOwnRecord } from './numberRecords.js';

function updateOwnRecord({ db, clock }, request, changes) {
  return retryOnConflict(async () => {
    const record = await readOwnRecord(db, request);
    const isChanged = Object.entries(changes).some(([name, value]) => record.get(name) !== value);
    if (isChanged) await record.ref.update(changes, getUnchangedPrecondition(record));
    return createNumberStateResponse({ ...record.data(), ...changes }, clock.now());
  });
}

export function heartbeat(dependencies, request) {
  const lastSeenAt = Timestamp.fromMillis(dependencies.clock.now());
  return updateOwnRecord(dependencies, request, { lastSeenAt });
}

export function reserveNumber(dependencies, request) {
  const lastSeenAt = Timestamp.fromMillis(dependencies.clock.now());
  return updateOwnRecord(dependencies, request, { status: 'reserved', lastSeenAt });
}

export function updateReachability(dependencies, request) {
  return updateOwnRecord(dependencies, request, request.data);
}

export async function updatePushToken(dependencies, request) {
  await updateOwnRecord(dependencies, request, request.data);
  return {};
}

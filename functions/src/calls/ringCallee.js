import { wakeDevice } from '../push/wakeDevice.js';
import { advanceRoom } from './advanceRoom.js';
import {
  getIncomingCallReference,
  getParticipantReference,
  getRoomReference,
  isOpen,
} from './rooms.js';

/** A timer can fire slightly before the wall clock reaches its deadline. */
const TIMER_MARGIN_MS = 20;

/** Resolves when the callee accepts, the room ends, or the ring timeout elapses. */
async function waitUntilRingingStops({ db, clock }, room) {
  const delayMs = Math.max(0, room.get('expiresAt').toMillis() - clock.now()) + TIMER_MARGIN_MS;
  const cleanups = [];
  try {
    await new Promise((resolve, reject) => {
      const resolveWhen = (reference, isFinal) =>
        reference.onSnapshot((snapshot) => isFinal(snapshot) && resolve(), reject);
      const timerId = setTimeout(resolve, delayMs);
      cleanups.push(
        () => clearTimeout(timerId),
        resolveWhen(room.ref, (snapshot) => !isOpen(snapshot)),
        resolveWhen(getParticipantReference(db, room.id, 'callee'), (snapshot) =>
          snapshot.get('acceptedAt'),
        ),
      );
    });
  } finally {
    for (const cleanUp of cleanups) cleanUp();
  }
}

async function enforceRingTimeout(dependencies, room) {
  await waitUntilRingingStops(dependencies, room);
  await advanceRoom(dependencies, room.id);
}

/** Runs for as long as a new room rings. If it fails, the call sweep advances the room. */
export async function ringCallee(dependencies, roomId) {
  const { db } = dependencies;
  const [room, incomingCall] = await db.getAll(
    getRoomReference(db, roomId),
    getIncomingCallReference(db, roomId),
  );
  if (room.get('state') !== 'ringing') return;

  await Promise.all([
    incomingCall.exists && wakeDevice(dependencies, incomingCall, { type: 'call', roomId }),
    enforceRingTimeout(dependencies, room),
  ]);
}

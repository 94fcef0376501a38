import { logError } from '@fiveline/client/logError.js';
import { IdSchema } from '@fiveline/contract/fields.js';
import * as v from 'valibot';

import { createStoredRecord } from '../createStoredRecord';

/**
 * The ids of the rooms that this device has joined and that the server has not yet ended. They are
 * on disk so that a room is ended even if the app was killed or offline. An id names nobody.
 */
export function createJoinedRooms({ backend, identity, storage }) {
  const record = createStoredRecord({
    storage,
    key: 'joinedRoomIds',
    version: 1,
    schema: v.array(IdSchema),
  });

  // A storage failure must not interrupt a call. The server's sweep then ends the room.
  function updateRoomIds(getNextRoomIds) {
    return record
      .updateValue((roomIds) => {
        const nextRoomIds = getNextRoomIds(roomIds ?? []);
        return nextRoomIds.length > 0 ? nextRoomIds : null;
      })
      .catch((error) => logError('updateJoinedRoomIds', error));
  }

  const addRoom = (roomId) => updateRoomIds((roomIds) => [...roomIds, roomId]);
  const removeRoom = (roomId) => updateRoomIds((roomIds) => roomIds.filter((id) => id !== roomId));

  async function endRoom(roomId) {
    await identity.runSignedIn(() => backend.endCall({ roomId, endReason: 'failed' }));
    await removeRoom(roomId);
  }

  return {
    addRoom,
    removeRoom,
    clearRooms: () => updateRoomIds(() => []),

    /** @param {(roomId: string) => boolean} isRoomInUse */
    async endAbandonedRooms(isRoomInUse) {
      const roomIds = (await record.readValue()) ?? [];
      await Promise.all(roomIds.filter((roomId) => !isRoomInUse(roomId)).map(endRoom));
    },
  };
}

import { logError } from '@fiveline/client/logError.js';
import { IdSchema } from '@fiveline/contract/fields.js';
import * as v from 'valibot';

import { createStoredRecord } from '../createStoredRecord';

/**
 * The ids of the rooms that this device has joined and that the server has not yet ended. They are
 * on disk so that a room is ended even if the app was killed or offline. An id names nobody.
 */
export function createJoinedRooms({ storage }) {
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

  return {
    addRoom: (roomId) => updateRoomIds((roomIds) => [...roomIds, roomId]),
    removeRoom: (roomId) => updateRoomIds((roomIds) => roomIds.filter((id) => id !== roomId)),
    clearRooms: () => updateRoomIds(() => []),

    async loadRoomIds() {
      const roomIds = await record.readValue().catch((error) => logError('loadRoomIds', error));
      return roomIds ?? [];
    },
  };
}

import { createCallEngine } from '@fiveline/client/calls/createCallEngine.js';

import { createBlocksService } from './blocks/createBlocksService';
import { createJoinedRooms } from './calls/createJoinedRooms';
import { createIdentityService } from './identity/createIdentityService';
import { createDirectoryService } from './keys/createDirectoryService';
import { createMessagesService } from './messages/createMessagesService';
import { createPhonebookService } from './phonebook/createPhonebookService';
import { createPushTokenService } from './push/createPushTokenService';

/** @param {import('./adapters').Adapters} adapters */
export function createServices(adapters) {
  const { backend, sodium, webRtc } = adapters;
  const identity = createIdentityService(adapters);
  const dependencies = { ...adapters, identity };
  const joinedRooms = createJoinedRooms(adapters);

  return {
    ...dependencies,
    joinedRooms,
    callEngine: createCallEngine({
      backend,
      sodium,
      webRtc,
      onRoomJoined: joinedRooms.addRoom,
      onRoomClosed: joinedRooms.removeRoom,
    }),
    pushTokens: createPushTokenService(dependencies),
    messages: createMessagesService(dependencies),
    phonebook: createPhonebookService(adapters),
    directory: createDirectoryService(dependencies),
    blocks: createBlocksService(dependencies),
  };
}

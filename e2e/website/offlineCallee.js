import { COLLECTIONS } from '@fiveline/contract/documents.js';

import { createNodeClient } from '../support/createNodeClient.js';
import { firestore } from '../support/server.js';

/** Registers a number that has no running app, so only the caller can end a call to it. */
export async function registerOfflineCallee() {
  return (await createNodeClient()).number;
}

/** Resolves `{ state, endReason }` of the room, both `undefined` if it does not exist. */
export async function getRoomStatus(roomId) {
  const room = await firestore.collection(COLLECTIONS.calls).doc(roomId).get();
  return { state: room.get('state'), endReason: room.get('endReason') };
}

/** Call before the website places its call. */
export async function waitForRoomId({ page }) {
  const request = await page.waitForRequest('**/webCall');
  return request.postDataJSON().data.roomId;
}

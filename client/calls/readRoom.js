import { ERROR_CODES } from '@fiveline/contract/errors.js';

import { awaitRequest } from '../backend/requests.js';

/** Resolves the room as the server has it, or `null` if it is missing or belongs to others. */
export async function readRoom(backend, roomId) {
  let unsubscribe;
  const firstSnapshot = new Promise((resolve, reject) => {
    unsubscribe = backend.subscribeToRoom(roomId, resolve, reject);
  });
  try {
    return await awaitRequest('readRoom', firstSnapshot);
  } catch (error) {
    if (error.code !== ERROR_CODES.unauthenticated) throw error;
    return null;
  } finally {
    unsubscribe();
  }
}

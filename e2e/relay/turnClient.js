// Single TURN requests, for the refusals that a browser does not report.

import { promisify } from 'node:util';

import { connect } from 'turn-server';
import { onTestFinished } from 'vitest';

export const STATUS = { success: 200, unauthorized: 401, forbidden: 403, quotaReached: 486 };

/** Connects to the first URL of `iceServer`. Each request resolves to its STUN status code. */
export async function connectTurnClient({ urls: [url], username, credential }) {
  const socket = await promisify(connect)(url, {
    username,
    password: credential,
    autoRefresh: false,
  });
  // coturn answers a disconnection with a reset.
  socket.on('error', (error) => {
    if (error.code !== 'ECONNRESET') throw error;
  });
  onTestFinished(() => socket.close());

  function sendRequest(methodName, writeRequest) {
    return new Promise((resolve) => {
      socket.on(`${methodName}:success`, () => resolve(STATUS.success));
      socket.on(`${methodName}:error`, (message, error) => resolve(error.code));
      writeRequest();
    });
  }

  return {
    allocate: () => sendRequest('allocate', () => socket.allocate()),
    createPermission: (peer) =>
      sendRequest('create_permission', () => socket.createPermission(peer)),
  };
}

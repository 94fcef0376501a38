import { disableNetwork, enableNetwork } from 'firebase/firestore';

/** Firestore's connection, which goes stale in the background and on a new network. */
export function createConnection(firestore) {
  let lastReconnection = Promise.resolve();

  async function reopenConnection() {
    await disableNetwork(firestore);
    await enableNetwork(firestore);
  }

  // Reconnecting fails the reads in flight, and Android's passcode screen causes a reconnection
  // just as a message is read.
  async function runRead(read) {
    const reconnection = lastReconnection;
    await reconnection;
    try {
      return await read();
    } catch (error) {
      if (reconnection === lastReconnection) throw error;
      return runRead(read);
    }
  }

  return {
    runRead,

    reconnect() {
      lastReconnection = lastReconnection.then(reopenConnection, reopenConnection);
      return lastReconnection;
    },
  };
}

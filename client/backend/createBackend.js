import { signInWithCustomToken, signOut } from 'firebase/auth';

import { createCallables } from './callables.js';
import { createCallDocuments } from './callDocuments.js';
import { createConnection } from './createConnection.js';
import { createMessageDocuments } from './messageDocuments.js';
import { awaitRequest } from './requests.js';

/**
 * The server as the app and the website see it. Every method fails with a `FivelineError`.
 *
 * @param {ReturnType<import('./initializeFirebase.js').initializeFirebase>} firebase
 */
export function createBackend({ auth, firestore, functions }) {
  const connection = createConnection(firestore);

  return {
    ...createCallables(functions),
    ...createCallDocuments(firestore),
    ...createMessageDocuments(firestore, connection),
    reconnect: connection.reconnect,

    async signIn(customToken) {
      await awaitRequest('signIn', signInWithCustomToken(auth, customToken));
    },

    signOut: () => signOut(auth),
  };
}

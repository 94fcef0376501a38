import { signInWithCustomToken, signOut } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { createCallables } from './callables.js';
import { createCallDocuments } from './callDocuments.js';
import { createMessageDocuments } from './messageDocuments.js';
import { awaitRequest } from './requests.js';

/**
 * The server as the app and the website see it. Every method fails with a `FivelineError`.
 *
 * @param {ReturnType<import('./initializeFirebase.js').initializeFirebase>} firebase
 */
export function createBackend({ auth, firestore, functions }) {
  return {
    ...createCallables(functions),
    ...createCallDocuments(firestore),
    ...createMessageDocuments(firestore),

    async signIn(customToken) {
      await awaitRequest('signIn', signInWithCustomToken(auth, customToken));
    },

    signOut: () => signOut(auth),

    /** Reopens the listeners' connection, which goes stale in the background or on a new network. */
    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}

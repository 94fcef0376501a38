import { ERROR_CODES } from '@fiveline/contract/errors.js';

/**
 * The Firebase sign-in, which is held in memory. Concurrent requests share one attempt.
 *
 * @param {{ backend: object, fetchCustomToken: () => Promise<string> }} dependencies
 */
export function createSession({ backend, fetchCustomToken }) {
  let currentSignIn = null;
  let unusedCustomToken = null;

  async function exchangeToken() {
    const customToken = unusedCustomToken ?? (await fetchCustomToken());
    unusedCustomToken = null;
    await backend.signIn(customToken);
  }

  function discardSignIn(attempt) {
    if (currentSignIn === attempt) currentSignIn = null;
  }

  async function signIn() {
    currentSignIn ??= exchangeToken();
    const attempt = currentSignIn;
    try {
      await attempt;
    } catch (error) {
      discardSignIn(attempt);
      throw error;
    }
  }

  return {
    signIn,

    /** Saves the next sign-in its `refreshSession` request. */
    setCustomToken(customToken) {
      unusedCustomToken = customToken;
    },

    /** Runs `request` once signed in. If the server refuses the sign-in, renews it and retries. */
    async runSignedIn(request) {
      await signIn();
      const attempt = currentSignIn;
      try {
        return await request();
      } catch (error) {
        if (error.code !== ERROR_CODES.unauthenticated) throw error;
        discardSignIn(attempt);
        await signIn();
        return request();
      }
    },

    async signOut() {
      currentSignIn = null;
      unusedCustomToken = null;
      await backend.signOut();
    },
  };
}

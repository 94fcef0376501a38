import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';

/**
 * The Firebase sign-in, which is held in memory. Concurrent requests share one attempt.
 *
 * @param {{ backend: object, fetchCustomToken: () => Promise<string> }} dependencies
 */
export function createSession({ backend, fetchCustomToken }) {
  let currentSignIn = null;
  let unusedCustomToken = null;
  let signOutCount = 0;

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

    /**
     * Runs `request` once signed in. If the server refuses the sign-in, renews it and retries.
     *
     * @throws {FivelineError} `unauthenticated` if `signOut` runs meanwhile, so that neither the
     *   request nor its response passes to the device's next number.
     */
    async runSignedIn(request) {
      const initialSignOutCount = signOutCount;
      const hasSignedOut = () => signOutCount !== initialSignOutCount;

      async function runStep(step) {
        const result = await step();
        if (!hasSignedOut()) return result;
        throw new FivelineError(ERROR_CODES.unauthenticated, 'signOut ran during the request');
      }

      await runStep(signIn);
      const attempt = currentSignIn;
      try {
        return await runStep(request);
      } catch (error) {
        if (error.code !== ERROR_CODES.unauthenticated || hasSignedOut()) throw error;
        discardSignIn(attempt);
        await runStep(signIn);
        return runStep(request);
      }
    },

    async signOut() {
      signOutCount += 1;
      currentSignIn = null;
      unusedCustomToken = null;
      await backend.signOut();
    },
  };
}

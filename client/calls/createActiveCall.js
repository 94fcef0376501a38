import { createRingingCall } from './callState.js';
import { createCallSession } from './createCallSession.js';

/** Holds the one session whose call the user sees, and reports each change of that call. */
export function createActiveCall(dependencies) {
  const listeners = new Set();
  let activeSession = null;

  const getCall = () => activeSession?.getCall() ?? null;

  function notifyListeners() {
    for (const listener of [...listeners]) listener(getCall());
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getCall,
    subscribe,

    /** Returns `null` if there is no call, or if it has ended. */
    getOngoingSession: () => (getCall()?.state === 'ended' ? null : activeSession),

    /** Returns a session that stays invisible to listeners until `setSession` receives it. */
    createSession(callFields, closeRoom) {
      const session = createCallSession(dependencies, {
        initialCall: createRingingCall(callFields),
        closeRoom,
        onChange() {
          if (session === activeSession) notifyListeners();
        },
      });
      return session;
    },

    setSession(session) {
      activeSession = session;
      notifyListeners();
    },

    waitForChange: () =>
      new Promise((resolve) => {
        const unsubscribe = subscribe(() => {
          unsubscribe();
          resolve();
        });
      }),
  };
}

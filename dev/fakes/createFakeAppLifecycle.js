import { createListenerSet } from './createListenerSet.js';

/** React Native's AppState, and the lock screen. */
export function createFakeAppLifecycle(initialAppState) {
  const listeners = createListenerSet();
  let appState = initialAppState;
  let isLocked = false;

  return {
    adapters: {
      appLifecycle: { getState: () => appState, subscribe: listeners.subscribe },
      lockScreen: { isLocked: async () => isLocked },
    },
    controls: {
      setAppState(nextAppState) {
        if (nextAppState === appState) return;
        appState = nextAppState;
        listeners.emit(appState);
      },
      setLocked(nextIsLocked) {
        isLocked = nextIsLocked;
      },
    },
  };
}

import { createListenerSet } from './createListenerSet.js';

/** React Native's AppState. */
export function createFakeAppLifecycle(initialAppState) {
  const listeners = createListenerSet();
  let appState = initialAppState;

  return {
    adapters: {
      appLifecycle: { getState: () => appState, subscribe: listeners.subscribe },
    },
    controls: {
      setAppState(nextAppState) {
        if (nextAppState === appState) return;
        appState = nextAppState;
        listeners.emit(appState);
      },
    },
  };
}

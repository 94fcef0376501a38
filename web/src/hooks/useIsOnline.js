import { useSyncExternalStore } from 'react';

function subscribeToConnectivity(listener) {
  window.addEventListener('online', listener);
  window.addEventListener('offline', listener);
  return () => {
    window.removeEventListener('online', listener);
    window.removeEventListener('offline', listener);
  };
}

export function useIsOnline() {
  return useSyncExternalStore(subscribeToConnectivity, () => navigator.onLine);
}

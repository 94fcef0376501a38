import { createListenerSet } from './createListenerSet.js';

/** NetInfo. It only reports the network: the caller cuts the backend off itself. */
export function createFakeConnectivity() {
  const listeners = createListenerSet();
  let network = { isOnline: true, type: 'wifi' };

  function setNetworkType(type) {
    if (type === network.type) return;
    network = { isOnline: type !== 'none', type };
    listeners.emit(network);
  }

  return {
    adapters: {
      connectivity: {
        subscribe(listener) {
          Promise.resolve().then(() => listener(network));
          return listeners.subscribe(listener);
        },
      },
    },
    controls: {
      setNetworkType,
      setOnline: (isOnline) => setNetworkType(isOnline ? 'wifi' : 'none'),
      isOnline: () => network.isOnline,
    },
  };
}

import NetInfo from '@react-native-community/netinfo';

// By default NetInfo on iOS requests clients3.google.com every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** @type {import('../services/adapters').Connectivity} */
export const connectivity = {
  subscribe(listener) {
    let lastNetwork = null;
    // NetInfo also reports changes of details, such as the signal strength.
    return NetInfo.addEventListener(({ isConnected, type }) => {
      // `isConnected` is `null` while unknown, and a request then finds out.
      const isOnline = isConnected !== false;
      if (lastNetwork?.isOnline === isOnline && lastNetwork.type === type) return;
      lastNetwork = { isOnline, type };
      listener(lastNetwork);
    });
  },
};

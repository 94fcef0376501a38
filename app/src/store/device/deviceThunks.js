import {
  appForegrounded,
  deviceStatusChanged,
  networkSwitched,
  selectAppState,
} from './deviceSlice';

/** Reads the settings that the user can change outside the app. */
export function refreshDeviceStatus() {
  return async (dispatch, getState, { biometrics, permissions }) => {
    const [notificationPermission, biometricMethod] = await Promise.all([
      permissions.getStatus('notifications'),
      biometrics.getMethod(),
    ]);
    dispatch(deviceStatusChanged({ notificationPermission, biometricMethod }));
  };
}

/** Shows the system's prompt or, once the user has refused it, the system's settings. */
export function requestNotificationPermission() {
  return async (dispatch, getState, { permissions }) => {
    if ((await permissions.getStatus('notifications')) === 'denied') {
      await permissions.openSettings();
      return;
    }
    const notificationPermission = await permissions.requestPermission('notifications');
    dispatch(deviceStatusChanged({ notificationPermission }));
  };
}

export function watchAppState() {
  return (dispatch, getState, { appLifecycle }) => {
    dispatch(deviceStatusChanged({ appState: appLifecycle.getState() }));
    return appLifecycle.subscribe((appState) => {
      const wasInBackground = selectAppState(getState()) === 'background';
      dispatch(deviceStatusChanged({ appState }));
      if (wasInBackground && appState !== 'background') dispatch(appForegrounded());
    });
  };
}

export function watchNetwork() {
  return (dispatch, getState, { connectivity }) => {
    let previousNetwork = null;
    return connectivity.subscribe(({ isOnline, type }) => {
      const hasSwitched =
        previousNetwork !== null && (!previousNetwork.isOnline || previousNetwork.type !== type);
      previousNetwork = { isOnline, type };
      dispatch(deviceStatusChanged({ isOnline }));
      if (isOnline && hasSwitched) dispatch(networkSwitched());
    });
  };
}

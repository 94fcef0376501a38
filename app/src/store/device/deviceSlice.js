import { createAction, createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isOnline: true,
    appState: 'active',
    /** These two are `null` until the device has answered. */
    notificationPermission: null,
    biometricMethod: null,
    /** The screen that a tapped notification asks for. */
    requestedScreen: null,
  },
  reducers: {
    deviceStatusChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
    screenRequested(state, { payload: screenName }) {
      state.requestedScreen = screenName;
    },
    requestedScreenShown(state) {
      state.requestedScreen = null;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectAppState: (state) => state.appState,
    selectNotificationPermission: (state) => state.notificationPermission,
    selectBiometricMethod: (state) => state.biometricMethod,
    selectRequestedScreen: (state) => state.requestedScreen,
  },
});

/** The app has left the background. A system prompt that closes does not count. */
export const appForegrounded = createAction('device/appForegrounded');

/** The device is online again, or has moved to another network. */
export const networkSwitched = createAction('device/networkSwitched');

export const { deviceStatusChanged, screenRequested, requestedScreenShown } = deviceSlice.actions;

export const {
  selectIsOnline,
  selectAppState,
  selectNotificationPermission,
  selectBiometricMethod,
  selectRequestedScreen,
} = deviceSlice.selectors;

// Uses the APNs or FCM token itself. expo-notifications contacts Expo's push service only after
// `getExpoPushTokenAsync`, which the app never calls.

import { addPushTokenListener, getDevicePushTokenAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { listenForWakes } from './listenForWakes';

/** @returns {import('../services/adapters').PushGateway} */
export function createPushGateway() {
  let lastToken = null;

  return {
    platform: Platform.OS,

    async register() {
      ({ data: lastToken } = await getDevicePushTokenAsync());
      return lastToken;
    },

    onTokenChange(handler) {
      // The event also fires on every `register`.
      addPushTokenListener(({ data: token }) => {
        if (token === lastToken) return;
        lastToken = token;
        handler(token);
      });
    },

    onWake: listenForWakes,
  };
}

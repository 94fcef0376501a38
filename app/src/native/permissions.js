import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import { permissions as webRtcPermissions } from 'react-native-webrtc';

const ANDROID_12_API_LEVEL = 31;

function waitUntilActive() {
  return new Promise((resolve) => {
    if (AppState.currentState === 'active') {
      resolve();
      return;
    }
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

async function getMicrophoneStatus() {
  // Android cannot tell a refusal from a question not yet asked: both are 'prompt'.
  const status = await webRtcPermissions.query({ name: 'microphone' });
  return status === 'prompt' ? 'undetermined' : status;
}

async function requestMicrophone() {
  if ((await getMicrophoneStatus()) === 'granted') return true;
  // Accept on a notification arrives before Android has created the activity that shows a prompt,
  // and the library reports a prompt without an activity as a refusal.
  await waitUntilActive();
  const isGranted = await webRtcPermissions.request({ name: 'microphone' });
  // A call reaches a Bluetooth headset only with this permission, and works without it.
  if (isGranted && Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
  return isGranted;
}

async function getNotificationStatus() {
  // Android 13 and later report 'denied' before the first prompt.
  const { status, canAskAgain } = await getPermissionsAsync();
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

const PERMISSION_BY_NAME = {
  microphone: { getStatus: getMicrophoneStatus, requestGrant: requestMicrophone },
  camera: {
    getStatus: async () => (await getCameraPermissionsAsync()).status,
    requestGrant: async () => (await requestCameraPermissionsAsync()).granted,
  },
  notifications: {
    getStatus: getNotificationStatus,
    requestGrant: async () => (await requestPermissionsAsync()).granted,
  },
};

/** @type {import('../services/adapters').Permissions} */
export const permissions = {
  getStatus: (name) => PERMISSION_BY_NAME[name].getStatus(),
  requestPermission: async (name) =>
    (await PERMISSION_BY_NAME[name].requestGrant()) ? 'granted' : 'denied',
  openSettings: () => Linking.openSettings(),
};

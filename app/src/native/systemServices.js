// The adapters that are one library call each.

import { logError } from '@fiveline/client/logError.js';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Share } from 'react-native';

export const clipboard = {
  getText: () => getStringAsync(),
  async setText(text) {
    await setStringAsync(text);
  },
};

export const sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};

export const haptics = {
  playImpact() {
    impactAsync(ImpactFeedbackStyle.Light).catch((error) => logError('playImpact', error));
  },
};

/** @type {import('../services/adapters').ScreenCapture} */
export const screenCapture = {
  preventCapture: preventScreenCaptureAsync,
  allowCapture: allowScreenCaptureAsync,
};
